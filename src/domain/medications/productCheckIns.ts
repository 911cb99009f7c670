import { groupBy } from '@/utils/collections';
import { normalizeText } from '@/utils/text';

import type { CheckIn } from '../checkIns/checkIn';
import { createMonthlyQuery } from '../records/monthlyQuery';
import type { RecordCollections } from '../records/records';
import type { LocalDate } from '../time/localDate';

interface SideEffectSummary {
  name: string;
  checkInCount: number;
  lastDate: LocalDate;
}

const listLinkedCheckIns = createMonthlyQuery((checkIns: readonly CheckIn[]) =>
  checkIns.filter(checkIn => checkIn.medicationId !== null)
);

/** Lists the check-ins of one medication, newest first. */
export function listProductCheckIns(
  checkIns: RecordCollections['checkIns'],
  medicationId: string
): CheckIn[] {
  return listLinkedCheckIns(checkIns)
    .filter(checkIn => checkIn.medicationId === medicationId)
    .reverse();
}

/** Counts each side effect in `checkIns`, which are newest first. The most frequent comes first. */
export function summarizeSideEffects(checkIns: readonly CheckIn[]): SideEffectSummary[] {
  const occurrences = checkIns.flatMap(({ date, sideEffects }) =>
    sideEffects.map(name => ({ name, date }))
  );
  return [...groupBy(occurrences, ({ name }) => normalizeText(name)).values()]
    .map(group => ({ name: group[0].name, checkInCount: group.length, lastDate: group[0].date }))
    .sort((left, right) => right.checkInCount - left.checkInCount);
}
