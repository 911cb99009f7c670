import type React from 'react';
import { createContext, useContext } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useIsLargeText } from '@/hooks/useIsLargeText';
import { COLORS, MIN_TOUCH_SIZE, RADII, SPACING, TEXT_COLORS, type TextTone } from '@/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'destructive' | 'text';

interface ButtonProps {
  label: string;
  /** Defaults to `label`; set it where several buttons show the same text. */
  accessibilityLabel?: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  isBusy?: boolean;
  isDisabled?: boolean;
}

const TONES: Record<ButtonVariant, TextTone> = {
  primary: 'onAccent',
  secondary: 'primary',
  destructive: 'error',
  text: 'accent',
};

const IsInRowContext = createContext(false);

export const Button: React.FC<ButtonProps> = ({
  label,
  accessibilityLabel = label,
  onPress,
  variant = 'primary',
  icon,
  isBusy = false,
  isDisabled = false,
}) => {
  const isInRow = useContext(IsInRowContext);
  // A large label wraps, which would leave the icon alone at the button's edge.
  const isIconVisible = !useIsLargeText() || isInRow;
  const tone = TONES[variant];
  return (
    <Touchable
      label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      style={[styles.button, styles[variant], isInRow && styles.inRow]}
    >
      {isBusy ? (
        <ActivityIndicator color={TEXT_COLORS[tone]} />
      ) : (
        icon && isIconVisible && <Icon name={icon} size={18} color={TEXT_COLORS[tone]} />
      )}
      <AppText variant={variant === 'primary' ? 'strong' : 'button'} tone={tone} align="center">
        {label}
      </AppText>
    </Touchable>
  );
};

/** Lays compact buttons side by side, and wraps them when they do not fit. */
export const ButtonRow: React.FC<React.PropsWithChildren> = ({ children }) => (
  <IsInRowContext value>
    <View style={styles.row}>{children}</View>
  </IsInRowContext>
);

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    padding: SPACING.sm,
    borderRadius: RADII.md,
  },
  primary: { minHeight: 56, backgroundColor: COLORS.accent },
  secondary: { minHeight: 48, borderWidth: 1, borderColor: COLORS.controlBorder },
  destructive: { minHeight: 48, borderWidth: 1, borderColor: COLORS.controlBorder },
  text: { paddingHorizontal: SPACING.xs },
  inRow: { flexGrow: 1, minHeight: MIN_TOUCH_SIZE },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
