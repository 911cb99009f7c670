import { LinearGradient } from 'expo-linear-gradient';
import type React from 'react';
import { StyleSheet } from 'react-native';

import { BACKGROUND_GRADIENT } from '@/theme';

export const GradientBackground: React.FC<React.PropsWithChildren> = ({ children }) => (
  <LinearGradient {...BACKGROUND_GRADIENT} style={styles.gradient}>
    {children}
  </LinearGradient>
);

const styles = StyleSheet.create({
  gradient: { flex: 1 },
});
