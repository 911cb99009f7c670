import type React from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Card, DateField, FormField, SwitchRow } from '@/components/common';
import { dosingFormSchema } from '@/domain/medications/forms/dosingForm';
import { hasDosingChanged, type MedicationValues } from '@/domain/medications/forms/medicationForm';
import type { Regimen } from '@/domain/medications/medication';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { COLORS } from '@/theme';

interface EffectiveDateCardProps {
  regimen: Regimen;
}

/** Asks when a change applies. Hidden while the form still describes `regimen`. */
export const EffectiveDateCard: React.FC<EffectiveDateCardProps> = ({ regimen }) => {
  const { control } = useFormContext<MedicationValues>();
  const { formatDate } = useDateFormatter();
  const values = useWatch({ control });
  const dosingValues = dosingFormSchema.safeParse(values).data;
  if (!dosingValues || !hasDosingChanged(dosingValues, regimen)) return null;

  return (
    <Card title="When does this change apply?" style={styles.card}>
      {!values.isCorrection && (
        <FormField control={control} name="effectiveDate">
          {field => (
            <DateField label="Applies from" hint="Earlier days stay as they were." {...field} />
          )}
        </FormField>
      )}
      <FormField control={control} name="isCorrection">
        {({ value, onChange }) => (
          <SwitchRow
            label="I’m fixing a mistake"
            hint={`Corrects the record from ${formatDate(regimen.startDate)} without adding a change.`}
            value={value}
            onChange={onChange}
          />
        )}
      </FormField>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { borderColor: COLORS.accent },
});
