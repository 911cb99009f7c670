import { addMinutes } from 'date-fns/addMinutes';
import { subHours } from 'date-fns/subHours';

import { groupBy } from '@/utils/collections';

import { getDoseKey } from '../doses/doseLog';
import type { ScheduledDose } from '../doses/schedule';
import { listUnansweredDoses, type DoseRecords } from '../doses/unansweredDoses';
import type { Instant } from '../time/localDate';

import { MAX_DELIVERY_DELAY_HOURS, toFireAt, type Reminder } from './reminder';

export const SNOOZE_MINUTES = 10;

export interface Snooze extends Pick<ScheduledDose, 'medicationId' | 'date' | 'time'> {
  fireAt: Instant;
}

/** Snoozes `doses` from `now`, replacing their earlier snoozes and dropping expired ones. */
export function addSnoozes(
  snoozes: readonly Snooze[],
  doses: readonly ScheduledDose[],
  now: Date
): Snooze[] {
  const fireAt = toFireAt(addMinutes(now, SNOOZE_MINUTES));
  const expiryCutoffAt = subHours(now, MAX_DELIVERY_DELAY_HOURS).toISOString();
  const doseKeys = doses.map(getDoseKey);
  return [
    ...snoozes.filter(
      snooze => snooze.fireAt > expiryCutoffAt && !doseKeys.includes(getDoseKey(snooze))
    ),
    ...doses.map(({ medicationId, date, time }) => ({ medicationId, date, time, fireAt })),
  ];
}

/** Plans one reminder for the doses that were snoozed together and are still unanswered. */
export function planSnoozeReminders(snoozes: readonly Snooze[], records: DoseRecords): Reminder[] {
  const groups = groupBy(snoozes, ({ time, date, fireAt }) => `snooze/${time}/${date}/${fireAt}`);
  return [...groups].flatMap(([id, group]): Reminder[] => {
    const { date, time, fireAt } = group[0];
    const medicationIds = group.map(snooze => snooze.medicationId);
    const doses = listUnansweredDoses({ medicationIds, date, time }, records);
    if (doses.length === 0) return [];
    const recordIds = doses.map(dose => dose.medicationId);
    return [{ id, kind: 'snooze', fireAt, repeatsDaily: false, date, time, recordIds }];
  });
}
