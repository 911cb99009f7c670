import FileImportScreen from '@/screens/more/FileImportScreen';
import HealthImportScreen from '@/screens/more/HealthImportScreen';

import { Stack } from '../Stack';

export const importRoutes = (
  <Stack.Group>
    <Stack.Screen name="HealthImport" component={HealthImportScreen} />
    <Stack.Screen name="FileImport" component={FileImportScreen} />
  </Stack.Group>
);
