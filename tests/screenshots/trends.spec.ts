import { captureScreen } from '../support/captureScreen';
import { test, type Preview } from '../support/preview';

async function openTrends(preview: Preview, query: Record<string, string>): Promise<void> {
  await preview.openApp(query);
  await preview.openTab('More');
  await preview.pressButton(/^Trends/);
}

test('Trends for a free user', async ({ preview }) => {
  await openTrends(preview, { scenario: 'hrt' });
  await captureScreen(preview, 'trends-locked');
});

test('Trends without records', async ({ preview }) => {
  await openTrends(preview, { scenario: 'empty', entitlement: 'pro' });
  await captureScreen(preview, 'trends-empty');
});

test('Trends with records', async ({ preview }) => {
  await openTrends(preview, { scenario: 'hrt', entitlement: 'pro' });
  await preview.getControl('slider', /^Mood averaged/).click();
  await captureScreen(preview, 'trends-mood-30');
  await preview.pressRadio('90 days');
  await preview.pressRadio('Sleep');
  await captureScreen(preview, 'trends-sleep-90');
  await preview.pressRadio('Imported signals');
  await captureScreen(preview, 'trends-steps-90');
  await preview.pressRadio('365 days');
  await preview.pressRadio('Symptoms');
  await preview.pressRadio(/^E, /);
  await captureScreen(preview, 'trends-symptoms-365');
  await preview.pressRadio('Measurements');
  await captureScreen(preview, 'trends-measurements-365');
});
