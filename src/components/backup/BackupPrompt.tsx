import type React from 'react';

import { Banner, Button } from '@/components/common';
import { useAppDispatch, useAppSelector } from '@/hooks/storeHooks';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useLastExportText } from '@/hooks/useLastExportText';
import { selectHasRecords, selectIsExportPromptDue } from '@/store/selectors/backupSelectors';
import { dismissExportPrompt } from '@/store/thunks/exportThunks';

export const BackupPrompt: React.FC = () => {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const hasRecords = useAppSelector(selectHasRecords);
  const isPromptDue = useAppSelector(selectIsExportPromptDue);
  const lastExportText = useLastExportText();

  if (!hasRecords) {
    return (
      <Button
        variant="text"
        label="Restore a backup"
        onPress={() => navigation.navigate('Restore')}
      />
    );
  }
  if (!isPromptDue) return null;
  return (
    <Banner
      icon="save-outline"
      title="Your newest records are only on this phone"
      message={lastExportText}
      action={{ label: 'Back up now', onPress: () => navigation.navigate('Backup') }}
      onDismiss={() => void dispatch(dismissExportPrompt())}
    />
  );
};
