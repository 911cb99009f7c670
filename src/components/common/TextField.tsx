import type React from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { COLORS, TEXT_STYLES } from '@/theme';

import { FieldFrame, INPUT_BOX_STYLE, type FieldFrameProps } from './FieldFrame';

export interface TextFieldProps
  extends FieldFrameProps, Omit<TextInputProps, 'onChange' | 'style'> {
  onChange: (text: string) => void;
  ref?: React.Ref<TextInput>;
}

export const INPUT_TEXT_STYLE = {
  fontFamily: TEXT_STYLES.body.fontFamily,
  fontSize: TEXT_STYLES.body.fontSize,
  color: COLORS.text,
};

export const TextField: React.FC<TextFieldProps> = ({
  label,
  hint,
  error,
  onChange,
  multiline,
  ...inputProps
}) => (
  <FieldFrame label={label} hint={hint} error={error}>
    <TextInput
      aria-label={label}
      multiline={multiline}
      returnKeyType={multiline ? 'default' : 'done'}
      autoComplete="off"
      keyboardAppearance="dark"
      placeholderTextColor={COLORS.secondaryText}
      cursorColor={COLORS.accent}
      onChangeText={onChange}
      style={[styles.input, multiline && styles.multiline, error !== undefined && styles.invalid]}
      {...inputProps}
    />
  </FieldFrame>
);

const styles = StyleSheet.create({
  input: { ...INPUT_BOX_STYLE, ...INPUT_TEXT_STYLE },
  multiline: { minHeight: 112, maxHeight: 220, textAlignVertical: 'top' },
  invalid: { borderColor: COLORS.error },
});
