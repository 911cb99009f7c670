import type React from 'react';

import { ExportStatus } from '@/components/backup/ExportStatus';
import { AppText, Icon, ListRow, Screen, type IconName } from '@/components/common';
import type { CsvTableName } from '@/domain/csv/csvTables';
import { useAppDispatch } from '@/hooks/storeHooks';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useExport } from '@/hooks/useExport';
import { exportCsvTable } from '@/store/thunks/exportThunks';
import { COLORS } from '@/theme';

const TABLE_ROWS: { tableName: CsvTableName; title: string; icon: IconName; iconColor?: string }[] =
  [
    {
      tableName: 'check-ins',
      title: 'Check-ins',
      icon: 'clipboard-outline',
      iconColor: COLORS.accent,
    },
    { tableName: 'doses', title: 'Doses', icon: 'checkmark-circle-outline' },
    { tableName: 'medications', title: 'Medications', icon: 'medkit-outline' },
    { tableName: 'notes', title: 'Timeline notes', icon: 'create-outline', iconColor: COLORS.rose },
    {
      tableName: 'health-readings',
      title: 'Health readings',
      icon: 'pulse-outline',
      iconColor: COLORS.sky,
    },
  ];

const CsvExportScreen: React.FC = () => {
  const dispatch = useAppDispatch();
  const formatter = useDateFormatter();
  const [runExport, exportState] = useExport();
  const [handleExport, isExporting] = useAsyncAction((tableName: CsvTableName) =>
    runExport(onProgress => dispatch(exportCsvTable(tableName, formatter, onProgress)))
  );

  return (
    <Screen title="Export as CSV">
      <AppText tone="secondary">
        Each table opens in a spreadsheet. Perennial cannot restore these files, so keep a backup
        too.
      </AppText>
      <ExportStatus state={exportState} />
      {TABLE_ROWS.map(({ tableName, ...rowProps }) => (
        <ListRow
          key={tableName}
          {...rowProps}
          trailing={<Icon name="share-outline" size={18} />}
          isDisabled={isExporting}
          onPress={() => handleExport(tableName)}
        />
      ))}
    </Screen>
  );
};

export default CsvExportScreen;
