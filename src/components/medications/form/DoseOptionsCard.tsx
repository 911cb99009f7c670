import type React from 'react';
import { useFieldArray, useFormContext, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Button, Card, CardRows, FormField, FormTextField, SelectField } from '@/components/common';
import type { DosingValues } from '@/domain/medications/forms/dosingForm';
import type { Regimen } from '@/domain/medications/medication';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { SPACING } from '@/theme';

import { WeekdayField } from './WeekdayField';

interface OverrideFieldsProps {
  index: number;
  onRemove: () => void;
}

const OverrideFields: React.FC<OverrideFieldsProps> = ({ index, onRemove }) => {
  const { control } = useFormContext<DosingValues>();
  const { formatTime } = useDateFormatter();
  const times = useWatch({ control, name: 'times' });
  const timeOptions = [...new Set(times)].map(time => ({ value: time, label: formatTime(time) }));
  const label = index === 0 ? 'Different amount' : `Different amount ${index + 1}`;

  return (
    <View style={styles.override}>
      <FormTextField
        control={control}
        name={`amountOverrides.${index}.amount`}
        label={label}
        keyboardType="decimal-pad"
      />
      <FormField control={control} name={`amountOverrides.${index}.weekdays`}>
        {field => <WeekdayField label="Only on" {...field} />}
      </FormField>
      <FormField control={control} name={`amountOverrides.${index}.time`}>
        {field =>
          (times.length > 1 || field.value !== null) && (
            <SelectField
              label="Only at"
              placeholder="Any time"
              options={timeOptions}
              onClear={() => field.onChange(null)}
              {...field}
            />
          )
        }
      </FormField>
      <Button
        variant="text"
        label="Remove this amount"
        accessibilityLabel={`Remove ${label}`}
        onPress={onRemove}
      />
    </View>
  );
};

/** Options in use are part of the dose, so a form shows them beside the amount. */
export function hasDoseOptions({ strength, amountOverrides }: Regimen): boolean {
  return strength !== '' || amountOverrides.length > 0;
}

/** The strength, and the amounts that differ by weekday or time. */
export const DoseOptionsCard: React.FC = () => {
  const { control } = useFormContext<DosingValues>();
  const { fields, append, remove } = useFieldArray({ control, name: 'amountOverrides' });
  const isScheduled = useWatch({ control, name: 'scheduleType' }) !== 'prn';

  return (
    <Card>
      <CardRows>
        <FormTextField
          control={control}
          name="strength"
          label="Strength"
          hint="As on the pack, such as 50 µg/24 h."
          autoCapitalize="none"
          autoCorrect={false}
        />
        {isScheduled &&
          fields.map((field, index) => (
            <OverrideFields key={field.id} index={index} onRemove={() => remove(index)} />
          ))}
      </CardRows>
      {isScheduled && (
        <Button
          variant="secondary"
          icon="add"
          label="Amount by day or time"
          onPress={() => append({ amount: '', weekdays: [], time: null })}
        />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  override: { gap: SPACING.md },
});
