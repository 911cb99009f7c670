import { deduplicateNames, joinParts, normalizeText } from '@/utils/text';

import type { CheckIn, Flow, Symptom } from '../checkIns/checkIn';
import { getDoseKey, isDoseAnswered, type DoseLog } from '../doses/doseLog';
import type { BaseRecord } from '../records/baseRecord';
import type { HealthSample } from '../samples/healthSample';
import type { TimelineEvent } from '../timeline/timelineEvent';

import { pickLaterRecord, type JoinRule } from './mergeCollection';

function sortPairByUpdatedAt<Item extends BaseRecord>(first: Item, second: Item) {
  const later = pickLaterRecord(first, second);
  return { earlier: later === first ? second : first, later };
}

function splitParagraphs(text: string): string[] {
  return text.split(/\n\s*\n/).map(paragraph => paragraph.trim());
}

/** Appends the paragraphs that `firstText` lacks, so a repeated join adds nothing. */
function joinTexts(firstText: string, secondText: string): string {
  const knownParagraphs = new Set(splitParagraphs(firstText));
  const newParagraphs = splitParagraphs(secondText).filter(text => !knownParagraphs.has(text));
  return joinParts([firstText, ...newParagraphs], '\n\n');
}

/** `unspecified` comes only from imports, so it never replaces an answered flow. */
function joinFlows(earlier: Flow, later: Flow): Flow {
  if (earlier === 'na') return later;
  return later === 'na' || later === 'unspecified' ? earlier : later;
}

function joinSymptoms(earlier: readonly Symptom[], later: readonly Symptom[]): Symptom[] {
  const symptomsByKey = new Map<string, Symptom>();
  for (const symptom of [...later, ...earlier]) {
    const key = normalizeText(symptom.name);
    const { name, severity } = symptomsByKey.get(key) ?? symptom;
    symptomsByKey.set(key, { name, severity: severity ?? symptom.severity });
  }
  return [...symptomsByKey.values()];
}

/** One daily check-in per date: fields combine, the later answer wins and both notes are kept. */
export const CHECK_IN_JOIN_RULE: JoinRule<CheckIn> = {
  getNaturalKey: checkIn => (checkIn.type === 'daily' ? checkIn.date : null),
  joinRecords(first, second) {
    const { earlier, later } = sortPairByUpdatedAt(first, second);
    return {
      ...first,
      updatedAt: later.updatedAt,
      mood: later.mood ?? earlier.mood,
      energy: later.energy ?? earlier.energy,
      sleep: later.sleep ?? earlier.sleep,
      flow: joinFlows(earlier.flow, later.flow),
      symptoms: joinSymptoms(earlier.symptoms, later.symptoms),
      painScore: later.painScore ?? earlier.painScore,
      isActivityLimited: later.isActivityLimited || earlier.isActivityLimited,
      medicationId: later.medicationId ?? earlier.medicationId,
      benefit: later.benefit ?? earlier.benefit,
      sideEffects: deduplicateNames([...first.sideEffects, ...second.sideEffects]),
      note: joinTexts(first.note, second.note),
    };
  },
};

/** One log per scheduled dose: a taken or skipped log takes precedence over a missed one. */
export const DOSE_LOG_JOIN_RULE: JoinRule<DoseLog> = {
  getNaturalKey: log => (log.scheduledAt === null ? null : getDoseKey(log)),
  joinRecords(first, second) {
    if (isDoseAnswered(first) === isDoseAnswered(second)) return pickLaterRecord(first, second);
    return isDoseAnswered(first) ? first : second;
  },
};

export const SAMPLE_JOIN_RULE: JoinRule<HealthSample> = {
  getNaturalKey: sample => sample.sourceId,
  joinRecords: pickLaterRecord,
};

/** One event per check-in and per imported day, with the flag, tags and text of both. */
export const EVENT_JOIN_RULE: JoinRule<TimelineEvent> = {
  getNaturalKey({ kind, localDate, refId }) {
    if (kind === 'imported') return `imported ${localDate}`;
    return kind === 'checkin' && refId !== null ? `checkin ${refId}` : null;
  },
  joinRecords(first, second) {
    const { earlier, later } = sortPairByUpdatedAt(first, second);
    return {
      ...later,
      id: first.id,
      body: joinTexts(first.body, second.body),
      lifeStage: later.lifeStage ?? earlier.lifeStage,
      tags: deduplicateNames([...first.tags, ...second.tags]),
      flagged: first.flagged || second.flagged,
    };
  },
};
