import TrendsScreen from '@/screens/more/TrendsScreen';
import BleedingHistoryScreen from '@/screens/timeline/BleedingHistoryScreen';
import CalendarDayScreen from '@/screens/timeline/CalendarDayScreen';
import MeasurementEditScreen from '@/screens/timeline/MeasurementEditScreen';
import MeasurementHistoryScreen from '@/screens/timeline/MeasurementHistoryScreen';
import MeasurementsScreen from '@/screens/timeline/MeasurementsScreen';

import { Stack } from '../Stack';

export const historyRoutes = (
  <Stack.Group>
    <Stack.Screen name="CalendarDay" component={CalendarDayScreen} />
    <Stack.Screen name="BleedingHistory" component={BleedingHistoryScreen} />
    <Stack.Screen name="Measurements" component={MeasurementsScreen} />
    <Stack.Screen name="MeasurementHistory" component={MeasurementHistoryScreen} />
    <Stack.Screen name="MeasurementEdit" component={MeasurementEditScreen} />
    <Stack.Screen name="Trends" component={TrendsScreen} />
  </Stack.Group>
);
