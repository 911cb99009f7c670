import { captureScreen } from '../support/captureScreen';
import { test } from '../support/preview';

test('a failed write', async ({ preview }) => {
  await preview.openApp({ scenario: 'empty' });
  await preview.page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('injected put failure', 'QuotaExceededError');
    };
  });
  await preview.pressRadio(/^Mood 4/);
  await preview.getText('Your latest changes are not saved yet').waitFor();
  await captureScreen(preview, 'failed-write');
});

test('a failed automatic import', async ({ preview }) => {
  await preview.openApp({ scenario: 'empty', entitlement: 'pro' });
  await preview.openTab('More');
  await preview.pressButton('Health import');
  await preview.pressSwitch('Automatic import');
  await preview.pressButton('Import');
  await preview.getText(/imported, /).waitFor();
  await preview.openApp({ entitlement: 'pro', health: 'error' });
  await preview.getText('Automatic import did not finish').waitFor();
  await captureScreen(preview, 'failed-automatic-import');
});

test('a failed render', async ({ preview }) => {
  await preview.openApp({ scenario: 'empty' });
  await preview.openTab('Timeline');
  // The calendar calls `getDay` while it renders.
  await preview.page.evaluate(() => {
    Object.assign(Date.prototype, {
      getDay() {
        throw new Error('injected getDay failure');
      },
    });
  });
  await preview.pressRadio('Calendar');
  await preview.getText('This screen could not be shown').waitFor();
  await captureScreen(preview, 'error-boundary');
});
