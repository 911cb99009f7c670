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
  return rows.map(row => ({
    id: row[0],
    date: row[1],
    localDate: row[2],
    datePrecision: row[3],
    kind: row[4],
    title: row[5],
    body: row[6],
    lifeStage: row[7],
    startsLifeStage: row[8],
    tags: row[9],
    refId: row[10],
    flagged: row[11],
    updatedAt: row[12] ?? row[1],
  }));
}
