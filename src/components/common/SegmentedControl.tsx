import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '@/theme';

import { Chip } from './Chip';

export interface Option<Value> {
  value: Value;
  label: string;
  accessibilityLabel?: string;
}

interface SegmentedControlProps<Value> {
  /** The screen-reader name of the group. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | null;
  maxFontSizeMultiplier?: number;
  onChange: (value: Value) => void;
}

export const SegmentedControl = <Value,>({
  label,
  options,
  value,
  maxFontSizeMultiplier,
  onChange,
}: SegmentedControlProps<Value>) => (
  <View role="radiogroup" aria-label={label} style={styles.group}>
    {options.map(option => (
      <Chip
        key={option.label}
        role="radio"
        label={option.label}
        accessibilityLabel={option.accessibilityLabel}
        isSelected={option.value === value}
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        onPress={() => onChange(option.value)}
        style={styles.segment}
      />
    ))}
  </View>
);

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  segment: { flexGrow: 1, paddingHorizontal: SPACING.xs, borderRadius: RADII.md },
});
