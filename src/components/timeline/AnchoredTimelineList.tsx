import type React from 'react';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Chip, EmptyState } from '@/components/common';
import { EMPTY_FILTER } from '@/domain/timeline/timelineFilter';
import { findNewerCursor, type TimelineCursor } from '@/domain/timeline/timelinePage';
import { useAppSelector } from '@/hooks/storeHooks';
import { selectEvents } from '@/store/selectors/recordSelectors';
import { GUTTER, SPACING } from '@/theme';

import { TimelineList } from './TimelineList';

interface AnchoredTimelineListProps {
  anchor: TimelineCursor;
  onExit: () => void;
}

const NEWER_PAGE_SIZE = 20;
/** Row 0 is a heading, which moves up when newer entries of its month are prepended. */
const SCROLL_ANCHORING = { minIndexForVisible: 1 };

/** Starts the list at `anchor`, so that opening an old entry reads none of the years after it. */
export const AnchoredTimelineList: React.FC<AnchoredTimelineListProps> = ({ anchor, onExit }) => {
  const events = useAppSelector(selectEvents);
  const [cursor, setCursor] = useState(anchor);
  const newerCursor = findNewerCursor(events, cursor, NEWER_PAGE_SIZE);

  return (
    <>
      <View style={styles.toolbar}>
        <Chip role="button" icon="arrow-up" label="Back to latest" onPress={onExit} />
      </View>
      <TimelineList
        filter={EMPTY_FILTER}
        cursor={cursor}
        highlightedEventId={anchor.id}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        emptyState={
          <EmptyState
            icon="git-commit-outline"
            title="No earlier entries"
            hint="Go back to the latest to see the rest of your timeline."
          />
        }
        ListHeaderComponent={
          newerCursor && (
            <Button
              variant="text"
              icon="chevron-up"
              label="Show newer entries"
              onPress={() => setCursor(newerCursor)}
            />
          )
        }
      />
    </>
  );
};

const styles = StyleSheet.create({
  toolbar: { alignItems: 'flex-start', paddingHorizontal: GUTTER, paddingBottom: SPACING.xs },
});
