import type React from 'react';

import { BringUpButton } from '@/components/appointments/BringUpButton';
import { Screen } from '@/components/common';
import { DeleteEntryButton } from '@/components/timeline/DeleteEntryButton';
import { EditEntryButton } from '@/components/timeline/EditEntryButton';
import { EntrySummaryCard } from '@/components/timeline/EntrySummaryCard';
import { getEventAppearance } from '@/components/timeline/eventAppearance';
import { FlagSwitch } from '@/components/timeline/FlagSwitch';
import { MedicationUsageCard } from '@/components/timeline/MedicationUsageCard';
import { useAppDispatch, useAppSelector } from '@/hooks/storeHooks';
import { useCloseWhenMissing } from '@/hooks/useCloseWhenMissing';
import type { AppScreenProps } from '@/navigation/types';
import { selectEventById } from '@/store/selectors/timelineSelectors';
import { setEventFlag } from '@/store/thunks/timelineThunks';

const EventDetailScreen: React.FC<AppScreenProps<'EventDetail'>> = ({ route }) => {
  const dispatch = useAppDispatch();
  const event = useAppSelector(state => selectEventById(state, route.params.eventId));
  useCloseWhenMissing(!event);
  if (!event) return null;

  return (
    <Screen title={getEventAppearance(event).label} actions={<EditEntryButton event={event} />}>
      <EntrySummaryCard event={event} />
      <FlagSwitch
        value={event.flagged}
        onChange={isFlagged => void dispatch(setEventFlag(event, isFlagged))}
      />
      <BringUpButton eventId={event.id} />
      <MedicationUsageCard date={event} />
      <DeleteEntryButton event={event} />
    </Screen>
  );
};

export default EventDetailScreen;
