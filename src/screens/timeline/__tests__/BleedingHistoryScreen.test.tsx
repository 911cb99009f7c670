import { screen } from '@testing-library/react-native';

import { buildEvent } from '@tests/support/builders';
import { buildFlowCheckIns } from '@tests/support/historyBuilders';
import { pressButton, pressRadio } from '@tests/support/interactions';
import type { StoreOptions } from '@tests/support/openStore';
import { openMoreScreen } from '@tests/support/screenOpeners';

async function openBleedingHistory(options?: StoreOptions): Promise<void> {
  await openMoreScreen('Bleeding history', options);
}

describe('BleedingHistoryScreen', () => {
  it('replaces the empty state after a check-in with flow', async () => {
    await openBleedingHistory();

    await pressButton('Open today’s check-in');
    await pressRadio('Flow: Heavy');
    await pressButton('Save');

    expect(screen.getByText('1 day recorded · 1 heavy')).toBeOnTheScreen();
  });

  it('shows one episode for flow on 4, 5 and 8 January', async () => {
    const checkIns = buildFlowCheckIns(['2027-01-04', '2027-01-05', '2027-01-08']);

    await openBleedingHistory({ records: { checkIns } });

    expect(screen.getByLabelText('4 Jan – 8 Jan 2027, 3 days recorded')).toBeOnTheScreen();
  });

  it('labels a gap with a pregnancy and leaves it out of the figures', async () => {
    const checkIns = buildFlowCheckIns(['2027-01-01', '2027-01-29', '2027-02-26', '2028-06-10']);
    const events = [
      buildEvent({ localDate: '2027-03-28', startsLifeStage: true, lifeStage: 'Pregnancy' }),
      buildEvent({ localDate: '2027-12-03', startsLifeStage: true, lifeStage: 'After pregnancy' }),
    ];
    await openBleedingHistory({ now: '2028-06-20T09:00', records: { checkIns, events } });

    await pressRadio('All time');

    expect(screen.getByText(/Gap of 470 days with a pregnancy/)).toBeOnTheScreen();
    expect(screen.getByText(/^From 2 cycles/)).toBeOnTheScreen();
    expect(screen.getAllByText('28 days')).toHaveLength(3);
  });

  it('opens on all time when the last 12 months have no flow', async () => {
    await openBleedingHistory({ records: { checkIns: buildFlowCheckIns(['2019-03-04']) } });

    expect(screen.getByText('4 Mar 2019')).toBeOnTheScreen();
  });

  it('lists spotting apart from bleeding', async () => {
    const checkIns = [
      ...buildFlowCheckIns(['2026-12-20']),
      ...buildFlowCheckIns(['2027-01-04'], 'spotting'),
    ];
    await openBleedingHistory({ records: { checkIns } });

    await pressRadio('Spotting (1)');

    expect(screen.getByText('4 Jan 2027')).toBeOnTheScreen();
    expect(screen.queryByText('20 Dec 2026')).toBeNull();
  });
});
