import type { LocalDate } from '@/domain/time/localDate';

export interface HistoryParamList {
  CalendarDay: { date: LocalDate };
  BleedingHistory: undefined;
  Measurements: undefined;
  MeasurementEdit: { sampleId: string } | undefined;
}

export const historyRoutes = null;
