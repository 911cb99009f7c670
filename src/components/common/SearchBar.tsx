import type React from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { COLORS, MAX_FONT_SCALE, MIN_TOUCH_SIZE, SPACING } from '@/theme';

import { INPUT_BOX_STYLE } from './FieldFrame';
import { Icon } from './Icon';
import { INPUT_TEXT_STYLE } from './TextField';
import { Touchable } from './Touchable';

interface SearchBarProps {
  /** The placeholder and the screen-reader label. */
  label: string;
  value: string;
  onChange: (text: string) => void;
  autoFocus?: boolean;
}

export const SearchBar: React.FC<SearchBarProps> = ({ label, value, onChange, autoFocus }) => (
  <View style={styles.bar}>
    <Icon name="search" size={20} color={COLORS.secondaryText} />
    <TextInput
      role="searchbox"
      aria-label={label}
      placeholder={label}
      placeholderTextColor={COLORS.secondaryText}
      value={value}
      onChangeText={onChange}
      autoFocus={autoFocus}
      autoCapitalize="none"
      autoCorrect={false}
      keyboardAppearance="dark"
      cursorColor={COLORS.accent}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      returnKeyType="search"
      style={styles.input}
    />
    {value !== '' && (
      <Touchable label="Clear search" onPress={() => onChange('')} style={styles.clearButton}>
        <Icon name="close-circle" size={20} color={COLORS.secondaryText} />
      </Touchable>
    )}
  </View>
);

const styles = StyleSheet.create({
  bar: {
    ...INPUT_BOX_STYLE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: 0,
    paddingRight: 0,
  },
  input: { ...INPUT_TEXT_STYLE, flex: 1, minWidth: 0, minHeight: MIN_TOUCH_SIZE },
  clearButton: { padding: SPACING.md },
});
