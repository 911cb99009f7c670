import { screen, waitFor } from '@testing-library/react-native';

import { buildCheckIn } from '@tests/support/builders';
import { openTab, pressButton, runAndSettle } from '@tests/support/interactions';
import { renderApp } from '@tests/support/renderApp';

async function openTrendsAsFreeUser() {
  const app = await renderApp({ records: { checkIns: [buildCheckIn({ mood: 4 })] } });
  await openTab('More');
  await pressButton(/^Trends/);
  return app;
}

describe('acceptance check 10: free user at a Pro feature', () => {
  it('shows the locked preview', async () => {
    await openTrendsAsFreeUser();

    expect(screen.getByRole('heading', { name: 'Trends are part of Pro' })).toBeOnTheScreen();
  });

  it('renders none of the figures behind the lock', async () => {
    await openTrendsAsFreeUser();

    expect(screen.queryByText(/averaged|days logged/, { includeHiddenElements: true })).toBeNull();
  });

  it('opens the paywall from "See Pro"', async () => {
    await openTrendsAsFreeUser();

    await pressButton('See Pro');

    expect(screen.getByRole('button', { name: 'Restore purchases' })).toBeOnTheScreen();
  });

  it('still exports a backup', async () => {
    const { sharedFiles } = (await openTrendsAsFreeUser()).services.files;

    await pressButton('Back');
    await pressButton('Backup and restore');
    await pressButton('Export backup');
    await waitFor(() => expect(sharedFiles).toHaveLength(1));
    await runAndSettle();

    expect(JSON.parse(String(sharedFiles[0]?.content))).toMatchObject({ checkIns: [{ mood: 4 }] });
  });
});
