import type React from 'react';
import { useState } from 'react';

import { ExportStatus } from '@/components/backup/ExportStatus';
import { AppText, Banner, Button, Card, RowContent, Screen } from '@/components/common';
import { countStoredRecords } from '@/domain/backup/backup';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useExport } from '@/hooks/useExport';
import { useServices } from '@/hooks/useServices';
import type { PersistedState } from '@/store/persistedState';
import { shareReadableState, unlockReadableState } from '@/store/recovery';
import { COLORS } from '@/theme';
import { formatCount } from '@/utils/text';

import RecoveryRestoreScreen from './RecoveryRestoreScreen';

interface RecoveryScreenProps {
  onRetry: () => void;
  /** Resolves to whether `state` is durable. */
  onRestore: (state: PersistedState) => Promise<boolean>;
}

type Notice = React.ComponentProps<typeof Banner>;

const LOCKED_NOTICE: Notice = { variant: 'error', title: 'Unlock your phone to continue' };
const UNREADABLE_NOTICE: Notice = {
  variant: 'error',
  title: 'Nothing could be read',
  message: 'Restart your phone, check that it has free space, then try again.',
};

/** Shown when the stored data cannot be read. No store and no navigator exist here. */
const RecoveryScreen: React.FC<RecoveryScreenProps> = ({ onRetry, onRestore }) => {
  const services = useServices();
  const [notice, setNotice] = useState<Notice | null>(null);
  const [readableState, setReadableState] = useState<PersistedState | null>(null);
  const [runExport, exportState] = useExport();

  async function readState(): Promise<PersistedState | null> {
    try {
      const state = await unlockReadableState(services);
      setNotice(state ? null : LOCKED_NOTICE);
      return state;
    } catch {
      setNotice(UNREADABLE_NOTICE);
      return null;
    }
  }

  const [handleExport, isExporting] = useAsyncAction(async () => {
    const state = await readState();
    if (!state) return;
    setNotice({ title: `${formatCount(countStoredRecords(state), 'record')} could be read` });
    await runExport(onProgress => shareReadableState(services, state, onProgress));
  });
  const [handleOpenRestore, isOpeningRestore] = useAsyncAction(async () =>
    setReadableState(await readState())
  );
  const isBusy = isExporting || isOpeningRestore;

  if (readableState) {
    return (
      <RecoveryRestoreScreen
        readableState={readableState}
        onRestore={onRestore}
        onClose={() => setReadableState(null)}
      />
    );
  }
  return (
    <Screen variant="root" title="Perennial">
      <Card>
        <RowContent
          icon="warning-outline"
          iconColor={COLORS.amber}
          title="Your records could not be opened"
          subtitle="Nothing has been changed. Uninstalling the app would delete them."
        />
        <Button label="Try again" isDisabled={isBusy} onPress={onRetry} />
      </Card>
      <Card title="If it keeps happening">
        <AppText variant="caption">
          First keep a copy of the records that can still be read.
        </AppText>
        <Button
          variant="secondary"
          label="Export what is readable"
          isBusy={isExporting}
          isDisabled={isBusy}
          onPress={handleExport}
        />
        <AppText variant="caption">
          Then restore your latest backup, and choose Merge to keep those records too. Without a
          backup, restore the copy that you have just exported.
        </AppText>
        <Button
          variant="secondary"
          label="Restore a backup"
          isBusy={isOpeningRestore}
          isDisabled={isBusy}
          onPress={handleOpenRestore}
        />
      </Card>
      <ExportStatus state={exportState} />
      {notice && <Banner {...notice} />}
    </Screen>
  );
};

export default RecoveryScreen;
