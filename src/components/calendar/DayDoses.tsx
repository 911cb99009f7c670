import type React from 'react';

import { ListRow, SectionHeader } from '@/components/common';
import { describeScheduledDose } from '@/domain/doses/doseText';
import { getNearestRegimen } from '@/domain/medications/regimens';
import type { LocalDate } from '@/domain/time/localDate';
import { useAppSelector } from '@/hooks/storeHooks';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { selectDayDoses } from '@/store/selectors/calendarSelectors';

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
          subtitle={describeScheduledDose(
            { ...log, scheduledAt: log.actionAt },
            getNearestRegimen(medication, date),
            log,
            formatter
          )}
          onPress={() => navigation.navigate('DoseEdit', { doseLogId: log.id })}
        />
      ))}
    </>
  );
};
