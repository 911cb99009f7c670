import { buildMedication } from '@tests/support/builders';
import { openStoreWithReminders } from '@tests/support/reminders';

export const TITLE = 'Your 08:00 dose';
export const SLOT = { medicationIds: ['medication-1'], date: '2027-01-08', time: '08:00' };
export const REPEATING_MEDICATION = buildMedication();
export const ONE_OFF_MEDICATION = buildMedication({ regimen: { endDate: '2027-12-31' } });

export function scheduleReminders(...medications: ReturnType<typeof buildMedication>[]) {
  return openStoreWithReminders({ now: '2027-01-08T07:00', records: { medications } });
}
