import React from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Card, Icon, SplitRow, Touchable } from '@/components/common';
import { formatTags } from '@/domain/timeline/tags';
import type { TimelineEntry } from '@/domain/timeline/timelineEntry';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { COLORS, SPACING } from '@/theme';
import { joinParts } from '@/utils/text';

import { getEventAppearance } from './eventAppearance';
import { EventMarker } from './EventMarker';

interface TimelineEntryRowProps {
  entry: TimelineEntry;
  onPress: (eventId: string) => void;
  /** A `grouped` row is under a month heading: it has a short date, a rail and its own spacing. */
  variant?: 'standalone' | 'grouped';
  lifeStageName?: string;
  isHighlighted?: boolean;
  /** When defined, the row is a checkbox. */
  isSelected?: boolean;
}

const MAX_LINES_PER_TEXT = 3;

const EntryRow: React.FC<TimelineEntryRowProps> = ({
  entry: { event, title, lines },
  onPress,
  variant = 'standalone',
  lifeStageName,
  isHighlighted = false,
  isSelected,
}) => {
  const { formatDate, formatWeekdayAndDay } = useDateFormatter();
  const isLargeText = useIsLargeText();
  const isGrouped = variant === 'grouped';
  const isCheckbox = isSelected !== undefined;
  const fullDate = formatDate(event.localDate, event.datePrecision);
  const hasShortDate = isGrouped && event.datePrecision === 'day';
  const texts = [
    event.startsLifeStage ? 'Life stage began' : '',
    ...lines,
    joinParts([formatTags(event.tags), lifeStageName]),
  ].filter(Boolean);

  return (
    <Touchable
      role={isCheckbox ? 'checkbox' : 'button'}
      label={joinParts([title, fullDate, event.flagged && 'Flagged', ...texts], ', ')}
      accessibilityHint={getEventAppearance(event).label}
      aria-checked={isSelected}
      onPress={() => onPress(event.id)}
      style={styles.row}
    >
      {!isLargeText && <EventMarker event={event} hasRail={isGrouped} />}
      <Card
        style={[
          styles.card,
          isGrouped && styles.groupedCard,
          (isHighlighted || isSelected) && styles.highlightedCard,
        ]}
      >
        <SplitRow>
          <AppText variant="strong">{title}</AppText>
          <View style={styles.date}>
            {event.flagged && <Icon name="flag" size={14} color={COLORS.amber} />}
            <AppText variant="caption">
              {hasShortDate ? formatWeekdayAndDay(event.localDate) : fullDate}
            </AppText>
          </View>
        </SplitRow>
        {texts.map((text, index) => (
          <AppText key={index} variant="caption" numberOfLines={MAX_LINES_PER_TEXT}>
            {text}
          </AppText>
        ))}
      </Card>
      {isCheckbox && (
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          size={26}
          color={isSelected ? COLORS.accent : COLORS.secondaryText}
        />
      )}
    </Touchable>
  );
};

export const TimelineEntryRow = React.memo(EntryRow);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  card: { flex: 1, gap: 0, paddingVertical: SPACING.md, paddingHorizontal: 14 },
  groupedCard: { marginVertical: SPACING.md / 2 },
  highlightedCard: { borderColor: COLORS.accent },
  date: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', gap: SPACING.xs },
});
