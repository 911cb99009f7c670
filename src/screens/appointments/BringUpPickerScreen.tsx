import type React from 'react';
import { useCallback, useState } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';

import {
  AppText,
  Button,
  EmptyState,
  Screen,
  SearchBar,
  SectionHeader,
  useContentInsets,
} from '@/components/common';
import { TimelineEntryRow } from '@/components/timeline/TimelineEntryRow';
import type { TimelineEntry } from '@/domain/timeline/timelineEntry';
import { useAppDispatch, useAppSelector } from '@/hooks/storeHooks';
import { useAppointment } from '@/hooks/useAppointment';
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
  const contentInsets = useContentInsets();
  const eventIds = useAppointment(appointmentId)?.eventIds ?? [];
  const [query, setQuery] = useState('');
  const flaggedEntries = useAppSelector(state => selectFlaggedEntries(state, query));
  const { entries, isSearching, loadMore } = useTimelineEntries({ query });

  const isSelectable = ({ event }: TimelineEntry) => event.refId !== appointmentId;
  const otherEntries = entries.filter(({ event }) => !event.flagged);
  const sections = [
    { key: 'Flagged', data: flaggedEntries.filter(isSelectable) },
    { key: 'Timeline', data: otherEntries.filter(isSelectable) },
  ].filter(section => section.data.length > 0);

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
      <SectionList
        sections={sections}
        keyExtractor={({ event }) => event.id}
        stickySectionHeadersEnabled={false}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={contentInsets}
        onEndReached={loadMore}
        ListEmptyComponent={
          isSearching ? null : (
            <EmptyState icon="search" {...(query === '' ? NO_ENTRIES_TEXT : NO_MATCHES_TEXT)} />
          )
        }
        ListFooterComponent={
          isSearching ? (
            <AppText variant="caption" align="center">
              Searching…
            </AppText>
          ) : null
        }
        renderSectionHeader={({ section }) => (
          <View style={styles.cell}>
            <SectionHeader title={section.key} />
          </View>
        )}
        renderItem={({ item }) => (
          <View style={styles.cell}>
            <TimelineEntryRow
              entry={item}
              isSelected={eventIds.includes(item.event.id)}
              onPress={handleToggle}
            />
          </View>
        )}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  search: { paddingHorizontal: GUTTER, paddingBottom: SPACING.md },
  cell: { paddingBottom: SPACING.md },
});

export default BringUpPickerScreen;
