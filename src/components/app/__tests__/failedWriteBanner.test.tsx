import { screen } from '@testing-library/react-native';

import { buildMedication } from '@tests/support/builders';
import { pressButton } from '@tests/support/interactions';
import { readStoredRecords } from '@tests/support/openStore';
import { renderApp } from '@tests/support/renderApp';

import { FAILED_WRITE_MESSAGE } from '../ScreenNotices';

async function takeDoseWhileWritesFail() {
  const app = await renderApp({ records: { medications: [buildMedication()] } });
  app.services.storage.isWriteFailing = true;
  await pressButton(/^Taken/);
  return app;
}

describe('the failed-write banner', () => {
  it('appears in place of the confirmation and keeps the entry', async () => {
    const app = await takeDoseWhileWritesFail();

    expect(screen.getByText(FAILED_WRITE_MESSAGE)).toBeOnTheScreen();
    expect(screen.queryByText('1 dose taken')).toBeNull();
    expect(app.getRecords().doseLogs).toMatchObject([{ status: 'taken' }]);
  });

  it('stays when Retry fails too', async () => {
    await takeDoseWhileWritesFail();

    await pressButton('Retry');

    expect(screen.getByText(FAILED_WRITE_MESSAGE)).toBeOnTheScreen();
  });

  it('disappears once Retry has stored the entry', async () => {
    const { services } = await takeDoseWhileWritesFail();
    services.storage.isWriteFailing = false;

    await pressButton('Retry');

    expect(screen.queryByText(FAILED_WRITE_MESSAGE)).toBeNull();
    expect((await readStoredRecords(services.storage)).doseLogs).toMatchObject([
      { status: 'taken' },
    ]);
  });
});
