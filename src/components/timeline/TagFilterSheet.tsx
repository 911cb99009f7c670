import type React from 'react';

import { AppText, BottomSheet, Button } from '@/components/common';
import { useAppSelector } from '@/hooks/storeHooks';
import { selectTags } from '@/store/selectors/timelineSelectors';

import { TagChips } from './TagChips';

interface TagFilterSheetProps {
  selectedTags: readonly string[];
  onChange: (tags: string[]) => void;
  onClose: () => void;
}

export const TagFilterSheet: React.FC<TagFilterSheetProps> = ({
  selectedTags,
  onChange,
  onClose,
}) => {
  const knownTags = useAppSelector(selectTags);
  // A selected tag stays listed after its last entry is deleted, so that it can be deselected.
  const tags = [...new Set([...knownTags, ...selectedTags])];

  return (
    <BottomSheet title="Filter by tag" onClose={onClose}>
      {tags.length > 0 ? (
        <TagChips tags={tags} selectedTags={selectedTags} onChange={onChange} />
      ) : (
        <AppText tone="secondary">No tags yet. Tags that you add to a note appear here.</AppText>
      )}
      <Button label="Done" onPress={onClose} />
    </BottomSheet>
  );
};
