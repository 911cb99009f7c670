import fc from 'fast-check';

import { getDoseKey } from '@/domain/doses/doseLog';
import { listAllScheduledDoses } from '@/domain/doses/schedule';
import type { Regimen } from '@/domain/medications/medication';
import type { RecordArrays } from '@/domain/records/records';
import type { Reminder } from '@/domain/reminders/reminder';
import { addLocalDays, combineDateAndTime, listDates, toLocalDate } from '@/domain/time/localDate';
import { yieldToEventLoop } from '@/utils/yieldToEventLoop';
import { createFakeServices } from '@dev/services.fake';
import { buildDoseLog, buildMedication } from '@tests/support/builders';
import { readStoredRecords, restartProcess } from '@tests/support/openStore';
import { openStoreWithReminders } from '@tests/support/reminders';
import { setTimeZone } from '@tests/support/timeZone';

import { handleAppOpen } from '../thunks/lifecycleThunks';

/** Clocks change in London and Nuuk on 28 March, and in Sydney and on Lord Howe on 4 April. */
const BASE_DATE = '2027-03-26';
const CHECKED_DAYS = 45;
const TIMES = ['00:00', '01:30', '02:15', '08:00', '20:00', '23:30'];
const ZONES = [
  'Europe/London',
  'America/Los_Angeles',
  'America/Nuuk',
  'Asia/Kathmandu',
  'Australia/Sydney',
  'Australia/Lord_Howe',
];

const createDateArbitrary = (min: number, max: number) =>
  fc.integer({ min, max }).map(dayOffset => addLocalDays(BASE_DATE, dayOffset));

const medicationArbitrary = fc.record({
  status: fc.constantFrom('active', 'active', 'active', 'stopped'),
  remindersOn: fc.constantFrom(true, true, true, false),
  regimen: fc.record<Partial<Regimen>>({
    scheduleType: fc.constantFrom('daily', 'daily', 'daily', 'weekly', 'interval', 'cyclic', 'prn'),
    times: fc.subarray(TIMES, { minLength: 1, maxLength: 3 }),
    weekdays: fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 }),
    intervalDays: fc.integer({ min: 1, max: 10 }),
    activeDays: fc.integer({ min: 1, max: 24 }),
    pauseDays: fc.integer({ min: 1, max: 14 }),
    startDate: createDateArbitrary(-30, 10),
    endDate: fc.option(createDateArbitrary(10, 60), { freq: 2 }),
  }),
});

const doseLogArbitrary = fc
  .record({
    medicationId: fc.constantFrom('0', '1', '2', '3'),
    date: createDateArbitrary(0, 10),
    time: fc.constantFrom(...TIMES),
  })
  .map(buildDoseLog);

/** Launches are not in order, so the clock also moves backwards. */
const launchArbitrary = fc.record({
  timeZone: fc.constantFrom(...ZONES),
  now: fc
    .nat(10 * 24 * 4)
    .map(quarterHours => new Date(Date.parse(BASE_DATE) + quarterHours * 900_000)),
});

const scenarioArbitrary = fc.record({
  followsWallClock: fc.boolean(),
  medications: fc
    .array(medicationArbitrary, { minLength: 1, maxLength: 4 })
    .map(list => list.map((fields, index) => buildMedication({ ...fields, id: String(index) }))),
  doseLogs: fc.uniqueArray(doseLogArbitrary, { selector: getDoseKey, maxLength: 30, size: 'max' }),
  launches: fc.array(launchArbitrary, { minLength: 1, maxLength: 3 }),
});

interface Observation {
  pending: Reminder[];
  records: RecordArrays;
  now: Date;
}

/** Calls `checkInvariant` after each launch of each generated scenario. */
function assertAfterEachLaunch(checkInvariant: (observation: Observation) => void): Promise<void> {
  return fc.assert(
    fc.asyncProperty(scenarioArbitrary, async ({ followsWallClock, launches, ...records }) => {
      const services = createFakeServices(`${BASE_DATE}T00:00Z`);
      const scheduler = Object.assign(services.reminderScheduler, { followsWallClock });
      await openStoreWithReminders({ services, records });
      for (const { timeZone, now } of launches) {
        setTimeZone(timeZone);
        services.clock.setNow(now);
        const store = await restartProcess(services).loadStore();
        await scheduler.deliverDueNotifications();
        await store.dispatch(handleAppOpen());
        await yieldToEventLoop();
        const pending = scheduler.getPendingNotifications().map(({ reminder }) => reminder);
        checkInvariant({ pending, records: await readStoredRecords(services.storage), now });
      }
    }),
    { numRuns: 50 }
  );
}

const getLastCheckedDate = (now: Date) => addLocalDays(toLocalDate(now), CHECKED_DAYS);

function listRemindedDoseKeys({ pending, now }: Observation): string[] {
  const lastDate = getLastCheckedDate(now);
  return pending
    .filter(({ date }) => date <= lastDate)
    .flatMap(({ date: firstDate, time, repeatsDaily, recordIds }) =>
      listDates(firstDate, repeatsDaily ? lastDate : firstDate).flatMap(date =>
        recordIds.map(medicationId => getDoseKey({ medicationId, date, time }))
      )
    );
}

function listUpcomingDoses({ records, now }: Observation) {
  const medications = records.medications.filter(({ remindersOn }) => remindersOn);
  const loggedKeys = new Set(records.doseLogs.map(getDoseKey));
  return listAllScheduledDoses(
    medications,
    addLocalDays(toLocalDate(now), -1),
    getLastCheckedDate(now)
  ).filter(dose => dose.scheduledAt > now.toISOString() && !loggedKeys.has(getDoseKey(dose)));
}

describe('pending reminders under any schedules, time zones and clock changes', () => {
  it('number at most 60', () =>
    assertAfterEachLaunch(({ pending }) => {
      expect(pending.length).toBeLessThanOrEqual(60);
    }));

  it('are never in the past', () =>
    assertAfterEachLaunch(({ pending, now }) => {
      expect(pending.filter(({ fireAt }) => fireAt <= now.toISOString())).toEqual([]);
    }));

  it('fire when the wall clock shows the time of their dose', () =>
    assertAfterEachLaunch(({ pending }) => {
      for (const { date, time, fireAt } of pending.filter(({ kind }) => kind === 'dose')) {
        expect(fireAt).toBe(combineDateAndTime(date, time).toISOString());
      }
    }));

  it('cover no logged dose, pause day or stopped medication', () =>
    assertAfterEachLaunch(observation => {
      const upcomingKeys = new Set(listUpcomingDoses(observation).map(getDoseKey));

      expect(listRemindedDoseKeys(observation).filter(key => !upcomingKeys.has(key))).toEqual([]);
    }));

  it('cover no dose twice', () =>
    assertAfterEachLaunch(observation => {
      const remindedKeys = listRemindedDoseKeys(observation);

      expect(new Set(remindedKeys).size).toBe(remindedKeys.length);
    }));

  it('cover every upcoming dose until the cut-off', () =>
    assertAfterEachLaunch(observation => {
      const cutoffAt = observation.pending.find(({ kind }) => kind === 'openApp')?.fireAt;
      const remindedKeys = new Set(listRemindedDoseKeys(observation));
      const dosesBeforeCutoff = listUpcomingDoses(observation).filter(
        dose => cutoffAt === undefined || dose.scheduledAt < cutoffAt
      );

      expect(dosesBeforeCutoff.filter(dose => !remindedKeys.has(getDoseKey(dose)))).toEqual([]);
    }));
});
