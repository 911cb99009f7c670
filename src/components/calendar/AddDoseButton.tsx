import type React from 'react';
import { useState } from 'react';

import { BottomSheet, Button, ListRow } from '@/components/common';
import { getRegimenOnDate } from '@/domain/medications/regimens';
import type { LocalDate } from '@/domain/time/localDate';
import { useAppSelector } from '@/hooks/storeHooks';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { selectMedications } from '@/store/selectors/recordSelectors';

interface AddDoseButtonProps {
  date: LocalDate;
}

/** Offers the medications with a regimen on `date`, and is hidden when there is none. */
export const AddDoseButton: React.FC<AddDoseButtonProps> = ({ date }) => {
  const navigation = useAppNavigation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const medications = useAppSelector(selectMedications).filter(
    medication => getRegimenOnDate(medication, date) !== null
  );

  const handleSelect = (medicationId: string) => {
    setIsSheetOpen(false);
    navigation.navigate('DoseAdd', { medicationId, date });
  };

  if (medications.length === 0) return null;
  return (
    <>
      <Button
        variant="secondary"
        icon="add"
        label="Dose"
        accessibilityLabel="Add a dose"
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <BottomSheet title="Which medication?" onClose={() => setIsSheetOpen(false)}>
          {medications.map(({ id, name }) => (
            <ListRow key={id} icon="medkit-outline" title={name} onPress={() => handleSelect(id)} />
          ))}
        </BottomSheet>
      )}
    </>
  );
};
