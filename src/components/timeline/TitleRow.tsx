import type React from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { SPACING } from '@/theme';

/** Puts its second child on the right, or below the first when both do not fit. */
export const TitleRow: React.FC<Pick<ViewProps, 'style' | 'children'>> = ({ style, children }) => (
  <View style={[styles.row, style]}>{children}</View>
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
