import { screen } from '@testing-library/react-native';

import { buildDoseLog, buildMedication } from '@tests/support/builders';
import { pressButton } from '@tests/support/interactions';
import { renderApp } from '@tests/support/renderApp';

const levothyroxine = buildMedication({ regimen: { doseAmount: 100, doseUnit: 'µg' } });
const lateMedication = buildMedication({ regimen: { times: ['23:30'] } });
const records = { medications: [levothyroxine] };

describe('scheduled doses on Today', () => {
  it('shows a taken dose with its time after a restart', async () => {
    const app = await renderApp({ records });

    await pressButton('Taken: Levothyroxine at 08:00');
    await app.restartApp();

    expect(screen.getByText('100 µg · taken 09:00')).toBeOnTheScreen();
    expect(screen.getByText('1 of 1')).toBeOnTheScreen();
  });

  it.each(['Taken', 'Skipped'])('plays haptic feedback on %s', async answer => {
    const app = await renderApp({ records });
    const feedbackSpy = jest.spyOn(app.services.haptics, 'playFeedback');

    await pressButton(`${answer}: Levothyroxine at 08:00`);

    expect(feedbackSpy).toHaveBeenCalledTimes(1);
  });

  it.each(['Undo: 1 dose taken', 'Undo: Levothyroxine at 08:00'])(
    'removes the log with "%s"',
    async buttonName => {
      const app = await renderApp({ records });
      await pressButton('Taken: Levothyroxine at 08:00');

      await pressButton(buttonName);

      expect(app.getRecords().doseLogs).toEqual([]);
    }
  );

  it('does not change a skipped dose on "Take all"', async () => {
    const medications = [
      levothyroxine,
      buildMedication({ id: 'iron', name: 'Iron' }),
      buildMedication({ id: 'zinc', name: 'Zinc' }),
    ];
    const app = await renderApp({
      records: { medications, doseLogs: [buildDoseLog({ status: 'skipped' })] },
    });

    await pressButton('Take all: 08:00');

    expect(app.getRecords().doseLogs.map(log => log.status)).toEqual(['skipped', 'taken', 'taken']);
  });

  it('shows the day of a cyclic regimen', async () => {
    const pill = buildMedication({
      regimen: { scheduleType: 'cyclic', activeDays: 21, pauseDays: 7, anchorDate: '2026-12-28' },
    });

    await renderApp({ records: { medications: [pill] } });

    expect(screen.getByText('1 tablet · day 12 of 21')).toBeOnTheScreen();
  });

  it('rolls over at midnight while the app is open', async () => {
    const app = await renderApp({
      now: '2027-01-08T23:59',
      records: { ...records, doseLogs: [buildDoseLog()] },
    });

    await app.setNow('2027-01-09T00:00');

    expect(screen.getByText('Saturday 9 January')).toBeOnTheScreen();
    expect(screen.getByText('0 of 1')).toBeOnTheScreen();
  });

  it('records the 23:30 dose taken at 00:20 on its own day', async () => {
    const app = await renderApp({
      now: '2027-01-05T00:20',
      records: { medications: [lateMedication] },
    });

    await pressButton('Taken: Levothyroxine yesterday at 23:30');

    expect(app.getRecords().doseLogs).toMatchObject([
      { date: '2027-01-04', time: '23:30', status: 'taken' },
    ]);
    expect(screen.getByRole('button', { name: 'Taken: Levothyroxine at 23:30' })).toBeOnTheScreen();
  });

  it('shows an unanswered 08:00 dose as missed at 22:00', async () => {
    const app = await renderApp({ records });

    await app.reopenApp('2027-01-08T22:00');

    expect(screen.getByText('100 µg · missed')).toBeOnTheScreen();
  });

  it('accepts Taken for a dose that was marked missed', async () => {
    const app = await renderApp({ records });
    await app.reopenApp('2027-01-08T22:00');

    await pressButton('Taken: Levothyroxine at 08:00');

    expect(app.getRecords().doseLogs).toMatchObject([{ status: 'taken' }]);
  });
});
