import type React from 'react';

import { Button, Card, CardRows, DetailRow, RowContent } from '@/components/common';
import { describeLastTaken } from '@/domain/doses/doseText';
import type { Medication } from '@/domain/medications/medication';
import { isMedicationActive } from '@/domain/medications/regimens';
import { useAppDispatch, useAppSelector } from '@/hooks/storeHooks';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { selectMedications } from '@/store/selectors/recordSelectors';
import { selectToday } from '@/store/selectors/sessionSelectors';
import { selectLastTakenAt } from '@/store/selectors/todaySelectors';
import { dismissTimeZoneNotice } from '@/store/thunks/timeZoneThunks';

interface LastTakenRowProps {
  medication: Medication;
}

const LastTakenRow: React.FC<LastTakenRowProps> = ({ medication }) => {
  const formatter = useDateFormatter();
  const today = useAppSelector(selectToday);
  const takenAt = useAppSelector(state => selectLastTakenAt(state, medication.id));
  return <DetailRow label={medication.name} value={describeLastTaken(takenAt, today, formatter)} />;
};

export const TimeZoneNotice: React.FC = () => {
  const dispatch = useAppDispatch();
  const today = useAppSelector(selectToday);
  const medications = useAppSelector(selectMedications);

  return (
    <Card>
      <RowContent
        icon="airplane-outline"
        title="Your time zone has changed"
        subtitle="Doses and reminders now follow the local time. The times below are local too."
      />
      <CardRows>
        {medications
          .filter(medication => isMedicationActive(medication, today))
          .map(medication => (
            <LastTakenRow key={medication.id} medication={medication} />
          ))}
      </CardRows>
      <Button
        variant="secondary"
        label="Got it"
        onPress={() => void dispatch(dismissTimeZoneNotice())}
      />
    </Card>
  );
};
