import type React from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS, RADII, SPACING } from '@/theme';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
}

export const ProgressBar: React.FC<ProgressBarProps> = ({ label, fraction }) => {
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
};

const styles = StyleSheet.create({
  track: { borderRadius: RADII.pill, backgroundColor: COLORS.disc, overflow: 'hidden' },
  fill: { height: SPACING.sm, borderRadius: RADII.pill, backgroundColor: COLORS.accent },
});
