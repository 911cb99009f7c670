import type React from 'react';
import { ScrollView, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import {
  COLORS,
  GUTTER,
  MAX_FONT_SCALE,
  MIN_TOUCH_SIZE,
  RADII,
  SPACING,
  TEXT_COLORS,
} from '@/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  accessibilityLabel?: string;
  /** A selected `checkbox` also shows a tick. */
  role?: 'checkbox' | 'radio' | 'button';
  icon?: IconName;
  isSelected?: boolean;
  maxFontSizeMultiplier?: number;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

export const Chip: React.FC<ChipProps> = ({
  label,
  accessibilityLabel = label,
  role = 'checkbox',
  icon,
  isSelected = false,
  maxFontSizeMultiplier = MAX_FONT_SCALE,
  onPress,
  style,
}) => {
  const tone = isSelected ? 'onAccent' : 'primary';
  const visibleIcon = isSelected && role === 'checkbox' ? 'checkmark' : icon;
  return (
    <Touchable
      role={role}
      label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selected, style]}
    >
      {visibleIcon && <Icon name={visibleIcon} size={16} color={TEXT_COLORS[tone]} />}
      <AppText
        variant={isSelected ? 'strongLabel' : 'label'}
        tone={tone}
        align="center"
        maxFontSizeMultiplier={maxFontSizeMultiplier}
      >
        {label}
      </AppText>
    </Touchable>
  );
};

interface ChipGroupProps extends React.PropsWithChildren {
  /** `scroll` keeps one line that runs to the screen's edges; its parent must have the gutter. */
  layout?: 'wrap' | 'scroll';
}

export const ChipGroup: React.FC<ChipGroupProps> = ({ layout = 'wrap', children }) =>
  layout === 'wrap' ? (
    <View style={styles.wrap}>{children}</View>
  ) : (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroll}
      contentContainerStyle={styles.scrollContent}
    >
      {children}
    </ScrollView>
  );

const styles = StyleSheet.create({
  chip: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: COLORS.controlBorder,
    backgroundColor: COLORS.control,
  },
  selected: { borderColor: COLORS.accent, backgroundColor: COLORS.accent },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  scroll: { flexGrow: 0, flexShrink: 0, marginHorizontal: -GUTTER },
  scrollContent: { gap: SPACING.sm, paddingHorizontal: GUTTER },
});
