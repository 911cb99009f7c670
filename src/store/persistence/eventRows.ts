import type { DatePrecision } from '@/domain/time/dateFormatter';
import type { Instant, LocalDate } from '@/domain/time/localDate';
import type { TimelineEvent, TimelineEventKind } from '@/domain/timeline/timelineEvent';

export type EventRow = [
  id: string,
  date: Instant,
  localDate: LocalDate,
  datePrecision: DatePrecision,
  kind: TimelineEventKind,
  title: string,
  body: string,
  lifeStage: string | null,
  startsLifeStage: boolean,
  tags: string[],
  refId: string | null,
  flagged: boolean,
  /** Null when it equals `date`. */
  updatedAt: Instant | null,
];

export function encodeEvents(events: readonly TimelineEvent[]): EventRow[] {
  return events.map(event => [
    event.id,
    event.date,
    event.localDate,
    event.datePrecision,
    event.kind,
    event.title,
    event.body,
    event.lifeStage,
    event.startsLifeStage,
    event.tags,
    event.refId,
    event.flagged,
    event.updatedAt === event.date ? null : event.updatedAt,
  ]);
}

export function decodeEvents(rows: readonly EventRow[]): TimelineEvent[] {
  return rows.map(
    ([
      id,
      date,
      localDate,
      datePrecision,
      kind,
      title,
      body,
      lifeStage,
      startsLifeStage,
      tags,
      refId,
      flagged,
      updatedAt,
    ]) => ({
      id,
      updatedAt: updatedAt ?? date,
      date,
      localDate,
      datePrecision,
      kind,
      title,
      body,
      lifeStage,
      startsLifeStage,
      tags,
      refId,
      flagged,
    })
  );
}
