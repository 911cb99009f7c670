import type React from 'react';

import { ExportStatus } from '@/components/backup/ExportStatus';
import { AppText, Button, Card, ListRow, RowContent, Screen } from '@/components/common';
import { useAppDispatch, useAppSelector } from '@/hooks/storeHooks';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useExport } from '@/hooks/useExport';
import { useLastExportText } from '@/hooks/useLastExportText';
import { selectRecordCount } from '@/store/selectors/backupSelectors';
import { exportBackup } from '@/store/thunks/exportThunks';
import { formatCount } from '@/utils/text';

const BackupScreen: React.FC = () => {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const recordCount = useAppSelector(selectRecordCount);
  const lastExportText = useLastExportText();
  const [runExport, exportState] = useExport();
  const [handleExport, isExporting] = useAsyncAction(() =>
    runExport(onProgress => dispatch(exportBackup(onProgress)))
  );

  return (
    <Screen title="Backup and restore">
      <Card>
        <RowContent
          icon="save-outline"
          title={lastExportText}
          subtitle={`${formatCount(recordCount, 'record')} on this phone`}
        />
        <AppText>
          A backup is one file with all your records. Keep it somewhere other than this phone.
        </AppText>
        <AppText variant="caption">
          The file has no password, so anyone who has it can read it.
        </AppText>
        <Button
          icon="share-outline"
          label="Export backup"
          isBusy={isExporting}
          onPress={handleExport}
        />
      </Card>
      <ExportStatus state={exportState} />
      <ListRow
        icon="folder-open-outline"
        title="Restore a backup"
        subtitle="Preview it, then merge or replace"
        onPress={() => navigation.navigate('Restore')}
      />
      <ListRow
        icon="grid-outline"
        title="Export as CSV"
        subtitle="Tables for a spreadsheet"
        onPress={() => navigation.navigate('CsvExport')}
      />
    </Screen>
  );
};

export default BackupScreen;
