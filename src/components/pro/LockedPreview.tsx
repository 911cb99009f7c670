import type React from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Button, Card, IconDisc } from '@/components/common';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { COLORS, SPACING } from '@/theme';

interface LockedPreviewProps extends React.PropsWithChildren {
  title: string;
  message: string;
}

/** Replaces a Pro feature. `children` are dimmed, inert and hidden from screen readers. */
export const LockedPreview: React.FC<LockedPreviewProps> = ({ title, message, children }) => {
  const navigation = useAppNavigation();
  return (
    <Card style={styles.card}>
      {children ? (
        <View aria-hidden style={styles.preview}>
          {children}
        </View>
      ) : null}
      <View style={styles.message}>
        <IconDisc name="lock-closed" color={COLORS.onAccent} backgroundColor={COLORS.amber} />
        <AppText variant="heading" role="heading" align="center">
          {title}
        </AppText>
        <AppText variant="caption" align="center">
          {message}
        </AppText>
      </View>
      <Button label="See Pro" onPress={() => navigation.navigate('Paywall')} />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { borderColor: COLORS.amber },
  preview: { gap: SPACING.md, opacity: 0.35, pointerEvents: 'none' },
  message: { alignItems: 'center', gap: SPACING.sm },
});
