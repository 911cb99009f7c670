import type React from 'react';

import { Banner, Card, FieldError, SelectField } from '@/components/common';
import { isMedicationActive } from '@/domain/medications/regimens';
import { useAppSelector } from '@/hooks/storeHooks';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { selectMedications } from '@/store/selectors/recordSelectors';
import { selectToday } from '@/store/selectors/sessionSelectors';

interface ProductFieldProps {
  value: string | null;
  error: string | undefined;
  onChange: (medicationId: string) => void;
}

export const ProductField: React.FC<ProductFieldProps> = fieldProps => {
  const navigation = useAppNavigation();
  const today = useAppSelector(selectToday);
  const options = useAppSelector(selectMedications)
    .filter(medication => isMedicationActive(medication, today))
    .map(({ id, name }) => ({ value: id, label: name }));

  if (options.length > 0) {
    return (
      <Card>
        <SelectField {...fieldProps} label="Product" options={options} />
      </Card>
    );
  }
  return (
    <>
      <Banner
        title="No product to rate yet"
        message="Add a medication or product that you already use."
        action={{ label: 'Add one', onPress: () => navigation.navigate('MedicationEdit') }}
      />
      <FieldError message={fieldProps.error} />
    </>
  );
};
