import type { LocalDate } from '@/domain/time/localDate';
import EventDetailScreen from '@/screens/timeline/EventDetailScreen';
import LifeStageEditScreen from '@/screens/timeline/LifeStageEditScreen';
import NoteEditScreen from '@/screens/timeline/NoteEditScreen';

import { Stack } from '../Stack';

export interface TimelineParamList {
  EventDetail: { eventId: string };
  /** `eventId` edits that event; `date` is the initial date of a new note. */
  NoteEdit: { eventId?: string; date?: LocalDate } | undefined;
  LifeStageEdit: { eventId: string } | undefined;
}

export const timelineRoutes = (
  <Stack.Group>
    <Stack.Screen name="EventDetail" component={EventDetailScreen} />
    <Stack.Screen name="NoteEdit" component={NoteEditScreen} />
    <Stack.Screen name="LifeStageEdit" component={LifeStageEditScreen} />
  </Stack.Group>
);
