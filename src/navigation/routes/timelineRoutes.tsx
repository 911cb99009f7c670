import EventDetailScreen from '@/screens/timeline/EventDetailScreen';
import LifeStageEditScreen from '@/screens/timeline/LifeStageEditScreen';
import NoteEditScreen from '@/screens/timeline/NoteEditScreen';

import { Stack } from '../Stack';

export const timelineRoutes = (
  <Stack.Group>
    <Stack.Screen name="EventDetail" component={EventDetailScreen} />
    <Stack.Screen name="NoteEdit" component={NoteEditScreen} />
    <Stack.Screen name="LifeStageEdit" component={LifeStageEditScreen} />
  </Stack.Group>
);
