import type React from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme';

import { AppText } from './AppText';

interface DetailRowProps {
  label: string;
  value: string;
}

/** A label with its value on the right, or below it when both do not fit. */
export const DetailRow: React.FC<DetailRowProps> = ({ label, value }) => (
  <View accessible style={styles.row}>
    <AppText>{label}</AppText>
    <AppText variant="caption">{value}</AppText>
  </View>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
});
