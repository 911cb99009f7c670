import type React from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '@/theme';
import { joinParts } from '@/utils/text';

import { AppText } from './AppText';
import { Chip } from './Chip';
import { SplitRow } from './SplitRow';

interface RatingScaleProps {
  label: string;
  /** The visible heading; defaults to `label`. */
  title?: string;
  minimum?: number;
  maximum?: number;
  /** One word per value, from `minimum` up. */
  words?: readonly string[];
  /** Shown beside the heading while there is no value. */
  hint?: string;
  value: number | null;
  /** Called with null when the user taps the selected value again. */
  onChange: (value: number | null) => void;
}

export const RatingScale: React.FC<RatingScaleProps> = ({
  label,
  title = label,
  minimum = 1,
  maximum = 5,
  words,
  hint,
  value,
  onChange,
}) => {
  const ratings = Array.from({ length: maximum - minimum + 1 }, (_, index) => minimum + index);
  const getWord = (rating: number) => words?.[rating - minimum];

  return (
    <View style={styles.container}>
      <SplitRow>
        <AppText variant="strong">{title}</AppText>
        <AppText variant="caption">
          {value === null ? hint : (getWord(value) ?? `${value} of ${maximum}`)}
        </AppText>
      </SplitRow>
      <View role="radiogroup" aria-label={label} style={styles.grid}>
        {ratings.map(rating => (
          // Zero takes its own line, which leaves 1 to 10 in two even rows of five.
          <View key={rating} style={[styles.cell, rating === 0 && styles.zeroCell]}>
            <Chip
              role="radio"
              label={rating === 0 ? '0 · None' : String(rating)}
              accessibilityLabel={joinParts(
                [`${label} ${rating} of ${maximum}`, getWord(rating)],
                ', '
              )}
              isSelected={rating === value}
              onPress={() => onChange(rating === value ? null : rating)}
              style={styles.rating}
            />
          </View>
        ))}
      </View>
    </View>
  );
};

const CELL_PADDING = 3;

const styles = StyleSheet.create({
  container: { gap: SPACING.sm },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_PADDING },
  cell: { flexGrow: 1, flexBasis: '19%', padding: CELL_PADDING },
  zeroCell: { flexBasis: '100%' },
  rating: { paddingHorizontal: 0, borderRadius: RADII.md },
});
