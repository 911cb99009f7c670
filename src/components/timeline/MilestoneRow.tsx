import type React from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Icon, Touchable } from '@/components/common';
import { formatYearSpan } from '@/domain/lifeStages/lifeSections';
import type { Milestone } from '@/domain/lifeStages/milestones';
import { useAppSelector } from '@/hooks/storeHooks';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { selectToday } from '@/store/selectors/sessionSelectors';
import { COLORS, MIN_TOUCH_SIZE, SPACING } from '@/theme';
import { joinParts } from '@/utils/text';

interface MilestoneRowProps {
  milestone: Milestone;
  onPress: () => void;
}

const DATE_COLUMN_WIDTH = 88;

export const MilestoneRow: React.FC<MilestoneRowProps> = ({ milestone, onPress }) => {
  const { formatDate } = useDateFormatter();
  const isLargeText = useIsLargeText();
  const today = useAppSelector(selectToday);
  const { title, course, localDate, datePrecision, isFlagged } = milestone;
  const dateText = course ? formatYearSpan(course, today) : formatDate(localDate, datePrecision);

  return (
    <Touchable
      label={joinParts([title, dateText, course && 'Medication', isFlagged && 'Flagged'], ', ')}
      onPress={onPress}
      style={styles.row}
    >
      <View style={[styles.text, !isLargeText && styles.columns]}>
        <AppText variant="caption" style={styles.date}>
          {dateText}
        </AppText>
        <AppText variant="caption" tone="primary" numberOfLines={3}>
          {title}
        </AppText>
      </View>
      {course && <Icon name="medkit" size={14} color={COLORS.lavender} />}
      {isFlagged && <Icon name="flag" size={14} color={COLORS.amber} />}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.xs,
    borderTopWidth: 1,
    borderTopColor: COLORS.control,
  },
  text: { flex: 1 },
  columns: { flexDirection: 'row', gap: SPACING.sm },
  date: { minWidth: DATE_COLUMN_WIDTH, flexShrink: 0 },
});
