import AppointmentDetailScreen from '@/screens/appointments/AppointmentDetailScreen';
import AppointmentEditScreen from '@/screens/appointments/AppointmentEditScreen';
import AppointmentOutcomeScreen from '@/screens/appointments/AppointmentOutcomeScreen';
import AppointmentQuestionsScreen from '@/screens/appointments/AppointmentQuestionsScreen';
import BringUpPickerScreen from '@/screens/appointments/BringUpPickerScreen';
import ShareReportScreen from '@/screens/appointments/ShareReportScreen';
import SummaryScreen from '@/screens/appointments/SummaryScreen';

import { Stack } from '../Stack';

export const appointmentRoutes = (
  <Stack.Group>
    <Stack.Screen name="AppointmentDetail" component={AppointmentDetailScreen} />
    <Stack.Screen name="AppointmentEdit" component={AppointmentEditScreen} />
    <Stack.Screen name="AppointmentQuestions" component={AppointmentQuestionsScreen} />
    <Stack.Screen name="AppointmentOutcome" component={AppointmentOutcomeScreen} />
    <Stack.Screen name="BringUpPicker" component={BringUpPickerScreen} />
    <Stack.Screen name="Summary" component={SummaryScreen} />
    <Stack.Screen name="ShareReport" component={ShareReportScreen} />
  </Stack.Group>
);
