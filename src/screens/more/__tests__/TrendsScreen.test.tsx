import { fireEvent, screen } from '@testing-library/react-native';

import type { RecordArrays } from '@/domain/records/records';
import { buildCheckIn, buildMedication } from '@tests/support/builders';
import { buildDailyCheckIns } from '@tests/support/historyBuilders';
import { pressButton, pressRadio, runAndSettle } from '@tests/support/interactions';
import { openMoreScreen } from '@tests/support/screenOpeners';

const RECORDS = {
  checkIns: [
    ...buildDailyCheckIns('2026-11-01', '2026-12-14', { mood: 2 }),
    ...buildDailyCheckIns('2026-12-15', '2027-01-08', { mood: 4 }),
  ],
  medications: [
    buildMedication({ name: 'Iron', regimen: { startDate: '2026-12-15', endDate: '2027-01-05' } }),
  ],
};

async function openTrends(records: Partial<RecordArrays>) {
  await openMoreScreen('Trends', { records, entitlementMode: 'pro' });
}

describe('TrendsScreen', () => {
  it('labels the chart with the mean and its count of logged days', async () => {
    await openTrends(RECORDS);

    expect(
      screen.getByRole('adjustable', { name: 'Mood averaged 3.7, 30 of 30 days logged' })
    ).toBeOnTheScreen();
  });

  it('says that a long range shows weekly averages', async () => {
    await openTrends(RECORDS);

    await pressRadio('365 days');

    expect(screen.getByText(/^Weekly averages/)).toBeOnTheScreen();
    expect(screen.getByText('2 Jan – 8 Jan: 4.0 (7 days logged)')).toBeOnTheScreen();
  });

  it('shows the value nearest to a tap', async () => {
    await openTrends(RECORDS);
    const chart = screen.getByRole('adjustable');

    fireEvent(chart, 'pressIn', { nativeEvent: { locationX: 0, locationY: 100 } });
    await runAndSettle(() => fireEvent.press(chart));

    expect(screen.getByText('Thu 10 Dec: 2.0')).toBeOnTheScreen();
  });

  it('lets a screen reader step through the values', async () => {
    await openTrends(RECORDS);

    fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
      nativeEvent: { actionName: 'decrement' },
    });

    expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ text: 'Thu 7 Jan: 4.0' });
  });

  it('includes days before the range in the comparison of an early marker', async () => {
    await openTrends(RECORDS);

    await pressRadio(/^A, 15 Dec · Iron · Started/);

    expect(screen.getAllByText('28 days logged')).toHaveLength(1);
    expect(screen.getByText('2.0')).toBeOnTheScreen();
  });

  it('shows "Not enough data" for a window with three logged days', async () => {
    await openTrends(RECORDS);

    await pressRadio(/^B, 5 Jan · Iron · Stopped/);

    expect(screen.getByText('Not enough data')).toBeOnTheScreen();
    expect(screen.getByText('3 days logged')).toBeOnTheScreen();
  });

  it('charts the selected symptom', async () => {
    const symptoms = [
      { name: 'Cramps', severity: 1 },
      { name: 'Nausea', severity: 3 },
    ];
    await openTrends({ checkIns: [buildCheckIn({ symptoms })] });

    await pressRadio('Symptoms');
    await pressRadio('Nausea');

    expect(screen.getByText('Nausea averaged 3.0')).toBeOnTheScreen();
  });

  it('replaces the empty state with a chart after a check-in', async () => {
    await openTrends({});

    await pressButton('Open today’s check-in');
    await pressRadio(/^Mood 4/);
    await pressButton('Save');

    expect(screen.getByText('1 of 30 days logged')).toBeOnTheScreen();
  });
});
