import type { Appointment } from '../appointments/appointment';
import type { DailyValue } from '../charts/chartPoints';
import type { DateRange, LocalDate } from '../time/localDate';

export type SectionKey =
  | 'overview'
  | 'questions'
  | 'bringUp'
  | 'flagged'
  | 'checkIns'
  | 'medications'
  | 'changes'
  | 'stopped'
  | 'symptoms'
  | 'bleeding'
  | 'sideEffects'
  | 'measurements';

export interface SummaryRequest {
  range: DateRange;
  /** Supplies the questions and the entries to bring up. */
  appointment?: Appointment;
  excludedSectionKeys?: readonly string[];
  excludedMedicationIds?: readonly string[];
}

/** All text is final and unescaped. `values` has one item per column, empty where it has no text. */
export interface SummaryRow {
  label: string;
  values: string[];
}

export interface SectionContent {
  title: string;
  /** A `figures` row has a value and its caption; a `numbered` row has only a label. */
  layout: 'figures' | 'numbered' | 'table';
  note?: string;
  columnLabels?: string[];
  rows: SummaryRow[];
}

export interface SummarySection extends SectionContent {
  key: SectionKey;
}

/** One row of daily bars. */
export interface ChartSeries {
  kind: 'symptom' | 'bleeding' | 'logged';
  label: string;
  values: DailyValue[];
  maximumValue: number;
}

export interface SummaryChart {
  series: ChartSeries[];
  /** One date for each row of the `changes` section, in the same order. */
  markerDates: LocalDate[];
}

export interface Summary {
  range: DateRange;
  rangeText: string;
  /** The clinician and date, when the request has an appointment. */
  appointmentText: string | null;
  /** True when the request excludes a section or a medication. */
  isSelection: boolean;
  /** Only sections with at least one row. */
  sections: SummarySection[];
  chart: SummaryChart | null;
}
