import { screen } from '@testing-library/react-native';

import { buildCheckIn, buildDoseLog, buildEvent, buildMedication } from '@tests/support/builders';
import { openTab, pressButton, pressRadio } from '@tests/support/interactions';
import type { StoreOptions } from '@tests/support/openStore';
import { renderApp } from '@tests/support/renderApp';
import { setTimeZone } from '@tests/support/timeZone';

async function openCalendar(): Promise<void> {
  await openTab('Timeline');
  await pressRadio('Calendar');
}

async function renderCalendar(options?: StoreOptions): Promise<void> {
  await renderApp(options);
  await openCalendar();
}

describe('CalendarView', () => {
  it('names every mark in the label of its day', async () => {
    const symptoms = [{ name: 'Cramps', severity: 2 }];
    await renderCalendar({
      records: {
        checkIns: [buildCheckIn({ date: '2027-01-04', flow: 'heavy', symptoms })],
        events: [buildEvent({ localDate: '2027-01-04' })],
      },
    });

    expect(
      screen.getByLabelText('Monday 4 January, Heavy flow, Check-in, Symptoms, Timeline entry')
    ).toBeOnTheScreen();
  });

  it('jumps to a month of another year', async () => {
    await renderCalendar();

    await pressButton('January 2027, choose a month');
    await pressButton('2027, choose a year');
    await pressRadio('1994');
    await pressRadio('June 1994');

    expect(screen.getByLabelText('Wednesday 1 June')).toBeOnTheScreen();
  });
});

describe('CalendarDayScreen', () => {
  it('shows the check-in, doses and entries of the day', async () => {
    await renderCalendar({
      records: {
        checkIns: [buildCheckIn({ date: '2027-01-04', mood: 2 })],
        medications: [buildMedication()],
        doseLogs: [buildDoseLog({ date: '2027-01-04', status: 'skipped' })],
        events: [buildEvent({ localDate: '2027-01-04', title: 'Woke at 3' })],
      },
    });

    await pressButton(/^Monday 4 January/);

    expect(screen.getByText('Mood 2')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Levothyroxine.*skipped/i })).toBeOnTheScreen();
    expect(screen.getByText('Woke at 3')).toBeOnTheScreen();
  });

  it('fills in a past day', async () => {
    await renderCalendar();
    await pressButton('Tuesday 5 January');
    await pressButton('Previous day');

    await pressButton('Fill in this day');
    await pressRadio('Flow: Light');
    await pressButton('Save');
    await pressButton('Back');

    expect(screen.getByLabelText('Monday 4 January, Light flow, Check-in')).toBeOnTheScreen();
  });

  it('adds a dose to a past day', async () => {
    await renderCalendar({ records: { medications: [buildMedication()] } });
    await pressButton('Monday 4 January');

    await pressButton('Add a dose');
    await pressButton('Levothyroxine');
    await pressButton('Save');

    expect(screen.getByText('08:00 · Taken at 08:00 · 1 tablet')).toBeOnTheScreen();
  });

  it('offers no check-in for a future day', async () => {
    await renderCalendar();

    await pressButton('Saturday 9 January');

    expect(screen.getByText('You can check in when this day comes.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Fill in this day' })).toBeNull();
  });
});

describe.each(['America/Los_Angeles', 'Pacific/Auckland'])(
  'flow logged late on 25 May in Los Angeles and read in %s',
  timeZone => {
    beforeEach(async () => {
      setTimeZone('America/Los_Angeles');
      const app = await renderApp({ now: '2027-05-25T23:30' });
      await pressButton('Full check-in');
      await pressRadio('Flow: Heavy');
      await pressButton('Save');
      setTimeZone(timeZone);
      await app.restartApp();
      await openCalendar();
    });

    it('is on 25 May in the calendar and on the day screen', async () => {
      await pressButton(/^Tuesday 25 May.*Heavy flow/);

      expect(screen.getByRole('heading', { name: '25 May 2027' })).toBeOnTheScreen();
      expect(screen.getByText('Heavy flow')).toBeOnTheScreen();
    });

    it('is on 25 May in the bleeding history', async () => {
      await pressButton('Bleeding history');

      expect(screen.getByText('25 May 2027')).toBeOnTheScreen();
    });
  }
);
