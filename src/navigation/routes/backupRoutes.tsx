import BackupScreen from '@/screens/more/BackupScreen';
import CsvExportScreen from '@/screens/more/CsvExportScreen';
import DeleteAllDataScreen from '@/screens/more/DeleteAllDataScreen';
import RestoreScreen from '@/screens/more/RestoreScreen';

import { Stack } from '../Stack';

export const backupRoutes = (
  <Stack.Group>
    <Stack.Screen name="Backup" component={BackupScreen} />
    <Stack.Screen name="CsvExport" component={CsvExportScreen} />
    <Stack.Screen name="DeleteAllData" component={DeleteAllDataScreen} />
    <Stack.Screen name="Restore" component={RestoreScreen} />
  </Stack.Group>
);
