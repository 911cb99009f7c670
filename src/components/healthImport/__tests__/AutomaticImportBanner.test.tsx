import { screen } from '@testing-library/react-native';

import { createFakeServices } from '@dev/services.fake';
import { pressButton } from '@tests/support/interactions';
import { renderApp } from '@tests/support/renderApp';

const TITLE = 'Automatic import did not finish';

async function renderAfterFailedImport() {
  const services = createFakeServices();
  services.entitlement.setMode('pro');
  await services.health.requestAccess(['steps']);
  services.health.setMode('error');
  const app = await renderApp({ services, settings: { autoImport: true } });
  services.health.setMode('granted');
  return app;
}

describe('AutomaticImportBanner', () => {
  it('appears on Today after a failed import', async () => {
    await renderAfterFailedImport();

    expect(screen.getByText(TITLE)).toBeOnTheScreen();
  });

  it('runs the import again on retry', async () => {
    const app = await renderAfterFailedImport();

    await pressButton('Try again');

    expect(app.getRecords().samples).toHaveLength(7);
  });

  it('disappears when the import at the next open succeeds', async () => {
    const app = await renderAfterFailedImport();

    await app.reopenApp();

    expect(screen.queryByText(TITLE)).toBeNull();
  });
});
