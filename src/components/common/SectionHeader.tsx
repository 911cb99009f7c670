import type React from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme';

import { AppText } from './AppText';

interface SectionHeaderProps extends React.PropsWithChildren {
  title: string;
}

export const SectionHeader: React.FC<SectionHeaderProps> = ({ title, children }) => (
  <View style={styles.header}>
    <AppText variant="heading" role="heading">
      {title}
    </AppText>
    {children}
  </View>
);

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.md,
    rowGap: SPACING.xs,
    marginTop: SPACING.xs,
  },
});
