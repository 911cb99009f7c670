import DoseAddScreen from '@/screens/medications/DoseAddScreen';
import DoseEditScreen from '@/screens/medications/DoseEditScreen';
import DoseHistoryScreen from '@/screens/medications/DoseHistoryScreen';
import MedicationCheckInsScreen from '@/screens/medications/MedicationCheckInsScreen';
import MedicationDetailScreen from '@/screens/medications/MedicationDetailScreen';
import MedicationEditScreen from '@/screens/medications/MedicationEditScreen';
import MedicationStopScreen from '@/screens/medications/MedicationStopScreen';
import RegimenEditScreen from '@/screens/medications/RegimenEditScreen';
import SupplyEditScreen from '@/screens/medications/SupplyEditScreen';

import { Stack } from '../Stack';

export const medicationRoutes = (
  <Stack.Group>
    <Stack.Screen name="MedicationDetail" component={MedicationDetailScreen} />
    <Stack.Screen name="MedicationEdit" component={MedicationEditScreen} />
    <Stack.Screen name="MedicationStop" component={MedicationStopScreen} />
    <Stack.Screen name="MedicationCheckIns" component={MedicationCheckInsScreen} />
    <Stack.Screen name="RegimenEdit" component={RegimenEditScreen} />
    <Stack.Screen name="SupplyEdit" component={SupplyEditScreen} />
    <Stack.Screen name="DoseHistory" component={DoseHistoryScreen} />
    <Stack.Screen name="DoseAdd" component={DoseAddScreen} />
    <Stack.Screen name="DoseEdit" component={DoseEditScreen} />
  </Stack.Group>
);
