import type React from 'react';
import { useFormContext } from 'react-hook-form';

import { Card, FieldFrame, FormField, FormTextField, NamePicker } from '@/components/common';
import type { MedicationValues } from '@/domain/medications/forms/medicationForm';

import { SuggestionField } from './SuggestionField';

const FORMS = [
  'Tablet',
  'Capsule',
  'Patch',
  'Gel',
  'Cream',
  'Spray',
  'Liquid',
  'Inhaler',
  'Injection',
  'Pessary',
  'Ring',
  'Coil',
  'Implant',
];

export const DetailsCard: React.FC = () => {
  const { control } = useFormContext<MedicationValues>();
  return (
    <Card>
      <FormField control={control} name="form">
        {field => (
          <SuggestionField
            label="Form"
            customLabel="Your own form"
            suggestions={FORMS}
            {...field}
          />
        )}
      </FormField>
      <FormTextField control={control} name="reason" label="Reason" hint="What you take it for." />
      <FieldFrame label="Side effects" hint="You can tick these in a product check-in.">
        <FormField control={control} name="knownSideEffects">
          {field => <NamePicker label="Side effect" suggestions={[]} {...field} />}
        </FormField>
      </FieldFrame>
    </Card>
  );
};
