import { screen } from '@testing-library/react-native';

import type { FakeServices } from '@dev/services.fake';

import { enterText, openTab, pressButton } from './interactions';

export async function openBackupScreen(): Promise<void> {
  await openTab('More');
  await pressButton(/^Backup and restore/);
}

/** Starts on a screen that offers "Restore a backup", and ends on the preview or the error. */
export async function chooseBackupFile(
  services: FakeServices,
  content: string | Uint8Array,
  fileName = 'perennial-backup-2027-01-07.json'
): Promise<void> {
  await pressButton(/^Restore a backup/);
  await screen.findByRole('button', { name: 'Choose a file' });
  services.files.stageFile(fileName, content);
  await pressButton('Choose a file');
  await screen.findByRole('button', { name: 'Choose another file' });
}

/** Starts on More. */
export async function submitDeleteAllData(confirmationText = 'DELETE'): Promise<void> {
  await pressButton(/^Delete all data/);
  await enterText('Type DELETE to confirm', confirmationText);
  await pressButton('Delete everything');
}

export function readLastSharedText({ files }: FakeServices): string {
  const file = files.sharedFiles.at(-1);
  if (!file) throw new Error('sharedFiles is empty');
  return file.content.toString();
}
