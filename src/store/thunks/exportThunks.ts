import { serializeCsvTable, type CsvTableName } from '@/domain/csv/csvTables';
import type { DateFormatter } from '@/domain/time/dateFormatter';
import { toLocalDate } from '@/domain/time/localDate';
import type { ProgressListener } from '@/utils/slicedTask';

import { buildBackupFile } from '../backupFiles';
import { backupExported, exportPromptDismissed } from '../slices/backupStatusSlice';
import type { AppThunk } from '../types';

import { commitState, type SaveThunk } from './saveThunks';

/** Rejects when the file cannot be written or shared. */
export function exportBackup(onProgress?: ProgressListener): AppThunk<Promise<void>> {
  return async (dispatch, getState, { clock, files }) => {
    const now = clock.getNow();
    await files.shareFile(await buildBackupFile(getState(), now, onProgress));
    dispatch(backupExported(now.toISOString()));
    await dispatch(commitState());
  };
}

/** A CSV file cannot be restored, so it does not update `lastExportAt`. */
export function exportCsvTable(
  tableName: CsvTableName,
  formatter: DateFormatter,
  onProgress?: ProgressListener
): AppThunk<Promise<void>> {
  return async (_dispatch, getState, { clock, files }) => {
    const today = toLocalDate(clock.getNow());
    await files.shareFile({
      name: `perennial-${tableName}-${today}.csv`,
      mimeType: 'text/csv',
      parts: await serializeCsvTable(tableName, getState(), { today, formatter, onProgress }),
    });
  };
}

export function dismissExportPrompt(): SaveThunk {
  return (dispatch, _getState, { clock }) => {
    dispatch(exportPromptDismissed(clock.getNow().toISOString()));
    return dispatch(commitState());
  };
}
