import React from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { COLORS, RADII, SPACING } from '@/theme';

import { AppText } from './AppText';

interface CardProps extends React.PropsWithChildren {
  title?: string;
  style?: StyleProp<ViewStyle>;
}

export const Card: React.FC<CardProps> = ({ title, style, children }) => (
  <View style={[styles.card, style]}>
    {title !== undefined && (
      <AppText variant="strong" role="heading">
        {title}
      </AppText>
    )}
    {children}
  </View>
);

/** Separates the rows inside a card with hairlines. */
export const CardRows: React.FC<React.PropsWithChildren> = ({ children }) =>
  React.Children.map(React.Children.toArray(children), (row, index) => (
    <View style={index > 0 && styles.separatedRow}>{row}</View>
  ));

const styles = StyleSheet.create({
  card: {
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADII.lg,
    borderWidth: 1,
    borderColor: COLORS.cardBorder,
    backgroundColor: COLORS.card,
  },
  separatedRow: { paddingTop: SPACING.md, borderTopWidth: 1, borderTopColor: COLORS.cardBorder },
});
