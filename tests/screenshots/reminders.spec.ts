import { captureScreen } from '../support/captureScreen';
import { test, type Preview } from '../support/preview';

async function openReminderSettings(preview: Preview): Promise<void> {
  await preview.openTab('More');
  await preview.pressButton('Reminders');
}

test('reminder settings without reminders', async ({ preview }) => {
  await preview.openApp({ scenario: 'empty' });
  await openReminderSettings(preview);
  await captureScreen(preview, 'reminders-empty');
  await preview.pressSwitch('Allow reminders');
  await captureScreen(preview, 'reminders-off');
});

test('a snooze and the upcoming reminders', async ({ preview }) => {
  await preview.openApp({ scenario: 'hrt' });
  await preview
    .getControl('button', /^Snooze:/)
    .first()
    .click();
  await captureScreen(preview, 'reminders-snoozed');
  await openReminderSettings(preview);
  await preview.pressSwitch('Daily check-in reminder');
  await captureScreen(preview, 'reminders-full');
});

for (const mode of ['denied', 'blocked', 'inexact']) {
  test(`the banner for ${mode} notifications`, async ({ preview }) => {
    await preview.openApp({ scenario: 'empty', notifications: mode });
    await openReminderSettings(preview);
    await preview.pressSwitch('Daily check-in reminder');
    await preview.getControl('button', 'Open settings').waitFor();
    await captureScreen(preview, `reminders-${mode}`);
  });
}

test('the notice after a time-zone change', async ({ preview, openContext }) => {
  await preview.openApp({ scenario: 'hrt' });
  await preview
    .getControl('button', /^Taken:/)
    .first()
    .click();
  await preview.getText('1 dose taken').waitFor();

  const sydneyPreview = await openContext({
    timezoneId: 'Australia/Sydney',
    storageState: await preview.page.context().storageState({ indexedDB: true }),
  });
  await sydneyPreview.openApp({}, '2027-01-08T22:00:00Z');
  await sydneyPreview.getText('Your time zone has changed').waitFor();
  await captureScreen(sydneyPreview, 'reminders-time-zone');
});
