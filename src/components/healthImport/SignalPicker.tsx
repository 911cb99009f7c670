import type React from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Icon, Touchable } from '@/components/common';
import { SIGNAL_TYPES, type SignalType } from '@/domain/samples/healthSample';
import { SIGNAL_LABELS } from '@/domain/samples/sampleText';
import { COLORS, MIN_TOUCH_SIZE, SPACING } from '@/theme';
import { toggleItem } from '@/utils/collections';
import { joinParts } from '@/utils/text';

interface SignalPickerProps {
  /** Tells a screen reader which picker a checkbox belongs to. */
  labelPrefix?: string;
  value: readonly SignalType[];
  onChange: (types: SignalType[]) => void;
}

export const SignalPicker: React.FC<SignalPickerProps> = ({ labelPrefix, value, onChange }) => (
  <View>
    {SIGNAL_TYPES.map(type => {
      const isSelected = value.includes(type);
      return (
        <Touchable
          key={type}
          role="checkbox"
          label={joinParts([labelPrefix, SIGNAL_LABELS[type]], ': ')}
          aria-checked={isSelected}
          onPress={() => onChange(toggleItem(value, type))}
          style={styles.row}
        >
          <Icon
            name={isSelected ? 'checkbox' : 'square-outline'}
            size={26}
            color={isSelected ? COLORS.accent : COLORS.text}
          />
          <AppText>{SIGNAL_LABELS[type]}</AppText>
        </Touchable>
      );
    })}
  </View>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: SPACING.sm,
  },
});
