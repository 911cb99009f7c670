import { captureScreen } from '../support/captureScreen';
import { test, type Preview } from '../support/preview';

async function openMoreRow(preview: Preview, name: string, query: Record<string, string> = {}) {
  await preview.openApp({ scenario: 'hrt', ...query });
  await preview.openTab('More');
  await preview.pressButton(name);
}

test('subscribing', async ({ preview }) => {
  await openMoreRow(preview, 'Subscription');
  await preview.pressButton('Restore purchases');
  await captureScreen(preview, 'subscription-free');
  await preview.pressButton('See Pro');
  await captureScreen(preview, 'paywall');
  await preview.pressButton('Subscribe');
  await captureScreen(preview, 'paywall-purchased');
  await preview.pressButton('Continue');
  await captureScreen(preview, 'subscription-pro');
  await preview.pressButton('Terms of use');
  await captureScreen(preview, 'terms');
});

test('an unreachable app store', async ({ preview }) => {
  await openMoreRow(preview, 'Experiments', { entitlement: 'error' });
  await captureScreen(preview, 'experiments-locked');
  await preview.pressButton('See Pro');
  await captureScreen(preview, 'paywall-error');
});

test('experiments', async ({ preview }) => {
  await openMoreRow(preview, 'Experiments', { entitlement: 'pro' });
  await preview.pressButton(/^Does time outdoors.*rated/);
  await preview.pickValue(/^First day/, '2026-11-20');
  await preview.pressButton('Start experiment');
  await preview.pressButton(/^Does a screen-free.*rated/);
  await preview.pickValue(/^First day/, '2026-12-22');
  await preview.pressButton('Start experiment');
  await preview.getText('In progress').waitFor();
  await captureScreen(preview, 'experiments-full');
  await preview.pressButton(/Difference/);
  await captureScreen(preview, 'experiment-result');
  await preview.pressButton('Back');
  await preview.pressButton('Back');
  await preview.openTab('Today');
  await captureScreen(preview, 'experiment-prompt');
  await preview.pressButton(/^Does a screen-free/);
  await captureScreen(preview, 'experiment-running');
});

test('an experiment without a product', async ({ preview }) => {
  await openMoreRow(preview, 'Experiments', { entitlement: 'pro' });
  await preview.pressButton(/^Does my rating/);
  await preview.pressButton('Start experiment');
  await captureScreen(preview, 'experiment-setup-error');
});

test('health import', async ({ preview }) => {
  await openMoreRow(preview, 'Health import', { entitlement: 'pro' });
  await preview.pressSwitch('Automatic import');
  await preview.pressButton('Import');
  await preview.getText(/imported, /).waitFor();
  await captureScreen(preview, 'health-import-complete');
});

test('a slow health import', async ({ preview }) => {
  await openMoreRow(preview, 'Health import', { health: 'delay' });
  await preview.pressButton('Import');
  await captureScreen(preview, 'health-import-progress');
});

test('a refused health import', async ({ preview }) => {
  await openMoreRow(preview, 'Health import', { health: 'denied' });
  await preview.pressButton('Import');
  await captureScreen(preview, 'health-import-refused');
});
