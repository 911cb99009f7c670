import type React from 'react';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { CalendarView } from '@/components/calendar/CalendarView';
import { IconButton, Screen, SearchBar, SegmentedControl } from '@/components/common';
import { AddEntryButton } from '@/components/timeline/AddEntryButton';
import { AnchoredTimelineList } from '@/components/timeline/AnchoredTimelineList';
import { FilteredTimelineList } from '@/components/timeline/FilteredTimelineList';
import { LifeView } from '@/components/timeline/LifeView';
import { EMPTY_FILTER } from '@/domain/timeline/timelineFilter';
import type { TimelineCursor } from '@/domain/timeline/timelinePage';
import { COMPACT_MAX_FONT_SCALE, GUTTER, SPACING } from '@/theme';

const VIEW_OPTIONS = [
  { value: 'list', label: 'List' },
  { value: 'calendar', label: 'Calendar' },
  { value: 'life', label: 'Life' },
] as const;

interface TimelineView {
  /** `search` is the list under a search bar. */
  name: 'list' | 'search' | 'calendar' | 'life';
  /** The point at which the list opens after a tap in the Life view. */
  anchor?: TimelineCursor;
}

const TimelineScreen: React.FC = () => {
  const [view, setView] = useState<TimelineView>({ name: 'list' });
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const isSearchOpen = view.name === 'search';

  const handleSearchToggle = () => {
    setFilter({ ...filter, query: '' });
    setView({ name: isSearchOpen ? 'list' : 'search' });
  };

  const handleAnchorSelect = (anchor: TimelineCursor) => {
    setFilter(EMPTY_FILTER);
    setView({ name: 'list', anchor });
  };

  const handleLifeStageAdd = () => {
    setFilter({ ...filter, query: '' });
    setView({ name: 'life' });
  };

  const renderView = () => {
    if (view.name === 'calendar') return <CalendarView />;
    if (view.name === 'life') return <LifeView onSelect={handleAnchorSelect} />;
    if (view.anchor)
      return <AnchoredTimelineList anchor={view.anchor} onExit={() => setView({ name: 'list' })} />;
    return <FilteredTimelineList filter={filter} onFilterChange={setFilter} />;
  };

  return (
    <Screen
      variant="root"
      layout="list"
      title="Timeline"
      actions={
        <>
          <IconButton
            icon={isSearchOpen ? 'close' : 'search'}
            label={isSearchOpen ? 'Close search' : 'Search'}
            onPress={handleSearchToggle}
          />
          <AddEntryButton onLifeStageAdd={handleLifeStageAdd} />
        </>
      }
    >
      <View style={styles.toolbar}>
        {isSearchOpen ? (
          <SearchBar
            autoFocus
            label="Search your timeline"
            value={filter.query}
            onChange={query => setFilter({ ...filter, query })}
          />
        ) : (
          <SegmentedControl
            label="Timeline view"
            options={VIEW_OPTIONS}
            value={view.name}
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            onChange={name => setView({ name })}
          />
        )}
      </View>
      {renderView()}
    </Screen>
  );
};

const styles = StyleSheet.create({
  toolbar: { paddingHorizontal: GUTTER, paddingBottom: SPACING.md },
});

export default TimelineScreen;
