import type React from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { Platform } from 'react-native';

import { Chip, ChipGroup, FormTextField } from '@/components/common';
import type { Measurement } from '@/domain/measurements/measurement';
import type { MeasurementFields } from '@/domain/measurements/measurementChanges';
import type { MeasurementFormValues } from '@/domain/measurements/measurementFormValues';
import { formatSeriesLabel } from '@/domain/measurements/measurementSeries';
import { useAppSelector } from '@/hooks/storeHooks';
import { selectMeasurementSeries } from '@/store/selectors/measurementSelectors';

export interface MeasurementInputsProps {
  form: UseFormReturn<MeasurementFormValues, unknown, MeasurementFields>;
}

/** A result such as a bone density T-score can be negative, and `decimal-pad` has no minus sign. */
const SIGNED_DECIMAL_KEYBOARD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

export const LabResultFields: React.FC<MeasurementInputsProps> = ({ form }) => {
  const labSeries = useAppSelector(selectMeasurementSeries).filter(
    ({ latest }) => latest.kind === 'lab'
  );

  const handleSuggestionPress = ({ name, unit }: Measurement) => {
    form.setValue('labName', name, { shouldDirty: true, shouldValidate: true });
    form.setValue('labUnit', unit, { shouldDirty: true, shouldValidate: true });
  };

  return (
    <>
      <FormTextField
        control={form.control}
        name="labName"
        label="Test name"
        hint="As it appears on your results, such as TSH or ferritin."
        autoCorrect={false}
      />
      {labSeries.length > 0 && (
        <ChipGroup>
          {labSeries.map(({ key, latest }) => (
            <Chip
              key={key}
              role="button"
              label={formatSeriesLabel(latest.name, latest.unit)}
              onPress={() => handleSuggestionPress(latest)}
            />
          ))}
        </ChipGroup>
      )}
      <FormTextField
        control={form.control}
        name="labValue"
        label="Result"
        keyboardType={SIGNED_DECIMAL_KEYBOARD}
      />
      <FormTextField
        control={form.control}
        name="labUnit"
        label="Unit"
        hint="Optional. Each unit keeps its own history."
        autoCapitalize="none"
        autoCorrect={false}
      />
    </>
  );
};
