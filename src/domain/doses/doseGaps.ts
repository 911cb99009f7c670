import type { Medication } from '../medications/medication';
import { addLocalDays, toLocalNoon, type LocalDate } from '../time/localDate';

import { listDosesOnDate } from './schedule';
import { listNextDoses } from './upcomingDoses';

export interface DoseGap {
  medication: Medication;
  nextDoseDate: LocalDate;
}

/** Excludes from Today a dose that is months or years ahead, such as a coil replacement. */
const LOOKAHEAD_DAY_COUNT = 28;

/** Lists the active medications that have no dose on `today` and one within the lookahead. */
export function listDoseGaps(medications: readonly Medication[], today: LocalDate): DoseGap[] {
  const lastDate = addLocalDays(today, LOOKAHEAD_DAY_COUNT);
  return medications.flatMap(medication => {
    if (medication.status === 'stopped' || listDosesOnDate(medication, today).length > 0) return [];
    const [nextDose] = listNextDoses(medication.regimens, toLocalNoon(today), 1);
    return nextDose && nextDose.date <= lastDate ? { medication, nextDoseDate: nextDose.date } : [];
  });
}
