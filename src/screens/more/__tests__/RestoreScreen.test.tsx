import { screen } from '@testing-library/react-native';

import { parseBackup } from '@/domain/backup/parseBackup';
import type { RecordArrays } from '@/domain/records/records';
import { createFakeServices, type FakeServices } from '@dev/services.fake';
import requiredFieldsFile from '@tests/fixtures/version-1/required-fields-backup.json';
import {
  chooseBackupFile,
  openBackupScreen,
  readLastSharedText,
} from '@tests/support/backupInteractions';
import { buildBackupText, buildRecords } from '@tests/support/backups';
import {
  buildAppointment,
  buildCheckIn,
  buildDoseLog,
  buildEvent,
  buildExperiment,
  buildMedication,
} from '@tests/support/builders';
import { createFaultyStorage } from '@tests/support/faultyStorage';
import { openTab, pressButton } from '@tests/support/interactions';
import { renderApp } from '@tests/support/renderApp';

const localRecords = buildRecords({ checkIns: [buildCheckIn({ mood: 4 })] });
const medications = [buildMedication({ name: 'Iron' })];

async function openPreview(
  backupRecords: Partial<RecordArrays> = { medications },
  services?: FakeServices
) {
  const app = await renderApp({ records: localRecords, services });
  const text = await buildBackupText(backupRecords);
  await openBackupScreen();
  await chooseBackupFile(app.services, text);
  return app;
}

describe('RestoreScreen', () => {
  it('previews the export date and the record count before anything changes', async () => {
    const app = await openPreview();

    expect(screen.getByText('Exported 7 Jan 2027 at 18:30')).toBeOnTheScreen();
    expect(screen.getByText('1 record in this backup')).toBeOnTheScreen();
    expect(app.getRecords()).toEqual(localRecords);
  });

  it('names the medication that each mode would make active', async () => {
    await openPreview();

    expect(screen.getAllByText('Becomes active, with any reminders: Iron')).toHaveLength(2);
  });

  it('adds the backup to the local records on Merge', async () => {
    const app = await openPreview();

    await pressButton('Merge');

    expect(screen.getByText('Backup restored')).toBeOnTheScreen();
    expect(app.getRecords()).toEqual({ ...localRecords, medications });
  });

  it('replaces without a confirmation when there are no local records', async () => {
    const app = await renderApp();
    await chooseBackupFile(app.services, await buildBackupText({ medications }));

    await pressButton('Replace all');

    expect(app.getRecords().medications).toEqual(medications);
  });

  it('changes nothing when the user cancels Replace', async () => {
    const app = await openPreview();

    await pressButton('Replace all');
    await app.answerDialog('Cancel');

    expect(app.getRecords()).toEqual(localRecords);
  });

  it('exports the local records on "Export first", then asks again', async () => {
    const app = await openPreview();

    await pressButton('Replace all');
    await app.answerDialog('Export first');

    expect(await parseBackup(readLastSharedText(app.services))).toMatchObject(localRecords);
    expect(app.services.dialogs.getOpenDialog()?.title).toBe('Replace everything on this phone?');
  });

  it('keeps the old data, on screen and after a restart, when the third write fails', async () => {
    const storage = createFaultyStorage();
    // Each of these months fills one write.
    const events = ['2026-10-01', '2026-11-01', '2026-12-01'].map(localDate =>
      buildEvent({ localDate, body: 'a'.repeat(1_000_000) })
    );
    const app = await openPreview({ events }, { ...createFakeServices(), storage });
    storage.injectFaults({ type: 'reject', callIndex: 2, appliedEntries: 'first' });

    await pressButton('Replace all');
    await app.answerDialog('Replace all');

    expect(screen.getByText('The backup could not be restored')).toBeOnTheScreen();
    expect(app.getRecords()).toEqual(localRecords);
    await app.restartApp();
    expect(app.getRecords()).toEqual(localRecords);
  });

  it('restores a .txt file that has a byte-order mark and only the required fields', async () => {
    const { services } = await renderApp();

    await chooseBackupFile(services, `\uFEFF${JSON.stringify(requiredFieldsFile)}`, 'backup.txt');
    await pressButton('Merge');

    expect(screen.getByText('Levothyroxine')).toBeOnTheScreen();
  });

  it('opens every tab after a restore with dangling references', async () => {
    await openPreview({
      doseLogs: [buildDoseLog()],
      checkIns: [buildCheckIn({ type: 'product', medicationId: 'missing-product' })],
      events: (['checkin', 'medication_change', 'appointment', 'note'] as const).map(kind =>
        buildEvent({ kind, refId: 'missing' })
      ),
      appointments: [buildAppointment({ eventIds: ['missing'] })],
      experiments: [buildExperiment({ metric: 'benefit', medicationId: 'missing' })],
    });
    await pressButton('Merge');
    await pressButton('Back');

    for (const name of ['Today', 'Timeline', 'Medications', 'Appointments']) {
      await openTab(name);
      expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
    }
  });

  it('stays on the first step when the user cancels the picker', async () => {
    await renderApp();

    await pressButton('Restore a backup');
    await pressButton('Choose a file');

    expect(screen.getByText('Find your backup file')).toBeOnTheScreen();
  });
});
