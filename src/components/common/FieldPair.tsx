import React from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '@/hooks/useIsLargeText';
import { SPACING } from '@/theme';

/** Lays two fields side by side, or one above the other at a large text size. */
export const FieldPair: React.FC<React.PropsWithChildren> = ({ children }) => {
  if (useIsLargeText()) return children;
  return (
    <View style={styles.row}>
      {React.Children.map(children, field => (
        <View style={styles.field}>{field}</View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md },
  field: { flex: 1 },
});
