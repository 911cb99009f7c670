import { formatIdentifier, splitIdentifier } from '@/utils/identifiers';

/** Maps other apps' terms to the check-in's, so that one symptom is counted under one name. */
const SYMPTOM_SYNONYMS: ReadonlyMap<string, string> = new Map([
  ['backache', 'Back pain'],
  ['lower back', 'Back pain'],
  ['bloated', 'Bloating'],
  ['breast tenderness', 'Tender breasts'],
  ['period cramps', 'Cramps'],
  ['drawing pain', 'Cramps'],
  ['nauseated', 'Nausea'],
  ['nauseous', 'Nausea'],
  ['fatigue', 'Tiredness'],
  ['tired', 'Tiredness'],
  ['exhausted', 'Exhaustion'],
  ['hot flashes', 'Hot flushes'],
]);

export function toSymptomName(identifier: string): string {
  return SYMPTOM_SYNONYMS.get(splitIdentifier(identifier)) ?? formatIdentifier(identifier);
}
