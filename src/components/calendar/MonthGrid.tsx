import type React from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Card } from '@/components/common';
import { groupIntoWeeks, type CalendarDay } from '@/domain/calendar/calendarMonth';
import type { LocalDate } from '@/domain/time/localDate';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { COMPACT_MAX_FONT_SCALE, MIN_TOUCH_SIZE, SPACING } from '@/theme';

import { DayCell } from './DayCell';

interface MonthGridProps {
  days: readonly CalendarDay[];
  today: LocalDate;
}

export const MonthGrid: React.FC<MonthGridProps> = ({ days, today }) => {
  const { orderedWeekdays, formatShortWeekday } = useDateFormatter();
  return (
    <Card style={styles.card}>
      <View aria-hidden style={[styles.row, styles.weekdays]}>
        {orderedWeekdays.map(weekday => (
          <AppText
            key={weekday}
            variant="small"
            tone="secondary"
            align="center"
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            style={styles.column}
          >
            {formatShortWeekday(weekday).slice(0, 2)}
          </AppText>
        ))}
      </View>
      {groupIntoWeeks(days, orderedWeekdays).map((week, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {week.map((day, columnIndex) => (
            <View key={columnIndex} style={styles.column}>
              {day && <DayCell day={day} isToday={day.date === today} />}
            </View>
          ))}
        </View>
      ))}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {
    width: '100%',
    // On a narrow screen the card extends into the gutter, so each day keeps its touch size.
    minWidth: 7 * MIN_TOUCH_SIZE + 2,
    alignSelf: 'center',
    gap: 0,
    paddingHorizontal: 0,
    paddingVertical: SPACING.sm,
  },
  row: { flexDirection: 'row' },
  weekdays: { paddingVertical: SPACING.xs },
  column: { flex: 1 },
});
