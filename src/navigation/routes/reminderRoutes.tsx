import ReminderSettingsScreen from '@/screens/more/ReminderSettingsScreen';

import { Stack } from '../Stack';

export const reminderRoutes = (
  <Stack.Group>
    <Stack.Screen name="ReminderSettings" component={ReminderSettingsScreen} />
  </Stack.Group>
);
