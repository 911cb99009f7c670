import type React from 'react';
import { useState } from 'react';

import { Banner, Button, EmptyState } from '@/components/common';
import { describeBackupError } from '@/domain/backup/backupErrorText';
import { planRestore, type RestorePlan } from '@/domain/backup/restorePlan';
import type { RecordCollections } from '@/domain/records/records';
import { toLocalDate } from '@/domain/time/localDate';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useServices } from '@/hooks/useServices';
import { readBackupFile } from '@/store/backupFiles';

import { BackupContentsCard } from './BackupContentsCard';
import { ProgressCard } from './ProgressCard';
import { RestoreOptions, type RestoreActions } from './RestoreOptions';

interface RestoreFlowProps extends RestoreActions {
  getLocalRecords: () => RecordCollections;
}

type Step =
  | { name: 'start' }
  | { name: 'progress'; label: string; fraction: number }
  | { name: 'error'; message: string }
  | { name: 'preview'; plan: RestorePlan };

/** Picks, validates and previews a backup. It needs no store, so the recovery screen uses it too. */
export const RestoreFlow: React.FC<RestoreFlowProps> = ({ getLocalRecords, ...actions }) => {
  const { clock, files } = useServices();
  const formatter = useDateFormatter();
  const [step, setStep] = useState<Step>({ name: 'start' });

  function startProgress(label: string) {
    const reportProgress = (fraction: number) => setStep({ name: 'progress', label, fraction });
    reportProgress(0);
    return reportProgress;
  }

  const [handleChooseFile] = useAsyncAction(async () => {
    try {
      const file = await files.pickFile();
      if (!file) return;
      const backup = await readBackupFile(file, startProgress('Checking the backup'));
      const today = toLocalDate(clock.getNow());
      const plan = await planRestore(
        getLocalRecords(),
        backup,
        today,
        startProgress('Comparing it with this phone')
      );
      setStep({ name: 'preview', plan });
    } catch (error) {
      setStep({ name: 'error', message: describeBackupError(error, formatter) });
    }
  });

  switch (step.name) {
    case 'start':
      return (
        <EmptyState
          icon="folder-open-outline"
          title="Find your backup file"
          hint="Its name starts with “perennial-backup”. You will see what it holds before anything changes."
          action={{ label: 'Choose a file', onPress: handleChooseFile }}
        />
      );
    case 'progress':
      return <ProgressCard label={step.label} fraction={step.fraction} />;
    case 'error':
      return (
        <>
          <Banner variant="error" title="Nothing was restored or changed" message={step.message} />
          <Button label="Choose another file" onPress={handleChooseFile} />
        </>
      );
    case 'preview':
      return (
        <>
          <BackupContentsCard plan={step.plan} />
          <RestoreOptions plan={step.plan} onChooseFile={handleChooseFile} {...actions} />
        </>
      );
  }
};
