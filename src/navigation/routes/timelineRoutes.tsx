import type { LocalDate } from '@/domain/time/localDate';

export interface TimelineParamList {
  EventDetail: { eventId: string };
  NoteEdit: { eventId: string } | { date: LocalDate } | undefined;
}

export const timelineRoutes = null;
