import type React from 'react';
import { Text, type TextProps } from 'react-native';

import { MAX_FONT_SCALE, TEXT_COLORS, TEXT_STYLES, type TextTone, type TextVariant } from '@/theme';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  /** Defaults to `secondary` for the caption variant and to `primary` otherwise. */
  tone?: TextTone;
  align?: 'center' | 'right';
}

/** Keeps a word such as "measurements" whole inside a card at 320 px. */
const HEADING_MAX_FONT_SCALE = 1.8;

export const AppText: React.FC<AppTextProps> = ({
  variant = 'body',
  tone = variant === 'caption' ? 'secondary' : 'primary',
  align,
  style,
  ...textProps
}) => (
  <Text
    maxFontSizeMultiplier={variant === 'heading' ? HEADING_MAX_FONT_SCALE : MAX_FONT_SCALE}
    style={[
      TEXT_STYLES[variant],
      { color: TEXT_COLORS[tone], textAlign: align, flexShrink: 1 },
      style,
    ]}
    {...textProps}
  />
);
