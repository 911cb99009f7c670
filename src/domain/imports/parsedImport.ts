import { compareStrings } from '@/utils/collections';

import type { Flow } from '../checkIns/checkIn';
import type { DailySample } from '../samples/dailySample';
import type { LocalDate } from '../time/localDate';

import { createOmissionLog, type Omission, type OmissionLog } from './omissions';

export type ImportFormat = 'apple_health' | 'clue' | 'daylio' | 'drip' | 'flo';

/** The parsed values of one date that map to a daily check-in. */
export interface ImportedDay {
  date: LocalDate;
  flow: Flow;
  symptomNames: string[];
  /** Daylio's lower-case mood labels. They become a rating through `MoodRatings`. */
  moodLabels: string[];
  /** Words such as "happy", which carry no rating and go into the note. */
  feelings: string[];
  notes: string[];
}

/** The result of every format's parser. */
export interface ParsedImport {
  format: ImportFormat;
  days: ImportedDay[];
  samples: DailySample[];
  omissions: Omission[];
}

export interface DayCollector extends Pick<OmissionLog, 'addOmission'> {
  /** Returns the one mutable day of `date`, creating it on first use. */
  getDay: (date: LocalDate) => ImportedDay;
  buildImport: () => ParsedImport;
}

export function createDayCollector(format: ImportFormat): DayCollector {
  const daysByDate = new Map<LocalDate, ImportedDay>();
  const { addOmission, listOmissions } = createOmissionLog();
  return {
    addOmission,
    getDay(date) {
      let day = daysByDate.get(date);
      if (!day) {
        day = { date, flow: 'na', symptomNames: [], moodLabels: [], feelings: [], notes: [] };
        daysByDate.set(date, day);
      }
      return day;
    },
    buildImport: () => ({
      format,
      days: [...daysByDate.values()].sort((left, right) => compareStrings(left.date, right.date)),
      samples: [],
      omissions: listOmissions(),
    }),
  };
}
