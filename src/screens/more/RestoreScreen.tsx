import type React from 'react';
import { useStore } from 'react-redux';

import { RestoreFlow } from '@/components/backup/RestoreFlow';
import { Screen } from '@/components/common';
import type { RestoreMode, RestorePlan } from '@/domain/backup/restorePlan';
import { useAppDispatch } from '@/hooks/storeHooks';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { RootState } from '@/store/rootReducer';
import { toastShown } from '@/store/slices/sessionSlice';
import { exportBackup } from '@/store/thunks/exportThunks';
import { restoreBackup } from '@/store/thunks/restoreThunks';

const RestoreScreen: React.FC = () => {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const store = useStore<RootState>();

  const handleRestore = async (plan: RestorePlan, mode: RestoreMode) => {
    const isRestored = await dispatch(restoreBackup(plan, mode));
    // The user can leave this screen during a long write.
    const isFocused = navigation.isFocused();
    if (isRestored && isFocused) navigation.goBack();
    if (!isRestored && !isFocused)
      dispatch(toastShown({ message: 'The backup could not be restored' }));
    return isRestored;
  };

  return (
    <Screen title="Restore a backup">
      <RestoreFlow
        getLocalRecords={() => store.getState()}
        onExport={onProgress => dispatch(exportBackup(onProgress))}
        onRestore={handleRestore}
      />
    </Screen>
  );
};

export default RestoreScreen;
