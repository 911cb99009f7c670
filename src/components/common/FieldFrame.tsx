import type React from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { COLORS, RADII, SPACING } from '@/theme';

import { AppText } from './AppText';
import { FieldError } from './FieldError';

export interface FieldFrameProps {
  label: string;
  hint?: string;
  error?: string;
}

export const INPUT_BOX_STYLE = {
  minHeight: 48,
  paddingHorizontal: SPACING.md,
  paddingVertical: SPACING.md,
  borderRadius: RADII.md,
  borderWidth: 1,
  borderColor: COLORS.controlBorder,
  backgroundColor: COLORS.control,
} satisfies ViewStyle;

/** Puts a visible label above an input, and its hint and error below. */
export const FieldFrame: React.FC<React.PropsWithChildren<FieldFrameProps>> = ({
  label,
  hint,
  error,
  children,
}) => (
  <View style={styles.frame}>
    <AppText variant="label">{label}</AppText>
    {children}
    {hint && !error ? <AppText variant="caption">{hint}</AppText> : null}
    <FieldError message={error} />
  </View>
);

const styles = StyleSheet.create({
  frame: { gap: SPACING.xs },
});
