import type { NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';

import type { ExperimentTemplate } from '@/domain/experiments/experimentTemplates';
import type { RegimenTarget } from '@/domain/medications/forms/regimenForm';
import type { DateRange, LocalDate } from '@/domain/time/localDate';

export type TabRootName = 'Today' | 'Timeline' | 'Medications' | 'Appointments' | 'More';

interface RouteParams extends Record<TabRootName, undefined> {
  AppointmentDetail: { appointmentId: string };
  /** Without `appointmentId` it creates an appointment, which starts with `bringUpEventId`. */
  AppointmentEdit: { appointmentId?: string; bringUpEventId?: string } | undefined;
  AppointmentQuestions: { appointmentId: string };
  AppointmentOutcome: { appointmentId: string };
  BringUpPicker: { appointmentId: string };
  Summary: { appointmentId?: string } | undefined;
  ShareReport: { appointmentId?: string; range: DateRange };

  Backup: undefined;
  CsvExport: undefined;
  DeleteAllData: undefined;
  Restore: undefined;

  DailyCheckIn: { date: LocalDate };
  ProductCheckIn: { checkInId?: string; medicationId?: string } | undefined;

  CalendarDay: { date: LocalDate };
  BleedingHistory: undefined;
  Trends: undefined;
  Measurements: undefined;
  MeasurementHistory: { seriesKey: string };
  /** `sampleId` edits a measurement. A new one takes `date`, and the name and unit of `templateSampleId`. */
  MeasurementEdit: { sampleId?: string; templateSampleId?: string; date?: LocalDate } | undefined;

  HealthImport: undefined;
  FileImport: undefined;

  About: undefined;
  Disclaimer: undefined;
  Privacy: undefined;
  UrgentHelp: undefined;

  MedicationDetail: { medicationId: string };
  MedicationEdit: { medicationId: string } | undefined;
  MedicationStop: { medicationId: string };
  MedicationCheckIns: { medicationId: string };
  /** `startDate` identifies the regimen to correct, and defaults to that of the last one. */
  RegimenEdit: { medicationId: string; mode: RegimenTarget['mode']; startDate?: LocalDate };
  SupplyEdit: { medicationId: string };
  DoseHistory: { medicationId: string };
  DoseAdd: { medicationId: string; date?: LocalDate };
  DoseEdit: { doseLogId: string };

  Paywall: undefined;
  Subscription: undefined;
  Terms: undefined;
  Experiments: undefined;
  ExperimentSetup: { template: ExperimentTemplate };
  ExperimentDetail: { experimentId: string };

  ReminderSettings: undefined;

  EventDetail: { eventId: string };
  /** `eventId` edits that event; `date` is the initial date of a new note. */
  NoteEdit: { eventId?: string; date?: LocalDate } | undefined;
  LifeStageEdit: { eventId: string } | undefined;
}

/** A mapped type, because React Navigation does not accept an interface as a param list. */
export type StackParamList = { [Name in keyof RouteParams]: RouteParams[Name] };

export type TabParamList = Record<
  `${TabRootName}Tab`,
  NavigatorScreenParams<StackParamList> | undefined
>;

export type RootParamList = Record<'Welcome', undefined> &
  Record<'Tabs', NavigatorScreenParams<TabParamList> | undefined>;

export type AppScreenProps<Name extends keyof StackParamList> = StackScreenProps<
  StackParamList,
  Name
>;
