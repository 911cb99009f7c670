import type React from 'react';

import { BringUpButton } from '@/components/appointments/BringUpButton';
import { Button, IconButton, Screen } from '@/components/common';
import { EntrySummaryCard } from '@/components/timeline/EntrySummaryCard';
import { getEventAppearance } from '@/components/timeline/eventAppearance';
import { FlagSwitch } from '@/components/timeline/FlagSwitch';
import { MedicationUsageCard } from '@/components/timeline/MedicationUsageCard';
import type { TimelineEvent } from '@/domain/timeline/timelineEvent';
import { useAppDispatch, useAppSelector } from '@/hooks/storeHooks';
import { useCloseWhenMissing } from '@/hooks/useCloseWhenMissing';
import { useEntryActions } from '@/hooks/useEntryActions';
import type { AppScreenProps } from '@/navigation/types';
import { selectEventById } from '@/store/selectors/timelineSelectors';
import { setEventFlag } from '@/store/thunks/timelineThunks';

interface EventDetailProps {
  event: TimelineEvent;
}

const EventDetail: React.FC<EventDetailProps> = ({ event }) => {
  const dispatch = useAppDispatch();
  const { editEntry, deleteEntry } = useEntryActions(event);

  return (
    <Screen
      title={getEventAppearance(event).label}
      actions={<IconButton icon="create-outline" label="Edit" onPress={editEntry} />}
    >
      <EntrySummaryCard event={event} />
      <FlagSwitch
        value={event.flagged}
        onChange={isFlagged => void dispatch(setEventFlag(event, isFlagged))}
      />
      <BringUpButton eventId={event.id} />
      <MedicationUsageCard date={event} />
      <Button variant="destructive" label="Delete" onPress={deleteEntry} />
    </Screen>
  );
};

const EventDetailScreen: React.FC<AppScreenProps<'EventDetail'>> = ({ route }) => {
  const event = useAppSelector(state => selectEventById(state, route.params.eventId));
  useCloseWhenMissing(!event);
  return event ? <EventDetail event={event} /> : null;
};

export default EventDetailScreen;
