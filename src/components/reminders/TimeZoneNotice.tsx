import { differenceInHours } from 'date-fns/differenceInHours';
import type React from 'react';

import { Button, Card, CardRows, DetailRow, RowContent } from '@/components/common';
import { describeLastTaken } from '@/domain/doses/doseText';
import type { Medication } from '@/domain/medications/medication';
import { isMedicationActive } from '@/domain/medications/regimens';
import { useAppDispatch, useAppSelector } from '@/hooks/storeHooks';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { selectMedications } from '@/store/selectors/recordSelectors';
import { selectNow, selectToday } from '@/store/selectors/sessionSelectors';
import { selectLastTakenAt } from '@/store/selectors/todaySelectors';
import { dismissTimeZoneNotice } from '@/store/thunks/timeZoneThunks';
import { formatCount, joinParts } from '@/utils/text';

interface LastTakenRowProps {
  medication: Medication;
}

const MAX_ELAPSED_HOURS = 72;

/** Adds the elapsed hours, which are hard to calculate across time zones. */
const LastTakenRow: React.FC<LastTakenRowProps> = ({ medication }) => {
  const formatter = useDateFormatter();
  const today = useAppSelector(selectToday);
  const takenAt = useAppSelector(state => selectLastTakenAt(state, medication.id));
  const now = useAppSelector(selectNow);
  const elapsedHours = takenAt ? differenceInHours(now, takenAt) : 0;
  const isRecent = elapsedHours > 0 && elapsedHours <= MAX_ELAPSED_HOURS;
  const lastTakenText = joinParts(
    [
      describeLastTaken(takenAt, today, formatter),
      isRecent && `${formatCount(elapsedHours, 'hour')} ago`,
    ],
    ', '
  );
  return <DetailRow label={medication.name} value={lastTakenText} />;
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
