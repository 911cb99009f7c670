export interface BackupParamList {
  Backup: undefined;
  DeleteAllData: undefined;
}

export const backupRoutes = null;
