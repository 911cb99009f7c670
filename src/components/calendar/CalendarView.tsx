import type React from 'react';
import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { AppText, Button, ListRow, useContentInsets } from '@/components/common';
import { describeCalendarMonth } from '@/domain/calendar/calendarText';
import {
  addLocalMonths,
  getMonthKey,
  MAXIMUM_DATE,
  MINIMUM_DATE,
  type MonthKey,
} from '@/domain/time/localDate';
import { useAppSelector } from '@/hooks/storeHooks';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { selectApproximateEntries, selectCalendarDays } from '@/store/selectors/calendarSelectors';
import { selectToday } from '@/store/selectors/sessionSelectors';
import { COLORS, SPACING } from '@/theme';

import { CalendarLegend } from './CalendarLegend';
import { EntrySection } from './EntrySection';
import { MonthGrid } from './MonthGrid';
import { MonthPickerSheet } from './MonthPickerSheet';
import { PeriodStepper } from './PeriodStepper';

export const CalendarView: React.FC = () => {
  const navigation = useAppNavigation();
  const contentInsets = useContentInsets();
  const { formatMonth } = useDateFormatter();
  const today = useAppSelector(selectToday);
  const [selectedMonthKey, setSelectedMonthKey] = useState<MonthKey | null>(null);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const monthKey = selectedMonthKey ?? getMonthKey(today);
  const days = useAppSelector(state => selectCalendarDays(state, monthKey));
  const approximateEntries = useAppSelector(state => selectApproximateEntries(state, monthKey));
  useAnnouncement(selectedMonthKey && formatMonth(selectedMonthKey));

  const handleMonthSelect = (nextMonthKey: MonthKey) => {
    setSelectedMonthKey(nextMonthKey);
    setIsPickerOpen(false);
  };

  return (
    <ScrollView style={styles.scrollView} contentContainerStyle={[contentInsets, styles.content]}>
      <PeriodStepper
        unit="month"
        title={formatMonth(monthKey)}
        hasPrevious={monthKey > getMonthKey(MINIMUM_DATE)}
        hasNext={monthKey < getMonthKey(MAXIMUM_DATE)}
        onStep={offset => setSelectedMonthKey(addLocalMonths(monthKey, offset))}
        onTitlePress={() => setIsPickerOpen(true)}
      />
      <MonthGrid days={days} today={today} />
      <CalendarLegend />
      <AppText variant="caption" align="center">
        {describeCalendarMonth(days) || 'No days marked this month. Tap a day to add to it.'}
      </AppText>
      {monthKey !== getMonthKey(today) && (
        <Button
          variant="secondary"
          label="Back to this month"
          onPress={() => setSelectedMonthKey(null)}
        />
      )}
      <ListRow
        icon="water-outline"
        iconColor={COLORS.rose}
        title="Bleeding history"
        onPress={() => navigation.navigate('BleedingHistory')}
      />
      <EntrySection title="Without an exact day" entries={approximateEntries} />
      {isPickerOpen && (
        <MonthPickerSheet
          selectedMonthKey={monthKey}
          today={today}
          onSelect={handleMonthSelect}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  scrollView: { flex: 1 },
  content: { gap: SPACING.md },
});
