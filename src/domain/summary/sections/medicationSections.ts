import { compareStrings } from '@/utils/collections';
import { compareNames, joinParts } from '@/utils/text';

import { formatCourseDate } from '../../medications/courseDates';
import type { Medication } from '../../medications/medication';
import type { RegimenChange } from '../../medications/regimenChanges';
import { getNearestRegimen } from '../../medications/regimens';
import { describeRegimen } from '../../medications/regimenText';
import type { DateFormatter } from '../../time/dateFormatter';
import type { LocalDate } from '../../time/localDate';
import type { SectionContent, SummaryRow } from '../summary';
import type { SummaryContext } from '../summaryContext';

import { describeMedicationUse } from './medicationUse';

/** The latest uninterrupted use of a medication up to the end of the range. */
interface Course {
  medication: Medication;
  startDate: LocalDate;
  /** The latest dose or schedule change after `startDate`. */
  lastChangeDate: LocalDate | undefined;
  /** Undefined while active. */
  stop: RegimenChange | undefined;
}

function getLatestCourse(
  medication: Medication,
  { lifetimeChanges, range }: SummaryContext
): Course | null {
  const changes = lifetimeChanges.filter(({ medicationId }) => medicationId === medication.id);
  const start = changes.filter(({ kind }) => kind === 'started' || kind === 'resumed').pop();
  if (!start) return null;

  const isMarkedStopped = medication.status === 'stopped';
  const lastChange = changes[changes.length - 1];
  // A planned last day is still a day of use, unless `status` is `stopped`.
  const hasEnded =
    lastChange?.kind === 'stopped' && (lastChange.date < range.toDate || isMarkedStopped);
  return {
    medication,
    startDate: start.date,
    lastChangeDate: changes
      .filter(({ kind, date }) => kind === 'changed' && date > start.date)
      .pop()?.date,
    stop: hasEnded ? lastChange : undefined,
  };
}

function listCourses(context: SummaryContext): Course[] {
  return context.medications.flatMap(medication => getLatestCourse(medication, context) ?? []);
}

function describeCourseDates(
  { medication, startDate, lastChangeDate, stop }: Course,
  formatter: DateFormatter
): string {
  const formatDate = (date: LocalDate) => formatCourseDate(medication, date, formatter);
  if (stop) return `${formatDate(startDate)} – ${formatDate(stop.date)}`;
  return joinParts(
    [`Started ${formatDate(startDate)}`, lastChangeDate && `changed ${formatDate(lastChangeDate)}`],
    ', '
  );
}

function buildCourseRow(course: Course, context: SummaryContext): SummaryRow {
  const { medication, stop } = course;
  const { formatter, range } = context;
  const regimen = getNearestRegimen(medication, stop?.date ?? range.toDate);
  const reasonText = medication.reason && `Reason: ${medication.reason}`;
  return {
    label: medication.name,
    values: [
      `${describeRegimen(regimen, formatter)}\n${describeCourseDates(course, formatter)}`,
      joinParts([reasonText, stop?.description, describeMedicationUse(medication, context)], '\n'),
    ],
  };
}

/** With `excludedMedicationIds`, `title` is marked so that the list is not read as complete. */
function buildMedicationTable(
  title: string,
  rows: SummaryRow[],
  context: SummaryContext
): SectionContent {
  const isSelection = context.excludedMedicationIds.length > 0;
  return { title: isSelection ? `${title} (a selection)` : title, layout: 'table', rows };
}

function buildCourseTable(
  title: string,
  courses: Course[],
  context: SummaryContext
): SectionContent {
  const medicationIds = courses.map(({ medication }) => medication.id);
  const hasMissedDose = context.doseLogs.some(
    log => log.status === 'missed' && medicationIds.includes(log.medicationId)
  );
  const rows = courses.map(course => buildCourseRow(course, context));
  const note = hasMissedDose ? 'Missed means that no dose was recorded.' : undefined;
  return { ...buildMedicationTable(title, rows, context), note };
}

export function buildActiveMedicationSection(context: SummaryContext): SectionContent {
  const courses = listCourses(context)
    .filter(course => !course.stop)
    .sort((left, right) => compareNames(left.medication.name, right.medication.name));
  return buildCourseTable('Active medications', courses, context);
}

export function buildChangeSection(context: SummaryContext): SectionContent {
  const rows = context.changes.map(({ medicationName, date, description }) => ({
    label: medicationName,
    values: [context.formatter.formatDate(date), description],
  }));
  return buildMedicationTable('Medication changes', rows, context);
}

/** Covers the whole history, latest start first. */
export function buildStoppedMedicationSection(context: SummaryContext): SectionContent {
  const courses = listCourses(context)
    .filter(course => course.stop)
    .sort((left, right) => compareStrings(right.startDate, left.startDate));
  return buildCourseTable('Tried and stopped', courses, context);
}
