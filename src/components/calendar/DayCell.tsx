import type React from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Icon, Touchable } from '@/components/common';
import type { CalendarDay } from '@/domain/calendar/calendarMonth';
import { describeCalendarDay } from '@/domain/calendar/calendarText';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { COLORS, COMPACT_MAX_FONT_SCALE, RADII } from '@/theme';
import { joinParts } from '@/utils/text';

import { DAY_MARKS, FlowDisc } from './DayMarks';

interface DayCellProps {
  day: CalendarDay;
  isToday: boolean;
}

export const DayCell: React.FC<DayCellProps> = ({ day, isToday }) => {
  const navigation = useAppNavigation();
  const { formatLongDay } = useDateFormatter();
  const { date, flow } = day;

  return (
    <Touchable
      label={joinParts([formatLongDay(date), isToday && 'Today', describeCalendarDay(day)], ', ')}
      onPress={() => navigation.navigate('CalendarDay', { date })}
      style={[styles.cell, isToday && styles.today]}
    >
      <FlowDisc flow={flow} size={38}>
        <AppText
          variant={isToday || flow ? 'strongLabel' : 'label'}
          tone={flow === null || flow === 'spotting' ? 'primary' : 'onAccent'}
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        >
          {Number(date.slice(8))}
        </AppText>
      </FlowDisc>
      <View style={styles.marks}>
        {DAY_MARKS.filter(({ field }) => day[field]).map(({ field, icon, color }) => (
          <Icon key={field} name={icon} size={9} color={color} />
        ))}
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  cell: {
    minHeight: 56,
    alignItems: 'center',
    gap: 1,
    paddingTop: 1,
    borderRadius: RADII.md,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  today: { borderColor: COLORS.accent, backgroundColor: COLORS.control },
  marks: { flexDirection: 'row', gap: 2 },
});
