import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS, SPACING } from '@/theme';

import { AppText } from './AppText';
import { BottomSheet } from './BottomSheet';
import { FieldButton, type PickerFieldProps } from './FieldButton';
import { Icon } from './Icon';
import type { Option } from './SegmentedControl';
import { Touchable } from './Touchable';

interface SelectFieldProps<Value> extends PickerFieldProps {
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
}

/** A field whose options open in a bottom sheet. */
export const SelectField = <Value extends string | number>({
  options,
  value,
  onChange,
  ...fieldProps
}: SelectFieldProps<Value>) => {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find(option => option.value === value);

  const handleSelect = (option: Option<Value>) => {
    setIsOpen(false);
    onChange(option.value);
  };

  return (
    <>
      <FieldButton
        {...fieldProps}
        icon="chevron-down"
        valueText={selectedOption?.label ?? null}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <BottomSheet title={fieldProps.label} onClose={() => setIsOpen(false)}>
          <View role="radiogroup" aria-label={fieldProps.label}>
            {options.map(option => (
              <Touchable
                key={option.value}
                role="radio"
                label={option.label}
                aria-checked={option === selectedOption}
                onPress={() => handleSelect(option)}
                style={styles.option}
              >
                <AppText>{option.label}</AppText>
                {option === selectedOption && <Icon name="checkmark" color={COLORS.accent} />}
              </Touchable>
            ))}
          </View>
        </BottomSheet>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingVertical: SPACING.lg,
    borderTopWidth: 1,
    borderTopColor: COLORS.cardBorder,
  },
});
