import type React from 'react';
import { useState } from 'react';

import { AppText, Button, Card, ListRow, RowContent, Screen, TextField } from '@/components/common';
import { useAppDispatch, useAppSelector } from '@/hooks/storeHooks';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useLastExportText } from '@/hooks/useLastExportText';
import { useServices } from '@/hooks/useServices';
import { selectRecordCount } from '@/store/selectors/backupSelectors';
import { deleteAllData } from '@/store/thunks/deleteAllThunks';
import { COLORS } from '@/theme';
import { formatCount } from '@/utils/text';

const CONFIRMATION_WORD = 'DELETE';

const FAILURE_DIALOGS = {
  unchanged: {
    title: 'Your data could not be deleted',
    message: 'Your records are still on this phone. Restart it and try again.',
  },
  incomplete: {
    title: 'Some data may remain',
    message:
      'Your records are deleted, but some files or reminders could not be cleared. Use Delete all data again.',
  },
};

const DeleteAllDataScreen: React.FC = () => {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { dialogs } = useServices();
  const recordCount = useAppSelector(selectRecordCount);
  const lastExportText = useLastExportText();
  const [confirmationText, setConfirmationText] = useState('');

  const [handleDelete, isDeleting] = useAsyncAction(async () => {
    const result = await dispatch(deleteAllData());
    // The deletion unmounts this screen, so a failure is reported in a dialog.
    if (result !== 'deleted') {
      await dialogs.showDialog({ ...FAILURE_DIALOGS[result], cancelLabel: 'Close', actions: [] });
    }
  });

  return (
    <Screen
      title="Delete all data"
      footer={
        <Button
          variant="destructive"
          icon="trash-outline"
          label="Delete everything"
          isBusy={isDeleting}
          isDisabled={confirmationText.trim() !== CONFIRMATION_WORD}
          onPress={handleDelete}
        />
      }
    >
      <Card>
        <RowContent
          icon="warning-outline"
          iconColor={COLORS.error}
          title="This cannot be undone"
          subtitle={`Removes ${formatCount(recordCount, 'record')}, your settings and all reminders from this phone.`}
        />
        <TextField
          label={`Type ${CONFIRMATION_WORD} to confirm`}
          value={confirmationText}
          onChange={setConfirmationText}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      </Card>
      <ListRow
        icon="save-outline"
        title="Export a backup first"
        subtitle={lastExportText}
        onPress={() => navigation.navigate('Backup')}
      />
      <AppText variant="caption">
        Files that you saved or sent elsewhere are not deleted, and a Pro subscription continues.
      </AppText>
    </Screen>
  );
};

export default DeleteAllDataScreen;
