import { zodResolver } from '@hookform/resolvers/zod';
import type React from 'react';
import { useForm } from 'react-hook-form';

import { Card, DateField, FormField, FormScreen, SegmentedControl } from '@/components/common';
import { MeasurementInputs } from '@/components/measurements/MeasurementInputs';
import { getMaximumEntryDate } from '@/domain/forms/pastDate';
import { createMeasurementFormSchema } from '@/domain/measurements/measurementForms';
import {
  createMeasurementFormValues,
  getDefaultWeightUnit,
  toMeasurementFormValues,
} from '@/domain/measurements/measurementFormValues';
import { useAppDispatch, useAppSelector } from '@/hooks/storeHooks';
import { useCloseWhenMissing } from '@/hooks/useCloseWhenMissing';
import { useServices } from '@/hooks/useServices';
import type { AppScreenProps } from '@/navigation/types';
import { selectMeasurementById, selectMeasurements } from '@/store/selectors/measurementSelectors';
import { selectToday } from '@/store/selectors/sessionSelectors';
import { saveMeasurement } from '@/store/thunks/measurementThunks';

const KIND_OPTIONS = [
  { value: 'weight', label: 'Weight' },
  { value: 'bloodPressure', label: 'Blood pressure' },
  { value: 'lab', label: 'Lab result' },
] as const;

const MeasurementEditScreen: React.FC<AppScreenProps<'MeasurementEdit'>> = ({ route }) => {
  const { sampleId, templateSampleId, date } = route.params ?? {};
  const dispatch = useAppDispatch();
  const { regionCode } = useServices().systemSettings.getLocalePreferences();
  const today = useAppSelector(selectToday);
  const measurement = useAppSelector(state => selectMeasurementById(state, sampleId));
  useCloseWhenMissing(sampleId !== undefined && !measurement);
  const template = useAppSelector(state => selectMeasurementById(state, templateSampleId));
  const weightUnit = getDefaultWeightUnit(useAppSelector(selectMeasurements), regionCode);
  const maximumDate = getMaximumEntryDate(today, measurement?.date);
  const form = useForm({
    resolver: zodResolver(createMeasurementFormSchema(maximumDate)),
    defaultValues: measurement
      ? toMeasurementFormValues(measurement)
      : createMeasurementFormValues(date ?? today, weightUnit, template),
  });

  return (
    <FormScreen
      title={measurement ? 'Edit measurement' : 'New measurement'}
      form={form}
      onSubmit={fields => dispatch(saveMeasurement(fields, sampleId))}
    >
      {!measurement && (
        <FormField control={form.control} name="kind">
          {field => (
            <SegmentedControl label="Kind of measurement" options={KIND_OPTIONS} {...field} />
          )}
        </FormField>
      )}
      <Card>
        <MeasurementInputs form={form} />
        <FormField control={form.control} name="date">
          {field => <DateField label="Date" maximumDate={maximumDate} {...field} />}
        </FormField>
      </Card>
    </FormScreen>
  );
};

export default MeasurementEditScreen;
