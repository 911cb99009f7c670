import type React from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '@/hooks/useIsLargeText';
import { SPACING } from '@/theme';

import { AppText } from './AppText';
import { Card } from './Card';

interface MetricCardProps {
  label: string;
  /** A value without a digit uses a smaller text variant. */
  value: string;
  unit?: string;
  /** The sample size or date of `value`, such as "24 days logged". */
  caption?: string;
}

export const MetricCard: React.FC<MetricCardProps> = ({ label, value, unit, caption }) => (
  <Card style={[styles.card, useIsLargeText() && styles.fullWidth]}>
    <View accessible>
      <AppText variant="caption">{label}</AppText>
      <AppText variant={/\d/.test(value) ? 'metric' : 'heading'}>
        {value}
        {unit ? <AppText variant="strongLabel" tone="secondary">{` ${unit}`}</AppText> : null}
      </AppText>
      {caption ? <AppText variant="caption">{caption}</AppText> : null}
    </View>
  </Card>
);

/** Lays out metric cards two to a line. */
export const MetricRow: React.FC<React.PropsWithChildren> = ({ children }) => (
  <View style={styles.row}>{children}</View>
);

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexBasis: '40%' },
  fullWidth: { flexBasis: '100%' },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
});
