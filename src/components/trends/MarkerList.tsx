import type React from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Chip, ChipGroup, Icon, Touchable } from '@/components/common';
import type { LocalDate } from '@/domain/time/localDate';
import type { TrendMarker } from '@/domain/trends/trendMarkers';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { COLORS, MIN_TOUCH_SIZE, SPACING } from '@/theme';

interface MarkerListProps {
  markers: readonly TrendMarker[];
  selectedMarker: TrendMarker;
  onSelect: (date: LocalDate) => void;
}

/** More markers than this become chips, so that the comparison below stays near the chart. */
const MAX_ROW_COUNT = 5;

export const MarkerList: React.FC<MarkerListProps> = ({ markers, selectedMarker, onSelect }) => {
  const { formatDayAndMonth } = useDateFormatter();
  const describeMarker = ({ date, descriptions }: TrendMarker) =>
    `${formatDayAndMonth(date)} · ${descriptions.join('\n')}`;
  const getLabel = (marker: TrendMarker) => `${marker.letter}, ${describeMarker(marker)}`;

  return (
    <View role="radiogroup" aria-label="Medication changes" style={styles.list}>
      {markers.length > MAX_ROW_COUNT ? (
        <>
          <ChipGroup>
            {markers.map(marker => (
              <Chip
                key={marker.date}
                role="radio"
                label={marker.letter}
                accessibilityLabel={getLabel(marker)}
                isSelected={marker === selectedMarker}
                onPress={() => onSelect(marker.date)}
                style={styles.chip}
              />
            ))}
          </ChipGroup>
          <AppText variant="caption">{describeMarker(selectedMarker)}</AppText>
        </>
      ) : (
        markers.map(marker => (
          <Touchable
            key={marker.date}
            role="radio"
            label={getLabel(marker)}
            aria-checked={marker === selectedMarker}
            onPress={() => onSelect(marker.date)}
            style={styles.row}
          >
            <AppText variant="strongLabel" tone="warning">
              {marker.letter}
            </AppText>
            <AppText variant="caption" style={styles.description}>
              {describeMarker(marker)}
            </AppText>
            {marker === selectedMarker ? (
              <Icon name="radio-button-on" size={20} color={COLORS.accent} />
            ) : (
              <Icon name="radio-button-off" size={20} color={COLORS.controlBorder} />
            )}
          </Touchable>
        ))
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  list: {
    gap: SPACING.sm,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: COLORS.cardBorder,
  },
  chip: { minWidth: MIN_TOUCH_SIZE, paddingHorizontal: SPACING.sm },
  row: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  description: { flex: 1 },
});
