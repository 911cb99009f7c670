import type React from 'react';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip, ChipGroup } from '@/components/common';
import type { TimelineEventKind } from '@/domain/timeline/timelineEvent';
import { EMPTY_FILTER, isFilterEmpty, type TimelineFilter } from '@/domain/timeline/timelineFilter';
import { GUTTER, SPACING } from '@/theme';
import { toggleItem } from '@/utils/collections';

import { TagFilterSheet } from './TagFilterSheet';

interface FilterChipsProps {
  filter: TimelineFilter;
  onChange: (filter: TimelineFilter) => void;
}

const KIND_OPTIONS: readonly { kind: TimelineEventKind; label: string }[] = [
  { kind: 'checkin', label: 'Check-ins' },
  { kind: 'medication_change', label: 'Medication changes' },
  { kind: 'note', label: 'Notes' },
  { kind: 'appointment', label: 'Appointments' },
  { kind: 'imported', label: 'Imported signals' },
];

export const FilterChips: React.FC<FilterChipsProps> = ({ filter, onChange }) => {
  const [isTagSheetOpen, setIsTagSheetOpen] = useState(false);
  const hasTags = filter.tags.length > 0;

  return (
    <View style={styles.container}>
      <ChipGroup layout="scroll">
        <Chip
          label="All"
          isSelected={isFilterEmpty({ ...filter, query: '' })}
          onPress={() => onChange({ ...EMPTY_FILTER, query: filter.query })}
        />
        <Chip
          icon="flag-outline"
          label="Flagged"
          isSelected={filter.isFlaggedOnly}
          onPress={() => onChange({ ...filter, isFlaggedOnly: !filter.isFlaggedOnly })}
        />
        {KIND_OPTIONS.map(({ kind, label }) => (
          <Chip
            key={kind}
            label={label}
            isSelected={filter.kinds.includes(kind)}
            onPress={() => onChange({ ...filter, kinds: toggleItem(filter.kinds, kind) })}
          />
        ))}
        <Chip
          role="button"
          icon="pricetag-outline"
          label={hasTags ? `Tags (${filter.tags.length})` : 'Tags'}
          isSelected={hasTags}
          onPress={() => setIsTagSheetOpen(true)}
        />
      </ChipGroup>
      {isTagSheetOpen && (
        <TagFilterSheet
          selectedTags={filter.tags}
          onChange={tags => onChange({ ...filter, tags })}
          onClose={() => setIsTagSheetOpen(false)}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  container: { paddingHorizontal: GUTTER, paddingBottom: SPACING.sm },
});
