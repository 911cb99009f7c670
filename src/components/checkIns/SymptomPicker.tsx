import type React from 'react';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Chip, ChipGroup, NameSheet, SegmentedControl } from '@/components/common';
import type { Symptom } from '@/domain/checkIns/checkIn';
import { SEVERITY_OPTIONS } from '@/domain/checkIns/checkInText';
import { SPACING } from '@/theme';
import { deduplicateNames, resolveName } from '@/utils/text';

interface SymptomPickerProps {
  suggestions: readonly string[];
  value: Symptom[];
  onChange: (symptoms: Symptom[]) => void;
}

const VISIBLE_SUGGESTION_COUNT = 6;
const INITIAL_SEVERITY = 1;

export const SymptomPicker: React.FC<SymptomPickerProps> = ({
  suggestions,
  value: symptoms,
  onChange,
}) => {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const selectedNames = symptoms.map(({ name }) => name);
  const suggestedNames = suggestions.map(name => resolveName(name, selectedNames));

  const handleAdd = (typedName: string) => {
    const name = resolveName(typedName, [...selectedNames, ...suggestedNames]);
    if (!selectedNames.includes(name))
      onChange([...symptoms, { name, severity: INITIAL_SEVERITY }]);
  };
  const handleRemove = (name: string) =>
    onChange(symptoms.filter(symptom => symptom.name !== name));
  const handleSeverityChange = (name: string, severity: number) =>
    onChange(symptoms.map(symptom => (symptom.name === name ? { name, severity } : symptom)));

  const renderChips = (names: readonly string[]) =>
    deduplicateNames([...names, ...selectedNames]).map(name => {
      const isSelected = selectedNames.includes(name);
      return (
        <Chip
          key={name}
          label={name}
          isSelected={isSelected}
          onPress={() => (isSelected ? handleRemove(name) : handleAdd(name))}
        />
      );
    });

  return (
    <>
      <ChipGroup>
        {renderChips(suggestedNames.slice(0, VISIBLE_SUGGESTION_COUNT))}
        <Chip
          role="button"
          icon="add"
          label="More"
          accessibilityLabel="More symptoms"
          onPress={() => setIsSheetOpen(true)}
        />
      </ChipGroup>
      {symptoms.map(({ name, severity }) => (
        <View key={name} style={styles.severity}>
          <AppText variant="caption">{name}</AppText>
          <SegmentedControl
            label={`${name} severity`}
            options={SEVERITY_OPTIONS.map(option => ({
              ...option,
              accessibilityLabel: `${name}: ${option.label}`,
            }))}
            value={severity}
            onChange={nextSeverity => handleSeverityChange(name, nextSeverity)}
          />
        </View>
      ))}
      {isSheetOpen && (
        <NameSheet
          title="Symptoms"
          label="Your own symptom"
          onAdd={handleAdd}
          onClose={() => setIsSheetOpen(false)}
        >
          <ChipGroup>{renderChips(suggestedNames)}</ChipGroup>
        </NameSheet>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  severity: { gap: SPACING.xs },
});
