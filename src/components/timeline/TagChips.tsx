import type React from 'react';

import { Chip, ChipGroup } from '@/components/common';
import { formatTags } from '@/domain/timeline/tags';
import { toggleItem } from '@/utils/collections';

interface TagChipsProps {
  tags: readonly string[];
  selectedTags: readonly string[];
  onChange: (selectedTags: string[]) => void;
}

export const TagChips: React.FC<TagChipsProps> = ({ tags, selectedTags, onChange }) => (
  <ChipGroup>
    {tags.map(tag => (
      <Chip
        key={tag}
        label={formatTags([tag])}
        isSelected={selectedTags.includes(tag)}
        onPress={() => onChange(toggleItem(selectedTags, tag))}
      />
    ))}
  </ChipGroup>
);
