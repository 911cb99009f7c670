import type React from 'react';
import { useState } from 'react';
import { useController, useFormContext } from 'react-hook-form';

import { Card, Chip, ChipGroup, FormField, FormTextField, NameSheet } from '@/components/common';
import { FieldFrame } from '@/components/common/FieldFrame';
import type { MedicationValues } from '@/domain/medications/forms/medicationForm';
import { deduplicateNames } from '@/utils/text';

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

const SideEffectsField: React.FC = () => {
  const { control } = useFormContext<MedicationValues>();
  const { value: names, onChange } = useController({ control, name: 'knownSideEffects' }).field;
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <FieldFrame label="Side effects" hint="You can tick these in a product check-in.">
      <ChipGroup>
        {names.map(name => (
          <Chip
            key={name}
            role="button"
            icon="close"
            label={name}
            accessibilityLabel={`Remove ${name}`}
            onPress={() => onChange(names.filter(other => other !== name))}
          />
        ))}
        <Chip
          role="button"
          icon="add"
          label="Add a side effect"
          onPress={() => setIsSheetOpen(true)}
        />
      </ChipGroup>
      {isSheetOpen && (
        <NameSheet
          title="Add a side effect"
          label="Side effect"
          onAdd={name => onChange(deduplicateNames([...names, name]))}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </FieldFrame>
  );
};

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
      <SideEffectsField />
    </Card>
  );
};
