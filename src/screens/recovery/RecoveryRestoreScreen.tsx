import type React from 'react';

import { RestoreFlow } from '@/components/backup/RestoreFlow';
import { Banner, IconButton, Screen } from '@/components/common';
import type { Exporter } from '@/hooks/useExport';
import { useServices } from '@/hooks/useServices';
import type { PersistedState } from '@/store/persistedState';
import { buildRecoveredState, shareReadableState, unlockReadableState } from '@/store/recovery';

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
  const services = useServices();

  // No app lock covers this screen while it stays open, so each export asks for the device lock.
  const handleExport: Exporter = async onProgress => {
    const state = await unlockReadableState(services);
    if (!state) throw new Error('authenticateOwner resolved to false');
    await shareReadableState(services, state, onProgress);
  };

  return (
    <Screen
      variant="root"
      title="Restore"
      actions={<IconButton icon="close" label="Close" onPress={onClose} />}
    >
      <Banner variant="warning" title="Restoring removes the data that cannot be read" />
      <RestoreFlow
        getLocalRecords={() => readableState}
        onExport={handleExport}
        onRestore={(plan, mode) =>
          onRestore(buildRecoveredState(readableState, plan, mode, services.clock.getNow()))
        }
      />
    </Screen>
  );
};

export default RecoveryRestoreScreen;
