import type React from 'react';
import { useContext } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { COLORS, MAX_FONT_SCALE, TEXT_STYLES } from '@/theme';

import { FieldFrame, INPUT_BOX_STYLE, type FieldFrameProps } from './FieldFrame';
import { InputFocusContext } from './KeyboardAwareScrollView';

export interface TextFieldProps
  extends FieldFrameProps, Omit<TextInputProps, 'onChange' | 'onFocus' | 'onBlur' | 'style'> {
  onChange: (text: string) => void;
  onBlur?: () => void;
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
  onBlur,
  multiline,
  ...inputProps
}) => {
  const reportFocus = useContext(InputFocusContext);

  const handleBlur = () => {
    reportFocus?.(null);
    onBlur?.();
  };

  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <TextInput
        aria-label={label}
        multiline={multiline}
        returnKeyType={multiline ? 'default' : 'done'}
        autoComplete="off"
        keyboardAppearance="dark"
        placeholderTextColor={COLORS.secondaryText}
        cursorColor={COLORS.accent}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        onChangeText={onChange}
        onFocus={event => reportFocus?.(event.target)}
        onBlur={handleBlur}
        style={[styles.input, multiline && styles.multiline, error !== undefined && styles.invalid]}
        {...inputProps}
      />
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  input: { ...INPUT_BOX_STYLE, ...INPUT_TEXT_STYLE },
  multiline: { minHeight: 112, maxHeight: 220, textAlignVertical: 'top' },
  invalid: { borderColor: COLORS.error },
});
