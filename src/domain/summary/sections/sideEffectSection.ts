import { groupBy } from '@/utils/collections';
import { deduplicateNames, formatCount, joinParts, normalizeText } from '@/utils/text';

import type { CheckIn } from '../../checkIns/checkIn';
import { createMonthlyQuery } from '../../records/monthlyQuery';
import type { SectionContent } from '../summary';
import type { SummaryContext } from '../summaryContext';

interface SideEffectReport extends Pick<CheckIn, 'date' | 'medicationId'> {
  name: string;
  /** Equal for reports of one side effect of one medication. */
  key: string;
}

function listReports(checkIns: readonly CheckIn[]): SideEffectReport[] {
  return checkIns
    .filter(({ sideEffects }) => sideEffects.length > 0)
    .flatMap(({ date, medicationId, sideEffects }) =>
      deduplicateNames(sideEffects).map(name => ({
        date,
        medicationId,
        name,
        key: JSON.stringify([medicationId, normalizeText(name)]),
      }))
    );
}

const listAllReports = createMonthlyQuery(listReports);

/** The count covers the range; the first date can precede it, so that onset is not misreported. */
export function buildSideEffectSection(context: SummaryContext): SectionContent {
  const { sources, dayCount, formatter, excludedMedicationIds } = context;
  const reportsInRange = listReports(context.productCheckIns)
    .filter(({ medicationId }) => !excludedMedicationIds.some(id => id === medicationId))
    .filter(({ name }) => !context.mentionsExcludedMedication(name));
  const allReports = reportsInRange.length > 0 ? listAllReports(sources.checkIns) : [];

  const rows = [...groupBy(reportsInRange, ({ key }) => key).values()]
    .sort((left, right) => right.length - left.length)
    .map(group => {
      const firstReport = allReports.find(({ key }) => key === group[0].key) ?? group[0];
      const medication = sources.medications.find(({ id }) => id === firstReport.medicationId);
      const frequencyText = joinParts([
        `${formatCount(group.length, 'time')} in ${formatCount(dayCount, 'day')}`,
        `first noted ${formatter.formatDate(firstReport.date)}`,
      ]);
      return { label: firstReport.name, values: [medication?.name ?? '', frequencyText] };
    });
  return { title: 'Side effects', layout: 'table', rows };
}
