import type React from 'react';

import { RestoreFlow } from '@/components/backup/RestoreFlow';
import { IconButton, Screen } from '@/components/common';
import { useServices } from '@/hooks/useServices';
import { shareBackupFile } from '@/store/backupFiles';
import type { PersistedState } from '@/store/persistedState';
import { buildRecoveredState } from '@/store/recovery';

interface RecoveryRestoreScreenProps {
  readableState: PersistedState;
  onRestore: (state: PersistedState) => Promise<boolean>;
  onClose: () => void;
}

const RecoveryRestoreScreen: React.FC<RecoveryRestoreScreenProps> = ({
  readableState,
  onRestore,
  onClose,
}) => {
  const { clock, files } = useServices();
  return (
    <Screen
      variant="root"
      title="Restore"
      subtitle="Unreadable data is then removed"
      actions={<IconButton icon="close" label="Close" onPress={onClose} />}
    >
      <RestoreFlow
        getLocalRecords={() => readableState}
        onExport={onProgress => shareBackupFile(files, readableState, clock.getNow(), onProgress)}
        onRestore={(plan, mode) =>
          onRestore(buildRecoveredState(readableState, plan, mode, clock.getNow()))
        }
      />
    </Screen>
  );
};

export default RecoveryRestoreScreen;
