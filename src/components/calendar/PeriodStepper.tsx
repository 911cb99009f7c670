import type React from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Icon, IconButton, Touchable } from '@/components/common';
import { COMPACT_MAX_FONT_SCALE, MIN_TOUCH_SIZE, SPACING } from '@/theme';

interface PeriodStepperProps {
  unit: 'month' | 'year';
  title: string;
  hasPrevious: boolean;
  hasNext: boolean;
  onStep: (offset: -1 | 1) => void;
  onTitlePress: () => void;
}

export const PeriodStepper: React.FC<PeriodStepperProps> = ({
  unit,
  title,
  hasPrevious,
  hasNext,
  onStep,
  onTitlePress,
}) => (
  <View style={styles.row}>
    <IconButton
      icon="chevron-back"
      label={`Previous ${unit}`}
      isDisabled={!hasPrevious}
      onPress={() => onStep(-1)}
    />
    <Touchable
      label={`${title}, choose a ${unit}`}
      onPress={onTitlePress}
      style={[styles.row, styles.title]}
    >
      <AppText variant="heading" align="center" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
        {title}
      </AppText>
      <Icon name="chevron-down" size={16} />
    </Touchable>
    <IconButton
      icon="chevron-forward"
      label={`Next ${unit}`}
      isDisabled={!hasNext}
      onPress={() => onStep(1)}
    />
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  title: { flex: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
});
