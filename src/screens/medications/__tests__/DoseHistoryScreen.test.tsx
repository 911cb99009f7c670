import { screen } from '@testing-library/react-native';

import type { DoseLog } from '@/domain/doses/doseLog';
import { buildDoseLog, buildMedication } from '@tests/support/builders';
import { enterText, pressButton, pressRadio } from '@tests/support/interactions';
import { openMedicationDetail } from '@tests/support/screenOpeners';

async function openDoseHistory(doseLogs: DoseLog[], medication = buildMedication()) {
  const app = await openMedicationDetail(medication, { records: { doseLogs } });
  await pressButton(/^Dose history/);
  return app;
}

describe('DoseHistoryScreen', () => {
  it('turns a missed dose into one taken at 08:10', async () => {
    const app = await openDoseHistory([]);
    await app.reopenApp('2027-01-08T22:00');

    await pressButton(/^Fri 8 Jan, 08:00, Missed/);
    await pressRadio('Taken');
    await app.pickTime(/^Taken at/, '08:10');
    await pressButton('Save');

    expect(app.getRecords().doseLogs).toMatchObject([
      { time: '08:00', status: 'taken', actionAt: '2027-01-08T08:10:00.000Z' },
    ]);
  });

  it('keeps a dose on its scheduled day when the user took it on the next', async () => {
    const app = await openDoseHistory([buildDoseLog({ date: '2027-01-04', time: '23:30' })]);

    await pressButton(/^Mon 4 Jan/);
    await app.pickDate(/^Taken on/, '2027-01-05');
    await app.pickTime(/^Taken at/, '00:20');
    await pressButton('Save');

    expect(
      screen.getByRole('button', { name: 'Mon 4 Jan, 23:30, Taken 5 Jan at 00:20 · 1 tablet' })
    ).toBeOnTheScreen();
  });

  it('corrects the amount of a dose', async () => {
    await openDoseHistory([buildDoseLog()]);

    await pressButton(/^Fri 8 Jan/);
    await enterText('Amount', '2');
    await pressButton('Save');

    expect(screen.getByText('Taken at 08:00 · 2 tablets')).toBeOnTheScreen();
  });

  it('refuses a time in the future', async () => {
    const app = await openDoseHistory([buildDoseLog()]);

    await pressButton(/^Fri 8 Jan/);
    await app.pickTime(/^Taken at/, '09:01');
    await pressButton('Save');

    expect(screen.getByText('Choose a time that has passed.')).toBeOnTheScreen();
  });

  it('deletes a dose', async () => {
    const app = await openDoseHistory([buildDoseLog()]);

    await pressButton(/^Fri 8 Jan/);
    await pressButton('Delete this dose');
    await app.answerDialog('Delete');

    expect(screen.getByText('No doses recorded yet')).toBeOnTheScreen();
  });

  it('adds a forgotten scheduled dose to its slot', async () => {
    const app = await openDoseHistory(
      [],
      buildMedication({ regimen: { times: ['08:00', '20:00'] } })
    );

    await pressButton('Add a dose');
    await app.pickDate(/^Day,/, '2027-01-05');
    await pressRadio('Due 20:00');
    await pressButton('Save');

    expect(app.getRecords().doseLogs).toMatchObject([
      {
        status: 'taken',
        scheduledAt: '2027-01-05T20:00:00.000Z',
        actionAt: '2027-01-05T20:00:00.000Z',
      },
    ]);
  });

  it('adds an as-needed dose with the time and amount entered before its day', async () => {
    const app = await openDoseHistory([], buildMedication({ regimen: { scheduleType: 'prn' } }));

    await pressButton('Add a dose');
    await enterText('Amount', '2');
    await app.pickTime(/^Taken at/, '15:30');
    await app.pickDate(/^Day,/, '2027-01-06');
    await pressButton('Save');

    expect(app.getRecords().doseLogs).toMatchObject([
      { date: '2027-01-06', time: '15:30', scheduledAt: null, amount: 2 },
    ]);
  });

  it('records an extra dose as taken after Skipped was chosen for a scheduled one', async () => {
    const app = await openDoseHistory([]);

    await pressButton('Add a dose');
    await pressRadio('Skipped');
    await pressRadio('Extra dose');
    await pressButton('Save');

    expect(app.getRecords().doseLogs).toMatchObject([{ scheduledAt: null, status: 'taken' }]);
  });

  it('offers no choice of dose on a day whose scheduled doses are answered', async () => {
    await openDoseHistory([buildDoseLog()]);

    await pressButton('Add a dose');

    expect(screen.queryByText('Which dose')).toBeNull();
    expect(screen.getByText(/saved as an extra dose/)).toBeOnTheScreen();
  });

  it('starts the list at the day chosen in "Go back to"', async () => {
    const app = await openDoseHistory([buildDoseLog(), buildDoseLog({ date: '2019-05-06' })]);

    await app.pickDate(/^Go back to/, '2019-05-31');

    expect(screen.getByText('May 2019')).toBeOnTheScreen();
    expect(screen.queryByText('January 2027')).toBeNull();
  });
});
