import type React from 'react';
import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  AppText,
  Button,
  CardSectionList,
  EmptyState,
  Screen,
  SearchBar,
} from '@/components/common';
import { TimelineEntryRow } from '@/components/timeline/TimelineEntryRow';
import type { TimelineEntry } from '@/domain/timeline/timelineEntry';
import { useAppDispatch, useAppSelector } from '@/hooks/storeHooks';
import { useRouteAppointment } from '@/hooks/useRouteAppointment';
import { useTimelineEntries } from '@/hooks/useTimelineEntries';
import type { AppScreenProps } from '@/navigation/types';
import { selectFlaggedEntries } from '@/store/selectors/appointmentSelectors';
import { toggleAppointmentEvent } from '@/store/thunks/appointmentThunks';
import { GUTTER, SPACING } from '@/theme';

const NO_ENTRIES_TEXT = {
  title: 'No entries yet',
  hint: 'Your notes, check-ins and medication changes will be listed here.',
};
const NO_MATCHES_TEXT = { title: 'No entries match', hint: 'Try another word or a shorter one.' };

const BringUpPickerScreen: React.FC<AppScreenProps<'BringUpPicker'>> = ({ navigation, route }) => {
  const { appointmentId } = route.params;
  const dispatch = useAppDispatch();
  const eventIds = useRouteAppointment(appointmentId)?.eventIds ?? [];
  const [query, setQuery] = useState('');
  const flaggedEntries = useAppSelector(state => selectFlaggedEntries(state, query));
  const { entries, isSearching, loadMore } = useTimelineEntries({ query });

  const isSelectable = ({ event }: TimelineEntry) => event.refId !== appointmentId;
  const otherEntries = entries.filter(({ event }) => !event.flagged);
  const sections = [
    { key: 'Flagged', data: flaggedEntries.filter(isSelectable) },
    { key: 'Timeline', data: otherEntries.filter(isSelectable) },
  ];

  const handleToggle = useCallback(
    (eventId: string) => void dispatch(toggleAppointmentEvent(appointmentId, eventId)),
    [dispatch, appointmentId]
  );

  return (
    <Screen
      layout="list"
      title="Bring up"
      subtitle={`${eventIds.length} chosen`}
      footer={<Button label="Done" onPress={() => navigation.goBack()} />}
    >
      <View style={styles.search}>
        <SearchBar label="Search" value={query} onChange={setQuery} />
      </View>
      <CardSectionList
        sections={sections}
        keyExtractor={({ event }) => event.id}
        onEndReached={loadMore}
        emptyState={
          isSearching ? null : (
            <EmptyState icon="search" {...(query === '' ? NO_ENTRIES_TEXT : NO_MATCHES_TEXT)} />
          )
        }
        footer={
          isSearching ? (
            <AppText variant="caption" align="center">
              Searching…
            </AppText>
          ) : null
        }
        renderRow={entry => (
          <TimelineEntryRow
            entry={entry}
            isSelected={eventIds.includes(entry.event.id)}
            onPress={handleToggle}
          />
        )}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  search: { paddingHorizontal: GUTTER, paddingBottom: SPACING.xs },
});

export default BringUpPickerScreen;
