import type React from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS, SPACING } from '@/theme';

import { AppText } from './AppText';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  hint: string;
  action?: { label: string; onPress: () => void };
}

export const EmptyState: React.FC<EmptyStateProps> = ({ icon, title, hint, action }) => (
  <View style={styles.container}>
    <View style={styles.message}>
      <Icon name={icon} size={48} color={COLORS.lavender} />
      <AppText variant="heading" role="heading" align="center">
        {title}
      </AppText>
      <AppText variant="caption" align="center">
        {hint}
      </AppText>
    </View>
    {action && <Button {...action} />}
  </View>
);

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  message: { alignItems: 'center', gap: SPACING.sm },
});
