import { zodResolver } from '@hookform/resolvers/zod';
import type React from 'react';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { AppText, Card, ConfirmButton, FormScreen, FormTextField } from '@/components/common';
import type { MedicationProps } from '@/components/medications/MedicationRow';
import {
  supplyFormSchema,
  toSupplyValues,
  type SupplyValues,
} from '@/domain/medications/forms/supplyForm';
import { getNearestRegimen } from '@/domain/medications/regimens';
import { describeSupplyUnit } from '@/domain/medications/supplyText';
import { useAppDispatch, useAppSelector } from '@/hooks/storeHooks';
import { useCloseWhenMissing } from '@/hooks/useCloseWhenMissing';
import type { AppScreenProps } from '@/navigation/types';
import { selectSupply } from '@/store/selectors/medicationSelectors';
import { selectMedicationById } from '@/store/selectors/recordSelectors';
import { selectToday } from '@/store/selectors/sessionSelectors';
import { deleteSupply, saveSupply } from '@/store/thunks/medicationThunks';

interface SupplyFormProps extends MedicationProps {
  isRefill: boolean;
}

const SupplyForm: React.FC<SupplyFormProps> = ({ medication, isRefill }) => {
  const dispatch = useAppDispatch();
  const today = useAppSelector(selectToday);
  const supply = useAppSelector(state => selectSupply(state, medication));
  const form = useForm<SupplyValues>({
    resolver: zodResolver(supplyFormSchema),
    defaultValues: toSupplyValues(supply, today),
  });

  return (
    <FormScreen
      title={isRefill ? 'Refill' : 'Track supply'}
      subtitle={medication.name}
      form={form}
      onSubmit={values => dispatch(saveSupply(medication, values))}
    >
      <Card>
        <AppText variant="caption">
          Count in {describeSupplyUnit(getNearestRegimen(medication, today))}. Each dose you take
          comes off the total, and Today tells you when it runs low.
        </AppText>
        <FormTextField
          control={form.control}
          name="remainingQuantity"
          label="How many you have left"
          keyboardType="decimal-pad"
          selectTextOnFocus
        />
        {isRefill && (
          <FormTextField
            control={form.control}
            name="addedQuantity"
            label="How many you are adding"
            keyboardType="decimal-pad"
          />
        )}
      </Card>
      {isRefill && (
        <ConfirmButton
          label="Stop tracking supply"
          title="Stop tracking supply?"
          message="Your doses and reminders stay as they are."
          confirmLabel="Stop tracking"
          onConfirm={() => dispatch(deleteSupply(medication))}
        />
      )}
    </FormScreen>
  );
};

const SupplyEditScreen: React.FC<AppScreenProps<'SupplyEdit'>> = ({ route }) => {
  const medication = useAppSelector(state =>
    selectMedicationById(state, route.params.medicationId)
  );
  const [isRefill] = useState(Boolean(medication?.supplyCount));
  const isMissing = !medication || (isRefill && !medication.supplyCount);
  useCloseWhenMissing(isMissing);
  return isMissing ? null : <SupplyForm medication={medication} isRefill={isRefill} />;
};

export default SupplyEditScreen;
