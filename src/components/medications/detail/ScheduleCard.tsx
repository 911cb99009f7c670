import type React from 'react';

import { Card, RowContent } from '@/components/common';
import { describeMedicationStatus } from '@/domain/medications/medicationText';
import { getNearestRegimen, isMedicationActive } from '@/domain/medications/regimens';
import { describeRegimen } from '@/domain/medications/regimenText';
import { useAppSelector } from '@/hooks/storeHooks';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { selectToday } from '@/store/selectors/sessionSelectors';
import { selectSettings } from '@/store/selectors/settingsSelectors';
import { joinParts } from '@/utils/text';

import type { MedicationProps } from '../MedicationRow';

export const ScheduleCard: React.FC<MedicationProps> = ({ medication }) => {
  const formatter = useDateFormatter();
  const today = useAppSelector(selectToday);
  const { remindersEnabled } = useAppSelector(selectSettings);
  const { form, reason, remindersOn } = medication;
  const regimen = getNearestRegimen(medication, today);
  const isActive = isMedicationActive(medication, today);
  const reminderText = remindersOn && remindersEnabled ? 'Reminders on' : 'Reminders off';

  return (
    <Card>
      <RowContent
        icon={isActive ? 'alarm-outline' : 'archive-outline'}
        title={describeRegimen(regimen, formatter)}
        subtitle={joinParts(
          [
            describeMedicationStatus(medication, today, formatter),
            joinParts([form, isActive && regimen.scheduleType !== 'prn' && reminderText]),
            reason && `Reason: ${reason}`,
          ],
          '\n'
        )}
      />
    </Card>
  );
};
