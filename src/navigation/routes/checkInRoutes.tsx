import type { LocalDate } from '@/domain/time/localDate';
import DailyCheckInScreen from '@/screens/today/DailyCheckInScreen';
import ProductCheckInScreen from '@/screens/today/ProductCheckInScreen';

import { Stack } from '../Stack';

export interface CheckInParamList {
  DailyCheckIn: { date: LocalDate };
  ProductCheckIn: { checkInId?: string; medicationId?: string } | undefined;
}

export const checkInRoutes = (
  <Stack.Group>
    <Stack.Screen name="DailyCheckIn" component={DailyCheckInScreen} />
    <Stack.Screen name="ProductCheckIn" component={ProductCheckInScreen} />
  </Stack.Group>
);
