import type React from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS, RADII, SPACING } from '@/theme';

import { AppText } from './AppText';

interface BadgeProps {
  label: string;
  variant?: 'accent' | 'amber';
}

export const Badge: React.FC<BadgeProps> = ({ label, variant = 'accent' }) => (
  <View style={styles.row}>
    <View style={[styles.badge, { backgroundColor: COLORS[variant] }]}>
      <AppText variant="small" tone="onAccent">
        {label}
      </AppText>
    </View>
  </View>
);

const styles = StyleSheet.create({
  // Keeps the badge as wide as its label when the parent is a column.
  row: { flexDirection: 'row' },
  badge: { paddingHorizontal: SPACING.sm, paddingVertical: SPACING.xs, borderRadius: RADII.pill },
});
