import { joinParts } from '@/utils/text';

import type { DateFormatter } from '../time/dateFormatter';
import type { LocalDate } from '../time/localDate';

import { haveSameAmounts, haveSameDosing, haveSameSchedule } from './dosing';
import type { Medication, Regimen } from './medication';
import { areAdjacent } from './regimens';
import { describeAmounts, describeSchedule } from './regimenText';

export interface RegimenChange {
  medicationId: string;
  /** The first day of the new regimen; for a stop, the last day of the old one. */
  date: LocalDate;
  kind: 'started' | 'changed' | 'stopped' | 'resumed';
  description: string;
}

/** Adjacent regimens with the same dosing are a stop and a resume on the next day. */
function isDosingChange(earlier: Regimen, later: Regimen): boolean {
  return areAdjacent(earlier, later) && !haveSameDosing(earlier, later);
}

function describeDosingChange(earlier: Regimen, later: Regimen, formatter: DateFormatter): string {
  const oldSchedule = describeSchedule(earlier, formatter);
  const newSchedule = describeSchedule(later, formatter);
  const amountText = `Dose changed from ${describeAmounts(earlier, formatter)} to ${describeAmounts(later, formatter)}`;
  const scheduleText =
    oldSchedule === newSchedule
      ? `Dose days moved, still ${newSchedule}`
      : `Schedule changed from ${oldSchedule} to ${newSchedule}`;
  return joinParts(
    [
      !haveSameAmounts(earlier, later) && amountText,
      !haveSameSchedule(earlier, later) && scheduleText,
    ],
    '. '
  );
}

function describeStart(
  previous: Regimen | undefined,
  regimen: Regimen,
  formatter: DateFormatter
): Pick<RegimenChange, 'kind' | 'description'> {
  if (previous && isDosingChange(previous, regimen)) {
    return { kind: 'changed', description: describeDosingChange(previous, regimen, formatter) };
  }
  const amounts = describeAmounts(regimen, formatter);
  return previous
    ? { kind: 'resumed', description: `Resumed at ${amounts}` }
    : { kind: 'started', description: `Started at ${amounts}` };
}

/**
 * Lists every start, change, stop and resume of `medication`, oldest first, planned ones
 * included. `stopReason` belongs to the final stop only.
 */
export function listRegimenChanges(
  medication: Medication,
  formatter: DateFormatter
): RegimenChange[] {
  const { id: medicationId, regimens, stopReason } = medication;
  const changes: RegimenChange[] = [];
  regimens.forEach((regimen, index) => {
    const start = describeStart(regimens[index - 1], regimen, formatter);
    changes.push({ medicationId, date: regimen.startDate, ...start });

    const next = regimens[index + 1];
    if (regimen.endDate === null || (next && isDosingChange(regimen, next))) return;
    const description = joinParts(['Stopped', !next && stopReason], ': ');
    changes.push({ medicationId, date: regimen.endDate, kind: 'stopped', description });
  });
  return changes;
}
