import type React from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  /** The screen-reader label. */
  label: string;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: it has a role and a label, and shows that it is pressed. */
export const Touchable: React.FC<TouchableProps> = ({
  label,
  accessibilityRole,
  role = accessibilityRole ? undefined : 'button',
  disabled,
  onPress,
  style,
  ...pressableProps
}) => (
  <Pressable
    role={role}
    accessibilityRole={accessibilityRole}
    aria-label={label}
    disabled={disabled}
    onPress={() => onPress()}
    style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
    {...pressableProps}
  />
);

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.5 },
});
