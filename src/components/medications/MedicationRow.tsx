import type React from 'react';

import { ListRow } from '@/components/common';
import type { Medication } from '@/domain/medications/medication';
import { describeMedicationStatus } from '@/domain/medications/medicationText';
import { getNearestRegimen, isMedicationActive } from '@/domain/medications/regimens';
import { describeRegimen } from '@/domain/medications/regimenText';
import { useAppSelector } from '@/hooks/storeHooks';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { selectToday } from '@/store/selectors/sessionSelectors';
import { joinParts } from '@/utils/text';

export interface MedicationProps {
  medication: Medication;
}

export const MedicationRow: React.FC<MedicationProps> = ({ medication }) => {
  const navigation = useAppNavigation();
  const formatter = useDateFormatter();
  const today = useAppSelector(selectToday);
  const regimen = getNearestRegimen(medication, today);
  const activeIcon = regimen.scheduleType === 'prn' ? 'hand-left-outline' : 'medkit-outline';

  return (
    <ListRow
      icon={isMedicationActive(medication, today) ? activeIcon : 'archive-outline'}
      title={medication.name}
      subtitle={joinParts(
        [
          describeRegimen(regimen, formatter),
          describeMedicationStatus(medication, today, formatter),
        ],
        '\n'
      )}
      onPress={() => navigation.navigate('MedicationDetail', { medicationId: medication.id })}
    />
  );
};
