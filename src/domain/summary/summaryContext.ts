import type { Appointment } from '../appointments/appointment';
import { listFlowDays, type FlowDay } from '../bleeding/flowDays';
import type { CheckIn } from '../checkIns/checkIn';
import type { DoseLog } from '../doses/doseLog';
import { listLifeStages, type LifeStage } from '../lifeStages/lifeStages';
import type { Medication } from '../medications/medication';
import { checkInsAdapter, doseLogsAdapter, type RecordCollections } from '../records/records';
import type { DateFormatter } from '../time/dateFormatter';
import { countRangeDays, MINIMUM_DATE, type DateRange } from '../time/localDate';
import { listNamedChanges, type NamedChange } from '../trends/namedChanges';
import { listSymptomHistories, type SymptomHistory } from '../trends/symptomHistories';

import { createMentionMatcher } from './medicationMentions';
import type { SectionKey, SummaryRequest } from './summary';

export type SummarySources = Omit<RecordCollections, 'experiments'>;

/** The input of every section, with the request's exclusions applied. */
export interface SummaryContext {
  /** Unfiltered: a section that reads these must apply the exclusions itself. */
  sources: SummarySources;
  formatter: DateFormatter;
  appointment: Appointment | undefined;
  range: DateRange;
  dayCount: number;
  lifeStages: LifeStage[];
  medications: Medication[];
  /** Every change of `medications` up to `range.toDate`, oldest first. */
  lifetimeChanges: NamedChange[];
  /** Most frequent in `range` first. Empty when the `symptoms` section is excluded. */
  symptoms: SymptomHistory[];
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

export function createSummaryContext(
  sources: SummarySources,
  { range, appointment, excludedSectionKeys = [], excludedMedicationIds = [] }: SummaryRequest,
  formatter: DateFormatter
): SummaryContext {
  const isSectionIncluded = (key: SectionKey) => !excludedSectionKeys.includes(key);
  const includedMedications = sources.medications.filter(
    ({ id }) => !excludedMedicationIds.includes(id)
  );
  const mentionsExcludedMedication = createMentionMatcher(
    listNames(sources.medications.filter(({ id }) => excludedMedicationIds.includes(id))),
    listNames(includedMedications)
  );
  const redactText = (text: string) => (mentionsExcludedMedication(text) ? '' : text);

  const medications = includedMedications.map(medication => ({
    ...medication,
    reason: redactText(medication.reason),
    stopReason: redactText(medication.stopReason),
  }));
  const lifetimeChanges = listNamedChanges(
    medications,
    { ...range, fromDate: MINIMUM_DATE },
    formatter
  );
  const changes = lifetimeChanges.filter(
    ({ date, hasExactDate }) => hasExactDate && date >= range.fromDate
  );
  const checkIns = checkInsAdapter.listInRange(sources.checkIns, range);
  const dailyCheckIns = checkIns.filter(({ type }) => type === 'daily');
  const symptoms = listSymptomHistories(dailyCheckIns).filter(
    ({ name }) => !mentionsExcludedMedication(name)
  );

  return {
    sources,
    formatter,
    appointment: appointment && {
      ...appointment,
      clinicianType: redactText(appointment.clinicianType),
    },
    range,
    dayCount: countRangeDays(range),
    lifeStages: listLifeStages(sources.events),
    medications,
    lifetimeChanges,
    symptoms: isSectionIncluded('symptoms') ? symptoms : [],
    excludedMedicationIds,
    mentionsExcludedMedication,
    isSectionIncluded,
    dailyCheckIns,
    productCheckIns: checkIns.filter(({ type }) => type === 'product'),
    doseLogs: doseLogsAdapter.listInRange(sources.doseLogs, range),
    flowDays: isSectionIncluded('bleeding') ? listFlowDays(sources, range) : [],
    changes: isSectionIncluded('changes') ? changes : [],
  };
}
