import DailyCheckInScreen from '@/screens/today/DailyCheckInScreen';
import ProductCheckInScreen from '@/screens/today/ProductCheckInScreen';

import { Stack } from '../Stack';

export const checkInRoutes = (
  <Stack.Group>
    <Stack.Screen name="DailyCheckIn" component={DailyCheckInScreen} />
    <Stack.Screen name="ProductCheckIn" component={ProductCheckInScreen} />
  </Stack.Group>
);
