import Ionicons from '@expo/vector-icons/Ionicons';
import type React from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS, MIN_TOUCH_SIZE, RADII } from '@/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

/** Decorative: the enclosing control or text carries the meaning. */
export const Icon: React.FC<IconProps> = ({ name, size = 22, color = COLORS.text }) => (
  <Ionicons name={name} size={size} color={color} aria-hidden />
);

interface IconDiscProps extends IconProps {
  backgroundColor?: string;
}

export const IconDisc: React.FC<IconDiscProps> = ({
  backgroundColor = COLORS.disc,
  ...iconProps
}) => (
  <View style={[styles.disc, { backgroundColor }]}>
    <Icon {...iconProps} />
  </View>
);

const styles = StyleSheet.create({
  disc: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: RADII.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
