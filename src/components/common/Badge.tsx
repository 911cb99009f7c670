import type React from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS, RADII, SPACING } from '@/theme';

import { AppText } from './AppText';

interface BadgeProps {
  label: string;
  variant?: 'accent' | 'amber';
}

export const Badge: React.FC<BadgeProps> = ({ label, variant = 'accent' }) => (
  <View style={[styles.badge, { backgroundColor: COLORS[variant] }]}>
    <AppText variant="small" tone="onAccent">
      {label}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  badge: { paddingHorizontal: SPACING.sm, paddingVertical: SPACING.xs, borderRadius: RADII.pill },
});
