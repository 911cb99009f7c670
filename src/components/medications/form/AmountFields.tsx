import type React from 'react';
import { useFormContext } from 'react-hook-form';

import { FieldPair, FormField, FormTextField } from '@/components/common';
import type { DosingValues } from '@/domain/medications/forms/dosingForm';

import { SuggestionField } from './SuggestionField';

const UNITS = [
  'tablet',
  'capsule',
  'mg',
  'µg',
  'g',
  'ml',
  'IU',
  'patch',
  'pump',
  'spray',
  'puff',
  'drop',
  'sachet',
  'pessary',
  'ring',
  'injection',
  'application',
  'unit',
  'dose',
];

export const AmountFields: React.FC = () => {
  const { control } = useFormContext<DosingValues>();
  return (
    <FieldPair>
      <FormTextField
        control={control}
        name="doseAmount"
        label="Amount"
        keyboardType="decimal-pad"
        selectTextOnFocus
      />
      <FormField control={control} name="doseUnit">
        {field => (
          <SuggestionField
            label="Unit"
            customLabel="Your own unit"
            suggestions={UNITS}
            {...field}
          />
        )}
      </FormField>
    </FieldPair>
  );
};
