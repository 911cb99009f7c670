import type React from 'react';
import { useEffect, useRef } from 'react';
import type { FlatList } from 'react-native';

import { EmptyState } from '@/components/common';
import { EMPTY_FILTER, isFilterEmpty, type TimelineFilter } from '@/domain/timeline/timelineFilter';
import type { TimelineRow } from '@/domain/timeline/timelineRows';
import { useAppNavigation } from '@/hooks/useAppNavigation';

import { FilterChips } from './FilterChips';
import { TimelineList } from './TimelineList';

interface FilteredTimelineListProps {
  filter: TimelineFilter;
  onFilterChange: (filter: TimelineFilter) => void;
}

export const FilteredTimelineList: React.FC<FilteredTimelineListProps> = ({
  filter,
  onFilterChange,
}) => {
  const navigation = useAppNavigation();
  const listRef = useRef<FlatList<TimelineRow>>(null);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filter]);

  const emptyState = isFilterEmpty(filter) ? (
    <EmptyState
      icon="git-commit-outline"
      title="Your timeline starts with your first entry"
      hint="Check-ins, medication changes and appointments appear here. A note can be from today or from years ago."
      action={{ label: 'Add a note', onPress: () => navigation.navigate('NoteEdit') }}
    />
  ) : (
    <EmptyState
      icon="search-outline"
      title="No entries match"
      hint="Try another word or fewer filters."
      action={{ label: 'Show all entries', onPress: () => onFilterChange(EMPTY_FILTER) }}
    />
  );

  return (
    <>
      <FilterChips filter={filter} onChange={onFilterChange} />
      <TimelineList ref={listRef} filter={filter} emptyState={emptyState} />
    </>
  );
};
