import { joinParts } from '@/utils/text';

import { getCycleDay } from '../doses/schedule';
import type { DateFormatter } from '../time/dateFormatter';
import type { LocalDate } from '../time/localDate';

import { formatCourseDate } from './courseDates';
import type { Medication, Regimen } from './medication';
import { getFirstRegimen, getLastRegimen, getNearestRegimen, isMedicationActive } from './regimens';

/** "since 4 Jan 2027", "from 1 Feb 2027", "2 Nov 2026 – 3 Jan 2027" */
export function describeRegimenDates(
  medication: Medication,
  { startDate, endDate }: Regimen,
  today: LocalDate,
  formatter: DateFormatter
): string {
  const startText = formatCourseDate(medication, startDate, formatter);
  if (endDate === null) return `${startDate > today ? 'from' : 'since'} ${startText}`;
  const endText = formatCourseDate(medication, endDate, formatter);
  return joinParts([startText, endText !== startText && endText], ' – ');
}

function describeCycleDay(regimen: Regimen, today: LocalDate): string {
  const cycleDay = getCycleDay(regimen, today);
  const activeDays = regimen.activeDays ?? 1;
  return cycleDay <= activeDays
    ? `Day ${cycleDay} of ${activeDays}`
    : `Break, day ${cycleDay - activeDays} of ${regimen.pauseDays ?? 0}`;
}

/** "Stopped 3 Jan 2027: Headaches", "Starts 1 Feb 2027", "Day 12 of 21"; empty when ongoing. */
export function describeMedicationStatus(
  medication: Medication,
  today: LocalDate,
  formatter: DateFormatter
): string {
  const formatDate = (date: LocalDate) => formatCourseDate(medication, date, formatter);
  const { endDate } = getLastRegimen(medication);
  if (!isMedicationActive(medication, today)) {
    const stopText = joinParts(['Stopped', endDate && formatDate(endDate)], ' ');
    return joinParts([stopText, medication.stopReason], ': ');
  }
  const regimen = getNearestRegimen(medication, today);
  if (regimen.startDate > today) {
    const verb = regimen === getFirstRegimen(medication) ? 'Starts' : 'Resumes';
    return `${verb} ${formatDate(regimen.startDate)}`;
  }
  const plannedRegimen = medication.regimens.find(({ startDate }) => startDate > today);
  return joinParts([
    regimen.scheduleType === 'cyclic' && describeCycleDay(regimen, today),
    plannedRegimen && `Changes ${formatDate(plannedRegimen.startDate)}`,
    endDate && `Last day ${formatDate(endDate)}`,
  ]);
}
