import type { NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';

import type { AppointmentParamList } from './routes/appointmentRoutes';
import type { BackupParamList } from './routes/backupRoutes';
import type { CheckInParamList } from './routes/checkInRoutes';
import type { HistoryParamList } from './routes/historyRoutes';
import type { ImportParamList } from './routes/importRoutes';
import type { InformationParamList } from './routes/informationRoutes';
import type { MedicationParamList } from './routes/medicationRoutes';
import type { ProParamList } from './routes/proRoutes';
import type { ReminderParamList } from './routes/reminderRoutes';
import type { TimelineParamList } from './routes/timelineRoutes';

export type TabRootName = 'Today' | 'Timeline' | 'Medications' | 'Appointments' | 'More';

type RouteParams = Record<TabRootName, undefined> &
  AppointmentParamList &
  BackupParamList &
  CheckInParamList &
  HistoryParamList &
  ImportParamList &
  InformationParamList &
  MedicationParamList &
  ProParamList &
  ReminderParamList &
  TimelineParamList;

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
