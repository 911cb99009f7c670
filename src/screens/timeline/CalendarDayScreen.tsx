import type React from 'react';

import { AddDoseButton } from '@/components/calendar/AddDoseButton';
import { DayCheckInCard } from '@/components/calendar/DayCheckInCard';
import { DayDoses } from '@/components/calendar/DayDoses';
import { EntrySection } from '@/components/calendar/EntrySection';
import { Button, ButtonRow, Screen } from '@/components/common';
import { addLocalDays, getWeekday, MAXIMUM_DATE, MINIMUM_DATE } from '@/domain/time/localDate';
import { useAppSelector } from '@/hooks/storeHooks';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import type { AppScreenProps } from '@/navigation/types';
import { selectDayEntries } from '@/store/selectors/calendarSelectors';
import { selectLifeStageNameOnDate } from '@/store/selectors/lifeStageSelectors';
import { selectToday } from '@/store/selectors/sessionSelectors';
import { joinParts } from '@/utils/text';

const CalendarDayScreen: React.FC<AppScreenProps<'CalendarDay'>> = ({ navigation, route }) => {
  const { date } = route.params;
  const { formatDate, formatWeekday } = useDateFormatter();
  const today = useAppSelector(selectToday);
  const lifeStageName = useAppSelector(state => selectLifeStageNameOnDate(state, date));
  const entries = useAppSelector(state => selectDayEntries(state, date));
  const handleStep = (offset: number) => navigation.setParams({ date: addLocalDays(date, offset) });

  return (
    <Screen
      title={formatDate(date)}
      subtitle={joinParts([formatWeekday(getWeekday(date)), lifeStageName])}
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            label="Previous"
            accessibilityLabel="Previous day"
            isDisabled={date <= MINIMUM_DATE}
            onPress={() => handleStep(-1)}
          />
          <Button
            variant="secondary"
            label="Next"
            accessibilityLabel="Next day"
            isDisabled={date >= MAXIMUM_DATE}
            onPress={() => handleStep(1)}
          />
        </ButtonRow>
      }
    >
      <DayCheckInCard date={date} />
      {date <= today && (
        <ButtonRow>
          <AddDoseButton date={date} />
          <Button
            variant="secondary"
            icon="add"
            label="Note"
            accessibilityLabel="Add a note"
            onPress={() => navigation.navigate('NoteEdit', { date })}
          />
          <Button
            variant="secondary"
            icon="add"
            label="Measurement"
            accessibilityLabel="Add a measurement"
            onPress={() => navigation.navigate('MeasurementEdit', { date })}
          />
        </ButtonRow>
      )}
      <EntrySection title="Entries" entries={entries} />
      <DayDoses date={date} />
    </Screen>
  );
};

export default CalendarDayScreen;
