import type React from 'react';
import { StyleSheet } from 'react-native';

import { COLORS, MIN_TOUCH_SIZE, SPACING } from '@/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface LinkRowProps {
  label: string;
  onPress: () => void;
}

/** An accent-coloured link that fills the width of a card. */
export const LinkRow: React.FC<LinkRowProps> = ({ label, onPress }) => (
  <Touchable label={label} onPress={onPress} style={styles.link}>
    <AppText variant="strong" tone="accent">
      {label}
    </AppText>
    <Icon name="chevron-forward" size={18} color={COLORS.accent} />
  </Touchable>
);

const styles = StyleSheet.create({
  link: {
    minHeight: MIN_TOUCH_SIZE,
    marginVertical: -SPACING.sm,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
  },
});
