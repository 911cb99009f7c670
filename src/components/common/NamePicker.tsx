import type React from 'react';
import { useState } from 'react';

import { toggleItem } from '@/utils/collections';
import { deduplicateNames, resolveName } from '@/utils/text';

import { Chip, ChipGroup } from './Chip';
import { NameSheet } from './NameSheet';

interface NamePickerProps {
  /** The singular noun for an item, such as "Side effect". */
  label: string;
  suggestions: readonly string[];
  value: string[];
  onChange: (names: string[]) => void;
}

/** A checkbox chip for each of `suggestions`, and a button that adds a custom name. */
export const NamePicker: React.FC<NamePickerProps> = ({
  label,
  suggestions,
  value: selectedNames,
  onChange,
}) => {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const names = deduplicateNames([
    ...suggestions.map(name => resolveName(name, selectedNames)),
    ...selectedNames,
  ]);
  const addLabel = `Add a ${label.toLowerCase()}`;

  const handleAdd = (typedName: string) =>
    onChange(deduplicateNames([...selectedNames, resolveName(typedName, names)]));

  return (
    <ChipGroup>
      {names.map(name => (
        <Chip
          key={name}
          label={name}
          isSelected={selectedNames.includes(name)}
          onPress={() => onChange(toggleItem(selectedNames, name))}
        />
      ))}
      <Chip role="button" icon="add" label={addLabel} onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && (
        <NameSheet
          title={addLabel}
          label={label}
          onAdd={handleAdd}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </ChipGroup>
  );
};
