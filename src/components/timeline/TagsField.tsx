import type React from 'react';

import { TextField } from '@/components/common';
import { parseTags } from '@/domain/timeline/tags';

import { TagChips } from './TagChips';

interface TagsFieldProps {
  knownTags: readonly string[];
  /** Comma-separated tags, as typed. */
  value: string;
  onChange: (text: string) => void;
  error: string | undefined;
}

const SUGGESTION_COUNT = 8;

export const TagsField: React.FC<TagsFieldProps> = ({ knownTags, ...field }) => (
  <>
    <TextField {...field} label="Tags" hint="Separate tags with commas." autoCapitalize="none" />
    {knownTags.length > 0 && (
      <TagChips
        tags={knownTags.slice(0, SUGGESTION_COUNT)}
        selectedTags={parseTags(field.value, knownTags)}
        onChange={tags => field.onChange(tags.join(', '))}
      />
    )}
  </>
);
