import { groupBy } from '@/utils/collections';

import type { DailyValue } from '../charts/chartPoints';
import type { CheckIn } from '../checkIns/checkIn';
import { calculateAdherence } from '../doses/adherence';
import type { DoseLog } from '../doses/doseLog';
import type { Medication } from '../medications/medication';

import {
  createPercentScale,
  createRatingScale,
  toDailyValues,
  type TrendSeries,
} from './trendSeries';

const BENEFIT_SCALE = createRatingScale(0, 10, '0 none, 10 the most');
const ADHERENCE_SCALE = createPercentScale('% of scheduled doses taken');

export function listBenefitSeries(
  medications: readonly Medication[],
  checkIns: readonly CheckIn[]
): TrendSeries[] {
  const checkInsByMedicationId = groupBy(checkIns, checkIn => checkIn.medicationId);
  return medications.map(({ id, name }) => ({
    key: id,
    label: name,
    summaryPrefix: `${name} benefit averaged`,
    scale: BENEFIT_SCALE,
    values: toDailyValues(checkInsByMedicationId.get(id) ?? [], checkIn => checkIn.benefit),
  }));
}

/** Each day is weighted by its dose count, so a mean equals the adherence of the same logs. */
function listDailyAdherence(doseLogs: readonly DoseLog[]): DailyValue[] {
  return [...groupBy(doseLogs, log => log.date)].flatMap(([date, dayLogs]) => {
    const { takenCount, skippedCount, missedCount } = calculateAdherence(dayLogs);
    const doseCount = takenCount + skippedCount + missedCount;
    return doseCount === 0
      ? []
      : { date, value: (100 * takenCount) / doseCount, weight: doseCount };
  });
}

export function listAdherenceSeries(
  medications: readonly Medication[],
  doseLogs: readonly DoseLog[]
): TrendSeries[] {
  const logsByMedicationId = groupBy(doseLogs, log => log.medicationId);
  return medications.map(({ id, name }) => ({
    key: id,
    label: name,
    summaryPrefix: `${name} adherence was`,
    scale: ADHERENCE_SCALE,
    values: listDailyAdherence(logsByMedicationId.get(id) ?? []),
  }));
}
