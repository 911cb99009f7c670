import FileImportScreen from '@/screens/more/FileImportScreen';

import { Stack } from '../Stack';

export interface ImportParamList {
  HealthImport: undefined;
  FileImport: undefined;
}

export const importRoutes = (
  <Stack.Group>
    <Stack.Screen name="FileImport" component={FileImportScreen} />
  </Stack.Group>
);
