import type React from 'react';
import { useWatch } from 'react-hook-form';

import { FormField, FormTextField, SegmentedControl } from '@/components/common';

import { LabResultFields, type MeasurementInputsProps } from './LabResultFields';

const WEIGHT_UNIT_OPTIONS = [
  { value: 'kg', label: 'kg' },
  { value: 'lb', label: 'lb' },
];

const WeightFields: React.FC<MeasurementInputsProps> = ({ form: { control } }) => (
  <>
    <FormTextField control={control} name="weight" label="Your weight" keyboardType="decimal-pad" />
    <FormField control={control} name="weightUnit">
      {field => <SegmentedControl label="Weight unit" options={WEIGHT_UNIT_OPTIONS} {...field} />}
    </FormField>
  </>
);

const BloodPressureFields: React.FC<MeasurementInputsProps> = ({ form: { control } }) => (
  <>
    <FormTextField
      control={control}
      name="systolic"
      label="Top number"
      hint="Systolic, in mmHg"
      keyboardType="number-pad"
    />
    <FormTextField
      control={control}
      name="diastolic"
      label="Bottom number"
      hint="Diastolic, in mmHg"
      keyboardType="number-pad"
    />
  </>
);

/** The inputs of the form's selected kind. */
export const MeasurementInputs: React.FC<MeasurementInputsProps> = ({ form }) => {
  const kind = useWatch({ control: form.control, name: 'kind' });
  switch (kind) {
    case 'weight':
      return <WeightFields form={form} />;
    case 'bloodPressure':
      return <BloodPressureFields form={form} />;
    case 'lab':
      return <LabResultFields form={form} />;
  }
};
