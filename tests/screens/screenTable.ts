import type { StackParamList } from '@/navigation/types';
import { enterText, pressButton, pressRadio } from '@tests/support/interactions';

export type RouteName = keyof StackParamList;

interface FormDefinition {
  /** Edits the form so that it is dirty and valid. */
  fillForm: () => Promise<void>;
  saveLabel?: string;
  savedMessage: string;
}

interface ScreenDefinition<Name extends RouteName> {
  title: string;
  /** Parameters that identify a record whose deletion closes the screen. */
  recordParams?: StackParamList[Name];
  /** Defaults to `recordParams`. */
  params?: StackParamList[Name];
  form?: FormDefinition;
}

const appointmentParams = { appointmentId: 'appointment-1' };
const medicationParams = { medicationId: 'medication-1' };

/** A route that is missing here is a type error. The ids are those in `openScreen.ts`. */
const SCREEN_TABLE: { [Name in RouteName]: ScreenDefinition<Name> } = {
  Today: { title: 'Today' },
  Timeline: { title: 'Timeline' },
  Medications: { title: 'Medications' },
  Appointments: { title: 'Appointments' },
  More: { title: 'More' },

  DailyCheckIn: {
    title: 'Daily check-in',
    params: { date: '2027-01-08' },
    form: { fillForm: () => pressRadio(/^Mood 4/), savedMessage: 'Check-in saved' },
  },
  ProductCheckIn: {
    title: 'Product check-in',
    params: medicationParams,
    recordParams: { checkInId: 'product-check-in-1' },
    form: { fillForm: () => pressRadio('Benefit 6 of 10'), savedMessage: 'Check-in saved' },
  },

  EventDetail: { title: 'Note', recordParams: { eventId: 'note-1' } },
  NoteEdit: {
    title: 'New note',
    params: undefined,
    recordParams: { eventId: 'note-1' },
    form: { fillForm: () => enterText('Title', 'Scan'), savedMessage: 'Note saved' },
  },
  LifeStageEdit: {
    title: 'New life stage',
    params: undefined,
    recordParams: { eventId: 'life-stage-1' },
    form: { fillForm: () => pressRadio('Menopause'), savedMessage: 'Life stage saved' },
  },
  CalendarDay: { title: '7 Jan 2027', params: { date: '2027-01-07' } },
  BleedingHistory: { title: 'Bleeding history' },
  Measurements: { title: 'Measurements' },
  MeasurementHistory: { title: 'Weight', recordParams: { seriesKey: '["weight","kg"]' } },
  MeasurementEdit: {
    title: 'New measurement',
    params: undefined,
    recordParams: { sampleId: 'sample-1' },
    form: { fillForm: () => enterText('Your weight', '70'), savedMessage: 'Measurement saved' },
  },
  Trends: { title: 'Trends' },

  MedicationDetail: { title: 'Levothyroxine', recordParams: medicationParams },
  MedicationEdit: {
    title: 'New medication',
    params: undefined,
    recordParams: medicationParams,
    form: { fillForm: () => enterText('Name', 'Iron'), savedMessage: 'Medication saved' },
  },
  MedicationStop: {
    title: 'Stop medication',
    recordParams: medicationParams,
    form: {
      fillForm: () => enterText('Reason (optional)', 'Course finished'),
      saveLabel: 'Stop medication',
      savedMessage: 'Stop recorded',
    },
  },
  MedicationCheckIns: { title: 'Product check-ins', recordParams: medicationParams },
  RegimenEdit: {
    title: 'Plan a change',
    recordParams: { ...medicationParams, mode: 'plan' },
    form: { fillForm: () => enterText('Amount', '2'), savedMessage: 'Change saved' },
  },
  SupplyEdit: {
    title: 'Track supply',
    recordParams: medicationParams,
    form: {
      fillForm: () => enterText('How many you have left', '28'),
      savedMessage: 'Supply saved',
    },
  },
  DoseHistory: { title: 'Dose history', recordParams: medicationParams },
  DoseAdd: {
    title: 'Add a dose',
    recordParams: medicationParams,
    form: { fillForm: () => pressRadio('Skipped'), savedMessage: 'Dose added' },
  },
  DoseEdit: {
    title: 'Edit dose',
    recordParams: { doseLogId: 'dose-log-1' },
    form: { fillForm: () => pressRadio('Skipped'), savedMessage: 'Dose saved' },
  },

  AppointmentDetail: { title: 'GP', recordParams: appointmentParams },
  AppointmentEdit: {
    title: 'New appointment',
    params: undefined,
    recordParams: appointmentParams,
    form: { fillForm: () => pressRadio('Midwife'), savedMessage: 'Appointment added' },
  },
  AppointmentQuestions: {
    title: 'Questions',
    recordParams: appointmentParams,
    form: { fillForm: () => enterText('Question 1', 'Why?'), savedMessage: 'Questions saved' },
  },
  AppointmentOutcome: {
    title: 'How did it go?',
    recordParams: appointmentParams,
    form: {
      fillForm: () => enterText('Outcome notes', 'Referred'),
      savedMessage: 'Outcome notes saved',
    },
  },
  BringUpPicker: { title: 'Bring up', recordParams: appointmentParams },
  Summary: { title: 'Health summary', recordParams: appointmentParams },
  ShareReport: {
    title: 'Share report',
    recordParams: { ...appointmentParams, range: { fromDate: '2027-01-01', toDate: '2027-01-08' } },
  },

  Experiments: { title: 'Experiments' },
  ExperimentSetup: {
    title: 'New experiment',
    params: {
      template: { question: 'Does a walk change mood?', metric: 'mood', guidance: 'Walk daily.' },
    },
    form: {
      async fillForm() {
        await pressButton(/^Trial/);
        await pressRadio('7 days');
      },
      saveLabel: 'Start experiment',
      savedMessage: 'Experiment saved',
    },
  },
  ExperimentDetail: { title: 'Experiment', recordParams: { experimentId: 'experiment-1' } },
  Paywall: { title: 'Perennial Pro' },
  Subscription: { title: 'Subscription' },
  Terms: { title: 'Terms of use' },

  Backup: { title: 'Backup and restore' },
  CsvExport: { title: 'Export as CSV' },
  Restore: { title: 'Restore a backup' },
  DeleteAllData: { title: 'Delete all data' },
  HealthImport: { title: 'Health import' },
  FileImport: { title: 'Import from another app' },
  ReminderSettings: { title: 'Reminders' },
  About: { title: 'About' },
  Disclaimer: { title: 'Disclaimer' },
  Privacy: { title: 'Privacy' },
  UrgentHelp: { title: 'Get urgent help' },
};

export const SCREENS = (Object.keys(SCREEN_TABLE) as RouteName[]).map(name => ({
  name,
  params: SCREEN_TABLE[name].recordParams,
  ...SCREEN_TABLE[name],
}));

export const FORMS = SCREENS.flatMap(({ name, params, form }) =>
  form ? [{ name, params, saveLabel: 'Save', ...form }] : []
);
