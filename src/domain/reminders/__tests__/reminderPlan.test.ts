import {
  buildAppointment,
  buildCheckIn,
  buildExperiment,
  buildMedication,
} from '@tests/support/builders';
import { buildReminderSources } from '@tests/support/reminders';

import { planReminders } from '../reminderPlan';

const NOW = '2027-01-08T09:00';

function planFromRecords(...args: Parameters<typeof buildReminderSources>) {
  return planReminders(buildReminderSources(...args), new Date(NOW));
}

describe('the limit of 60', () => {
  const medications = [buildMedication({ regimen: { endDate: '2027-12-31' } })];

  it('is shared by doses and appointments', () => {
    const plan = planFromRecords({
      medications,
      appointments: [buildAppointment({ reminderOn: true })],
    });

    expect(plan).toHaveLength(60);
    expect(plan.filter(({ kind }) => kind === 'dose')).toHaveLength(58);
  });

  it('ends with a request to open the app, at the time of the first omitted dose', () => {
    expect(planFromRecords({ medications }).slice(-2)).toMatchObject([
      { kind: 'dose', fireAt: '2027-03-08T08:00:00.000Z' },
      { kind: 'openApp', fireAt: '2027-03-09T08:00:00.000Z' },
    ]);
  });

  it('holds exactly 60 doses without that request', () => {
    const plan = planFromRecords({
      medications: [buildMedication({ regimen: { endDate: '2027-03-09' } })],
    });

    expect(plan.filter(({ kind }) => kind === 'dose')).toHaveLength(60);
  });
});

describe('the check-in reminder', () => {
  const settings = { checkInReminderTime: '20:00' };

  it('repeats daily while today has no check-in', () => {
    expect(planFromRecords({}, settings)).toMatchObject([
      { kind: 'checkIn', fireAt: '2027-01-08T20:00:00.000Z', repeatsDaily: true },
    ]);
  });

  it('starts tomorrow once today has a check-in', () => {
    expect(planFromRecords({ checkIns: [buildCheckIn({ mood: 3 })] }, settings)[0]).toMatchObject({
      fireAt: '2027-01-09T20:00:00.000Z',
      repeatsDaily: false,
    });
  });

  it('ignores a product check-in', () => {
    expect(
      planFromRecords({ checkIns: [buildCheckIn({ type: 'product' })] }, settings)
    ).toMatchObject([{ date: '2027-01-08' }]);
  });
});

describe('the appointment reminder', () => {
  it('fires at 18:00 on the day before', () => {
    const appointments = [buildAppointment({ at: '2027-01-14T10:20:00.000Z', reminderOn: true })];

    expect(planFromRecords({ appointments })).toMatchObject([
      { fireAt: '2027-01-13T18:00:00.000Z' },
    ]);
  });

  it.each([
    ['is switched off', buildAppointment({ reminderOn: false })],
    ['is for a cancelled appointment', buildAppointment({ reminderOn: true, status: 'cancelled' })],
    ['is in the past', buildAppointment({ reminderOn: true, at: '2027-01-08T15:00:00.000Z' })],
  ])('is omitted when it %s', (_description, appointment) => {
    expect(planFromRecords({ appointments: [appointment] })).toEqual([]);
  });
});

describe('the experiment reminder', () => {
  const experiment = buildExperiment({ metric: 'sleep', baselineStart: '2027-01-08' });

  it('fires on each day of baseline and trial', () => {
    const plan = planFromRecords({ experiments: [experiment] }, { isPro: true });

    expect(plan).toHaveLength(14);
    expect(plan.at(-1)?.fireAt).toBe('2027-01-21T19:00:00.000Z');
  });

  it.each([
    ['the metric', { sleep: 4 }, '2027-01-09'],
    ['another rating', { mood: 4 }, '2027-01-08'],
  ])('after the user logs %s (%j) today, starts on %s', (_description, answers, expectedDate) => {
    const records = { experiments: [experiment], checkIns: [buildCheckIn(answers)] };

    expect(planFromRecords(records, { isPro: true })[0]?.date).toBe(expectedDate);
  });

  it('is omitted without Pro', () => {
    expect(planFromRecords({ experiments: [experiment] }, { isPro: false })).toEqual([]);
  });

  it.each([
    ['is abandoned', buildExperiment({ status: 'abandoned' })],
    ['rates a deleted medication', buildExperiment({ metric: 'benefit', medicationId: 'deleted' })],
  ])('is omitted when the experiment %s', (_description, otherExperiment) => {
    expect(planFromRecords({ experiments: [otherExperiment] }, { isPro: true })).toEqual([]);
  });
});
