import { joinParts } from '@/utils/text';

import type { LocalDate } from '../../time/localDate';
import { getEffectiveDate } from '../../trends/namedChanges';
import { MAXIMUM_SEVERITY, type SymptomHistory } from '../../trends/symptomHistories';
import type { SectionContent } from '../summary';
import type { SummaryContext } from '../summaryContext';
import { formatDayRatio } from '../summaryText';

const MAX_SYMPTOM_ROWS = 6;

interface Column {
  label: string;
  includesDate: (date: LocalDate) => boolean;
}

/** Returns the effective date of the latest change that has a logged day on each side. */
function findComparisonDate({ changes, dailyCheckIns }: SummaryContext): LocalDate | undefined {
  return changes
    .map(getEffectiveDate)
    .filter(changeDate => dailyCheckIns.some(({ date }) => date < changeDate))
    .filter(changeDate => dailyCheckIns.some(({ date }) => date >= changeDate))
    .sort()
    .pop();
}

function listColumns(comparisonDate: LocalDate | undefined, context: SummaryContext): Column[] {
  const totalColumn = { label: 'All logged days', includesDate: () => true };
  if (comparisonDate === undefined) return [totalColumn];
  const dateText = context.formatter.formatDayAndMonth(comparisonDate);
  return [
    totalColumn,
    { label: `Before ${dateText}`, includesDate: date => date < comparisonDate },
    { label: `From ${dateText}`, includesDate: date => date >= comparisonDate },
  ];
}

function describeComparison(comparisonDate: LocalDate, context: SummaryContext): string {
  const names = context.changes
    .filter(change => getEffectiveDate(change) === comparisonDate)
    .map(({ medicationName, kind }) => `${medicationName} was ${kind}`);
  return `Before and after ${names.join(' and ')}.`;
}

/** "12 of 40 days, 3 severe". Days imported without a severity are counted as not rated. */
function describeFrequency(
  symptom: SymptomHistory,
  column: Column,
  context: SummaryContext
): string {
  const loggedDays = context.dailyCheckIns.filter(({ date }) => column.includesDate(date));
  const presentDays = symptom.days.filter(({ date }) => column.includesDate(date));
  const severeDays = presentDays.filter(({ severity }) => severity === MAXIMUM_SEVERITY);
  const unratedDays = presentDays.filter(({ severity }) => severity === null);
  const isUnrated = unratedDays.length > 0 && unratedDays.length === presentDays.length;
  return joinParts(
    [
      formatDayRatio(presentDays.length, loggedDays.length),
      !isUnrated && `${severeDays.length} severe`,
      unratedDays.length > 0 && `${unratedDays.length} not rated`,
    ],
    ', '
  );
}

export function buildSymptomSection(context: SummaryContext): SectionContent {
  const { symptoms } = context;
  const comparisonDate = findComparisonDate(context);
  const columns = listColumns(comparisonDate, context);
  const notes = [
    symptoms.length > MAX_SYMPTOM_ROWS &&
      `The ${MAX_SYMPTOM_ROWS} most frequent of ${symptoms.length} recorded.`,
    comparisonDate && describeComparison(comparisonDate, context),
  ];
  return {
    title: 'Main symptoms',
    layout: 'table',
    note: joinParts(notes, ' '),
    columnLabels: columns.map(({ label }) => label),
    rows: symptoms.slice(0, MAX_SYMPTOM_ROWS).map(symptom => ({
      label: symptom.name,
      values: columns.map(column => describeFrequency(symptom, column, context)),
    })),
  };
}
