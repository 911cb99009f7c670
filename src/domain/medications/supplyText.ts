import { formatCount } from '@/utils/text';

import type { DateFormatter } from '../time/dateFormatter';
import { countDaysBetween, type LocalDate } from '../time/localDate';

import { formatAmount, formatPluralUnit } from './doseUnits';
import type { Regimen } from './medication';
import { getNearestRegimen } from './regimens';
import { getSupplyUnit, roundQuantity, type Supply } from './supply';

/** "tablets", "doses of 100 µg" */
export function describeSupplyUnit(regimen: Regimen): string {
  const { doseAmount, doseUnit } = regimen;
  return getSupplyUnit(regimen).name === doseUnit
    ? formatPluralUnit(doseUnit)
    : `doses of ${formatAmount(doseAmount, doseUnit)}`;
}

/** "12 tablets left", "28 doses left (2800 µg)" */
export function describeRemainingSupply(supply: Supply, today: LocalDate): string {
  const regimen = getNearestRegimen(supply.medication, today);
  const quantityText = formatAmount(supply.remainingQuantity, regimen.doseUnit);
  const unit = getSupplyUnit(regimen);
  if (unit.name === regimen.doseUnit) return `${quantityText} left`;
  const doseCount = Math.floor(roundQuantity(supply.remainingQuantity / unit.size));
  return `${formatCount(doseCount, 'dose')} left (${quantityText})`;
}

/** "Runs out in 4 days, on 12 Jan 2027"; empty without a run-out date. */
export function describeRunOut(
  { runOutDate }: Supply,
  today: LocalDate,
  formatter: DateFormatter
): string {
  if (runOutDate === null) return '';
  if (runOutDate === today) return 'Runs out today';
  const dayCount = countDaysBetween(today, runOutDate);
  return `Runs out in ${formatCount(dayCount, 'day')}, on ${formatter.formatDate(runOutDate)}`;
}
