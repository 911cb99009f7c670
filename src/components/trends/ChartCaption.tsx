import type React from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common';
import { COLORS, SPACING } from '@/theme';
import { joinParts } from '@/utils/text';

interface ChartCaptionProps {
  isWeekly: boolean;
  scaleDescription: string;
  hasBleeding: boolean;
}

export const ChartCaption: React.FC<ChartCaptionProps> = ({
  isWeekly,
  scaleDescription,
  hasBleeding,
}) => (
  <View style={styles.caption}>
    <AppText variant="small" tone="secondary" align="center">
      {joinParts([isWeekly ? 'Weekly averages' : 'Daily values', scaleDescription])}
    </AppText>
    {hasBleeding && (
      <View aria-hidden style={styles.legend}>
        <View style={styles.bleedingBar} />
        <AppText variant="small" tone="secondary">
          Bleeding days
        </AppText>
      </View>
    )}
  </View>
);

const styles = StyleSheet.create({
  caption: { alignItems: 'center', gap: SPACING.xs },
  legend: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  bleedingBar: { width: SPACING.lg, height: 6, borderRadius: 2, backgroundColor: COLORS.rose },
});
