import { captureScreen } from '../support/captureScreen';
import { test } from '../support/preview';

test('More and its information pages', async ({ preview }) => {
  await preview.openApp({ scenario: 'empty' });
  await preview.openTab('More');
  await captureScreen(preview, 'more');
  for (const title of ['Privacy', 'Get urgent help', 'Disclaimer', 'About']) {
    await preview.pressButton(title);
    await captureScreen(preview, title.toLowerCase().replaceAll(' ', '-'));
    await preview.pressButton('Back');
  }
});

test('the app lock', async ({ preview }) => {
  await preview.openApp({ scenario: 'empty' });
  await preview.openTab('More');
  await preview.pressButton('Privacy');
  await preview.pressSwitch('App lock');
  await captureScreen(preview, 'privacy-locked');
  await preview.openApp({ authentication: 'refused' });
  await captureScreen(preview, 'app-lock');
});
