import type React from 'react';

import { ListRow, SectionHeader } from '@/components/common';
import { describeDoseLog } from '@/domain/doses/doseLogText';
import type { LocalDate } from '@/domain/time/localDate';
import { useAppSelector } from '@/hooks/storeHooks';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { selectDayDoses } from '@/store/selectors/calendarSelectors';
import { joinParts } from '@/utils/text';

interface DayDosesProps {
  date: LocalDate;
}

export const DayDoses: React.FC<DayDosesProps> = ({ date }) => {
  const navigation = useAppNavigation();
  const formatter = useDateFormatter();
  const doses = useAppSelector(state => selectDayDoses(state, date));

  if (doses.length === 0) return null;
  return (
    <>
      <SectionHeader title="Doses" />
      {doses.map(({ log, medication }) => (
        <ListRow
          key={log.id}
          icon="medkit-outline"
          title={medication.name}
          subtitle={joinParts([
            formatter.formatTime(log.time),
            describeDoseLog(log, medication, formatter),
          ])}
          onPress={() => navigation.navigate('DoseEdit', { doseLogId: log.id })}
        />
      ))}
    </>
  );
};
