import type React from 'react';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SelectField, TextField } from '@/components/common';
import { SPACING } from '@/theme';

interface SuggestionFieldProps {
  label: string;
  /** The label of the text field that "Other" reveals. */
  customLabel: string;
  suggestions: readonly string[];
  value: string;
  error: string | undefined;
  onChange: (value: string) => void;
}

const OTHER = 'Other';

/** A select whose last option reveals a text field for a custom value. */
export const SuggestionField: React.FC<SuggestionFieldProps> = ({
  label,
  customLabel,
  suggestions,
  ...field
}) => {
  const [isCustom, setIsCustom] = useState(
    field.value !== '' && !suggestions.includes(field.value)
  );

  const handleSelect = (option: string) => {
    setIsCustom(option === OTHER);
    field.onChange(option === OTHER ? '' : option);
  };

  return (
    <View style={styles.fields}>
      <SelectField
        label={label}
        options={[...suggestions, OTHER].map(option => ({ value: option, label: option }))}
        value={isCustom ? OTHER : field.value}
        error={isCustom ? undefined : field.error}
        onChange={handleSelect}
      />
      {isCustom && <TextField label={customLabel} autoCapitalize="none" {...field} />}
    </View>
  );
};

const styles = StyleSheet.create({
  fields: { gap: SPACING.md },
});
