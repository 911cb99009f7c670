import type React from 'react';

import { COLORS } from '@/theme';

import { IconDisc, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: 'glass' | 'accent';
  isDisabled?: boolean;
}

export const IconButton: React.FC<IconButtonProps> = ({
  icon,
  label,
  onPress,
  variant = 'glass',
  isDisabled,
}) => (
  <Touchable label={label} onPress={onPress} disabled={isDisabled}>
    {variant === 'accent' ? (
      <IconDisc name={icon} size={24} color={COLORS.onAccent} backgroundColor={COLORS.accent} />
    ) : (
      <IconDisc name={icon} />
    )}
  </Touchable>
);
