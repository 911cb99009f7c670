import { screen } from '@testing-library/react-native';

import { exportBackup } from '@/store/thunks/exportThunks';
import { buildCheckIn } from '@tests/support/builders';
import { pressButton, runAndSettle } from '@tests/support/interactions';
import { renderApp } from '@tests/support/renderApp';

const PROMPT_TITLE = 'Your newest records are only on this phone';

/** Exports on 8 January 2027, with one check-in whose last change is at `updatedAt`. */
async function renderExportedApp(updatedAt: string) {
  const app = await renderApp({ records: { checkIns: [buildCheckIn({ updatedAt })] } });
  await runAndSettle(() => app.store.dispatch(exportBackup()));
  return app;
}

/** Dismisses the prompt on 7 February 2027. */
async function dismissPrompt() {
  const app = await renderExportedApp('2027-01-20T00:00:00.000Z');
  await app.reopenApp('2027-02-07T09:00');
  await pressButton(`Dismiss: ${PROMPT_TITLE}`);
  return app;
}

describe('BackupPrompt', () => {
  it('does not offer "Restore a backup" once there are records', async () => {
    await renderApp({ records: { checkIns: [buildCheckIn()] } });

    expect(screen.queryByRole('button', { name: 'Restore a backup' })).toBeNull();
  });

  it('leads to the export 30 days after first launch when the user has never exported', async () => {
    const app = await renderApp({ records: { checkIns: [buildCheckIn()] } });
    await app.reopenApp('2027-02-07T09:00');

    await pressButton('Back up now');

    expect(screen.getByRole('button', { name: 'Export backup' })).toBeOnTheScreen();
  });

  it.each([
    ['29 days and a new record', '2027-02-06T09:00', '2027-01-20T00:00:00.000Z', 0],
    ['30 days and a new record', '2027-02-07T09:00', '2027-01-20T00:00:00.000Z', 1],
    ['30 days and no new record', '2027-02-07T09:00', '2027-01-01T00:00:00.000Z', 0],
  ])(
    'decides whether to appear after %s since the export',
    async (_condition, now, updatedAt, expectedCount) => {
      const app = await renderExportedApp(updatedAt);

      await app.reopenApp(now);

      expect(screen.queryAllByText(PROMPT_TITLE)).toHaveLength(expectedCount);
    }
  );

  it('stays dismissed after a restart', async () => {
    const app = await dismissPrompt();

    await app.restartApp();

    expect(screen.queryByText(PROMPT_TITLE)).toBeNull();
  });

  it('appears again 30 days after it is dismissed', async () => {
    const app = await dismissPrompt();
    await app.restartApp();

    await app.reopenApp('2027-03-09T09:00');

    expect(screen.getByText(PROMPT_TITLE)).toBeOnTheScreen();
  });
});
