import type React from 'react';

import { RowContent } from '@/components/common';
import type { DoseGap } from '@/domain/doses/doseGaps';
import { describeMedicationStatus } from '@/domain/medications/medicationText';
import { useAppSelector } from '@/hooks/storeHooks';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { selectToday } from '@/store/selectors/sessionSelectors';
import { joinParts } from '@/utils/text';

export const DoseGapRow: React.FC<DoseGap> = ({ medication, nextDoseDate }) => {
  const navigation = useAppNavigation();
  const formatter = useDateFormatter();
  const today = useAppSelector(selectToday);

  return (
    <RowContent
      icon="calendar-clear-outline"
      title={medication.name}
      subtitle={joinParts(
        [
          describeMedicationStatus(medication, today, formatter),
          `Next dose ${formatter.formatShortDay(nextDoseDate)}`,
        ],
        '\n'
      )}
      onTextPress={() => navigation.navigate('MedicationDetail', { medicationId: medication.id })}
    />
  );
};
