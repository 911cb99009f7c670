import type React from 'react';
import { StyleSheet, Switch, View } from 'react-native';

import { useIsLargeText } from '@/hooks/useIsLargeText';
import { COLORS, MIN_TOUCH_SIZE, SPACING } from '@/theme';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface SwitchRowProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the control; the native switch only shows its state. */
export const SwitchRow: React.FC<SwitchRowProps> = ({ label, hint, value, onChange }) => {
  const isLargeText = useIsLargeText();
  return (
    <Touchable
      role="switch"
      label={label}
      accessibilityHint={hint}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={isLargeText ? styles.column : styles.row}
    >
      <View style={!isLargeText && styles.text}>
        <AppText variant="button">{label}</AppText>
        {hint ? <AppText variant="caption">{hint}</AppText> : null}
      </View>
      <View aria-hidden style={styles.indicator}>
        <Switch
          value={value}
          trackColor={{ false: COLORS.controlBorder, true: COLORS.accent }}
          thumbColor={COLORS.text}
          ios_backgroundColor={COLORS.controlBorder}
        />
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  column: { gap: SPACING.xs, paddingBottom: SPACING.md },
  text: { flex: 1 },
  indicator: { alignItems: 'flex-start', pointerEvents: 'none' },
});
