import type React from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { SPACING } from '@/theme';

/** Puts its second child on the right, or below the first when both do not fit. */
export const SplitRow: React.FC<ViewProps> = ({ style, ...viewProps }) => (
  <View style={[styles.row, style]} {...viewProps} />
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
});
