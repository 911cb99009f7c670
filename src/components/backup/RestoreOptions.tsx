import type React from 'react';
import { useState } from 'react';

import { Banner, Button } from '@/components/common';
import { hasRecords } from '@/domain/backup/backup';
import type { RestoreMode, RestorePlan } from '@/domain/backup/restorePlan';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useDialog } from '@/hooks/useDialog';
import { useExport, type Exporter } from '@/hooks/useExport';
import { joinParts } from '@/utils/text';

import { ExportStatus } from './ExportStatus';
import { RestoreOptionCard } from './RestoreOptionCard';

export interface RestoreActions {
  /** Exports the records that Replace would remove. */
  onExport: Exporter;
  /** Resolves to whether the restored records are durable. */
  onRestore: (plan: RestorePlan, mode: RestoreMode) => Promise<boolean>;
}

interface RestoreOptionsProps extends RestoreActions {
  plan: RestorePlan;
  onChooseFile: () => void;
}

const OPTIONS: Record<RestoreMode, { title: string; description: string; label: string }> = {
  merge: {
    title: 'Merge with this phone',
    description:
      'Keeps your records and settings. Where both have a record, the later edit is kept.',
    label: 'Merge',
  },
  replace: {
    title: 'Use only the backup',
    description: 'Your records and settings become those in the backup.',
    label: 'Replace all',
  },
};

const EXPORT_FIRST_LABEL = 'Export first';

export const RestoreOptions: React.FC<RestoreOptionsProps> = ({
  plan,
  onChooseFile,
  onExport,
  onRestore,
}) => {
  const showDialog = useDialog();
  const [runExport, exportState] = useExport();
  const [attempt, setAttempt] = useState<{ mode: RestoreMode; hasFailed: boolean } | null>(null);
  const hasLocalRecords = hasRecords(plan.localCollections);
  // Index 0 is the primary action. Without local records, `replace` is lossless and restores settings.
  const modes: RestoreMode[] = hasLocalRecords ? ['merge', 'replace'] : ['replace', 'merge'];

  /** Repeats after an export, because the share sheet does not report whether the file was saved. */
  async function confirmReplace(): Promise<boolean> {
    const answer = await showDialog({
      title: 'Replace everything on this phone?',
      message: 'Anything that is not in the backup will be removed. This cannot be undone.',
      cancelLabel: 'Cancel',
      actions: [
        { label: EXPORT_FIRST_LABEL },
        { label: OPTIONS.replace.label, isDestructive: true },
      ],
    });
    if (answer !== EXPORT_FIRST_LABEL) return answer !== null;
    return (await runExport(onExport)) && confirmReplace();
  }

  const [handleRestore, isRestoring] = useAsyncAction(async (mode: RestoreMode) => {
    setAttempt({ mode, hasFailed: false });
    if (mode === 'replace' && hasLocalRecords && !(await confirmReplace())) return;
    setAttempt({ mode, hasFailed: !(await onRestore(plan, mode)) });
  });

  return (
    <>
      {modes.map((mode, index) => (
        <RestoreOptionCard
          key={mode}
          title={OPTIONS[mode].title}
          description={joinParts(
            [
              mode === 'replace' && !hasLocalRecords && 'Choose this on a new phone.',
              OPTIONS[mode].description,
            ],
            ' '
          )}
          outcome={plan[mode]}
        >
          {mode === 'replace' && <ExportStatus state={exportState} />}
          {attempt?.mode === mode && attempt.hasFailed && (
            <Banner
              variant="error"
              title="The backup could not be restored"
              message="Your records are as they were. Check that your phone has free space, then try again."
            />
          )}
          <Button
            variant={index === 0 ? 'primary' : 'secondary'}
            label={OPTIONS[mode].label}
            isBusy={isRestoring && attempt?.mode === mode}
            isDisabled={isRestoring}
            onPress={() => handleRestore(mode)}
          />
        </RestoreOptionCard>
      ))}
      <Button
        variant="text"
        label="Choose another file"
        isDisabled={isRestoring}
        onPress={onChooseFile}
      />
    </>
  );
};
