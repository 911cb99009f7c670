import { compareStrings } from '@/utils/collections';

import type { Appointment } from '../appointments/appointment';
import { listFlowDays, type FlowDay } from '../bleeding/flowDays';
import type { CheckIn } from '../checkIns/checkIn';
import type { DoseLog } from '../doses/doseLog';
import { listLifeStages, type LifeStage } from '../lifeStages/lifeStages';
import type { Medication } from '../medications/medication';
import { listRegimenChanges, type RegimenChange } from '../medications/regimenChanges';
import { checkInsAdapter, doseLogsAdapter, type RecordCollections } from '../records/records';
import type { DateFormatter } from '../time/dateFormatter';
import { countDaysBetween, type DateRange } from '../time/localDate';

import { createMentionTest } from './medicationMentions';
import type { SectionKey, SummaryRequest } from './summary';

export type SummarySources = Omit<RecordCollections, 'experiments'>;

export interface MedicationHistory {
  medication: Medication;
  /** Up to `range.toDate`, oldest first. */
  changes: RegimenChange[];
}

export interface NamedChange extends RegimenChange {
  medicationName: string;
}

/** The input of every section, with the request's exclusions applied. */
export interface SummaryContext {
  /** Unfiltered: a section that reads these must apply the exclusions itself. */
  sources: SummarySources;
  formatter: DateFormatter;
  appointment: Appointment | undefined;
  range: DateRange;
  dayCount: number;
  lifeStages: LifeStage[];
  medicationHistories: MedicationHistory[];
  excludedMedicationIds: readonly string[];
  mentionsExcludedMedication: (text: string) => boolean;
  isSectionIncluded: (key: SectionKey) => boolean;
  /** This and the remaining lists hold the records in `range`, oldest first. */
  dailyCheckIns: CheckIn[];
  productCheckIns: CheckIn[];
  doseLogs: DoseLog[];
  /** Empty when the `bleeding` section is excluded. */
  flowDays: FlowDay[];
  /** Empty when the `changes` section is excluded. */
  changes: NamedChange[];
}

function listNames(medications: readonly Medication[]): string[] {
  return medications.map(({ name }) => name);
}

function listChangesInRange(histories: MedicationHistory[], range: DateRange): NamedChange[] {
  return histories
    .flatMap(({ medication, changes }) =>
      changes
        .filter(({ date }) => date >= range.fromDate)
        .map(change => ({ ...change, medicationName: medication.name }))
    )
    .sort((left, right) => compareStrings(left.date, right.date));
}

export function createSummaryContext(
  sources: SummarySources,
  { range, appointment, excludedSectionKeys = [], excludedMedicationIds = [] }: SummaryRequest,
  formatter: DateFormatter
): SummaryContext {
  const isSectionIncluded = (key: SectionKey) => !excludedSectionKeys.includes(key);
  const medications = sources.medications.filter(({ id }) => !excludedMedicationIds.includes(id));
  const mentionsExcludedMedication = createMentionTest(
    listNames(sources.medications.filter(({ id }) => excludedMedicationIds.includes(id))),
    listNames(medications)
  );
  const redactText = (text: string) => (mentionsExcludedMedication(text) ? '' : text);

  const medicationHistories = medications.map(({ reason, stopReason, ...fields }) => {
    const medication = {
      ...fields,
      reason: redactText(reason),
      stopReason: redactText(stopReason),
    };
    const changes = listRegimenChanges(medication, formatter);
    return { medication, changes: changes.filter(({ date }) => date <= range.toDate) };
  });
  const checkIns = checkInsAdapter.listInRange(sources.checkIns, range);

  return {
    sources,
    formatter,
    appointment,
    range,
    dayCount: countDaysBetween(range.fromDate, range.toDate) + 1,
    lifeStages: listLifeStages(sources.events),
    medicationHistories,
    excludedMedicationIds,
    mentionsExcludedMedication,
    isSectionIncluded,
    dailyCheckIns: checkIns.filter(({ type }) => type === 'daily'),
    productCheckIns: checkIns.filter(({ type }) => type === 'product'),
    doseLogs: doseLogsAdapter.listInRange(sources.doseLogs, range),
    flowDays: isSectionIncluded('bleeding') ? listFlowDays(sources, range) : [],
    changes: isSectionIncluded('changes') ? listChangesInRange(medicationHistories, range) : [],
  };
}
