import type { LocalDate } from '@/domain/time/localDate';
import DailyCheckInScreen from '@/screens/today/DailyCheckInScreen';

import { Stack } from '../Stack';

export interface CheckInParamList {
  DailyCheckIn: { date: LocalDate };
  ProductCheckIn: { checkInId?: string; medicationId?: string } | undefined;
}

export const checkInRoutes = (
  <Stack.Group>
    <Stack.Screen name="DailyCheckIn" component={DailyCheckInScreen} />
  </Stack.Group>
);
