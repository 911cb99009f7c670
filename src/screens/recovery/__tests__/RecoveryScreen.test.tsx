import { screen } from '@testing-library/react-native';

import { parseBackup } from '@/domain/backup/parseBackup';
import { MANIFEST_KEY } from '@/store/persistence/manifest';
import { appLockToggled } from '@/store/slices/deviceSlice';
import { commitState } from '@/store/thunks/saveThunks';
import { chooseBackupFile, readLastSharedText } from '@tests/support/backupInteractions';
import { buildBackupText, damagePartition } from '@tests/support/backups';
import { buildCheckIn } from '@tests/support/builders';
import { pressButton, runAndSettle } from '@tests/support/interactions';
import { openStore, readStoredRecords } from '@tests/support/openStore';
import { launchApp } from '@tests/support/renderApp';

const decemberCheckIn = buildCheckIn({ date: '2026-12-01', mood: 2 });
const januaryCheckIn = buildCheckIn({ mood: 4 });
const checkIns = [decemberCheckIn, januaryCheckIn];

async function launchDamagedApp({
  partitionName = 'checkIns/2026-12',
  isAppLockEnabled = false,
} = {}) {
  const { services, store } = await openStore({ records: { checkIns } });
  store.dispatch(appLockToggled(isAppLockEnabled));
  await store.dispatch(commitState());
  damagePartition(services.storage.values, partitionName);
  const damagedValues = new Map(services.storage.values);
  await launchApp(services);
  return { services, damagedValues };
}

describe('RecoveryScreen', () => {
  it('opens the records on "Try again" after a temporary read error', async () => {
    const { services } = await openStore({ records: { checkIns } });
    services.storage.isReadFailing = true;
    await launchApp(services);

    services.storage.isReadFailing = false;
    await pressButton('Try again');

    expect(await screen.findByText('Checked in today')).toBeOnTheScreen();
  });

  it('exports the readable records as a backup and writes nothing', async () => {
    const { services, damagedValues } = await launchDamagedApp();

    await pressButton('Export what is readable');

    expect(await screen.findByText('1 record could be read')).toBeOnTheScreen();
    expect((await parseBackup(readLastSharedText(services))).checkIns).toEqual([januaryCheckIn]);
    expect(services.storage.values).toEqual(damagedValues);
  });

  it('names that export differently from a complete backup', async () => {
    const { services } = await launchDamagedApp();

    await pressButton('Export what is readable');

    expect(services.files.sharedFiles).toMatchObject([
      { name: 'perennial-backup-2027-01-08-recovered.json' },
    ]);
  });

  it('asks for the device lock again on "Export first"', async () => {
    const { services } = await launchDamagedApp({ isAppLockEnabled: true });
    await chooseBackupFile(services, await buildBackupText({}));
    services.security.isOwnerPresent = false;

    await pressButton('Replace all');
    await runAndSettle(() => services.dialogs.pressButton('Export first'));

    expect(await screen.findByText('The file could not be exported')).toBeOnTheScreen();
    expect(services.files.sharedFiles).toEqual([]);
  });

  it('merges a backup with the readable records and opens the app', async () => {
    const { services } = await launchDamagedApp();

    await chooseBackupFile(services, await buildBackupText({ checkIns: [decemberCheckIn] }));
    await pressButton('Merge');

    expect(await screen.findByText('Backup restored')).toBeOnTheScreen();
    expect((await readStoredRecords(services.storage)).checkIns).toEqual(checkIns);
  });

  it('keeps the unreadable data when the restore cannot be written', async () => {
    const { services, damagedValues } = await launchDamagedApp();
    jest.spyOn(services.storage, 'multiSet').mockRejectedValue(new Error('disk is full'));

    await chooseBackupFile(services, await buildBackupText({}));
    await pressButton('Merge');

    expect(screen.getByText('The backup could not be restored')).toBeOnTheScreen();
    expect(services.storage.values).toEqual(damagedValues);
  });

  it('shows an error when nothing can be read', async () => {
    const { services } = await launchDamagedApp();
    services.storage.isReadFailing = true;

    await pressButton('Export what is readable');

    expect(screen.getByText('Nothing could be read')).toBeOnTheScreen();
  });

  it('offers only "Try again" for data of a newer version', async () => {
    const { services } = await openStore();
    services.storage.values.set(MANIFEST_KEY, '{"schemaVersion":99}');

    await launchApp(services);

    expect(screen.getByText('Update Perennial to open your records')).toBeOnTheScreen();
    expect(screen.getByRole('button')).toHaveAccessibleName('Try again');
  });
});

describe.each(['Export what is readable', 'Restore a backup'])(
  'the device lock on "%s"',
  buttonName => {
    it.each([
      ['the app lock is on', { isAppLockEnabled: true }],
      ['the app-lock setting is unreadable', { partitionName: 'device' }],
    ])('stops someone who fails it when %s', async (_condition, options) => {
      const { services } = await launchDamagedApp(options);
      services.security.isOwnerPresent = false;

      await pressButton(buttonName);

      expect(await screen.findByText('Unlock your phone to continue')).toBeOnTheScreen();
      expect(services.files.sharedFiles).toEqual([]);
    });
  }
);

describe('the device lock on the recovery screen', () => {
  it.each([
    ['the app lock is off', { isAppLockEnabled: false, isDeviceLockSet: true }],
    ['the phone has no lock', { isAppLockEnabled: true, isDeviceLockSet: false }],
  ])('is not requested when %s', async (_condition, { isAppLockEnabled, isDeviceLockSet }) => {
    const { services } = await launchDamagedApp({ isAppLockEnabled });
    services.security.isDeviceLockSet = isDeviceLockSet;

    await pressButton('Restore a backup');

    expect(await screen.findByText('Find your backup file')).toBeOnTheScreen();
    expect(services.security.promptCount).toBe(0);
  });
});
