import type React from 'react';
import { useCallback, useMemo } from 'react';
import { ActivityIndicator, FlatList, StyleSheet, View, type FlatListProps } from 'react-native';

import { AppText, useContentInsets } from '@/components/common';
import type { TimelineFilter } from '@/domain/timeline/timelineFilter';
import type { TimelineCursor } from '@/domain/timeline/timelinePage';
import { buildTimelineRows, type TimelineRow } from '@/domain/timeline/timelineRows';
import { useAppSelector } from '@/hooks/storeHooks';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useTimelineEntries } from '@/hooks/useTimelineEntries';
import { selectLifeStages } from '@/store/selectors/lifeStageSelectors';
import { COLORS, SPACING } from '@/theme';

import { TimelineEntryRow } from './TimelineEntryRow';
import { TimelineHeading } from './TimelineHeading';

interface TimelineListProps extends Pick<
  FlatListProps<TimelineRow>,
  'ListHeaderComponent' | 'maintainVisibleContentPosition'
> {
  filter: TimelineFilter;
  cursor?: TimelineCursor;
  highlightedEventId?: string;
  emptyState?: React.ReactElement;
  ref?: React.Ref<FlatList<TimelineRow>>;
}

/** The mounted area, in screen heights. */
const WINDOW_SIZE = 7;

const SearchProgress: React.FC = () => (
  <View style={styles.progress}>
    <ActivityIndicator color={COLORS.accent} />
    <AppText variant="caption">Looking through earlier years…</AppText>
  </View>
);

export const TimelineList: React.FC<TimelineListProps> = ({
  filter,
  cursor,
  highlightedEventId,
  emptyState,
  ...listProps
}) => {
  const navigation = useAppNavigation();
  const contentInsets = useContentInsets();
  const stages = useAppSelector(selectLifeStages);
  const { entries, isSearching, loadMore } = useTimelineEntries(filter, cursor);
  const rows = useMemo(() => buildTimelineRows(entries, stages), [entries, stages]);

  const handleEntryPress = useCallback(
    (eventId: string) => navigation.navigate('EventDetail', { eventId }),
    [navigation]
  );

  const renderRow = (row: TimelineRow) =>
    row.type === 'entry' ? (
      <TimelineEntryRow
        variant="grouped"
        entry={row.entry}
        lifeStageName={row.lifeStageName}
        isHighlighted={row.entry.event.id === highlightedEventId}
        onPress={handleEntryPress}
      />
    ) : (
      <TimelineHeading heading={row} />
    );

  return (
    <FlatList
      {...listProps}
      aria-label="Timeline entries"
      data={rows}
      renderItem={({ item }) => renderRow(item)}
      windowSize={WINDOW_SIZE}
      onEndReached={loadMore}
      onEndReachedThreshold={2}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={contentInsets}
      ListEmptyComponent={isSearching ? null : emptyState}
      ListFooterComponent={isSearching ? SearchProgress : null}
    />
  );
};

const styles = StyleSheet.create({
  progress: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.lg,
  },
});
