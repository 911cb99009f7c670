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

/** Converts `tenderBreasts` or `tender_breasts` to "tender breasts". */
export function splitIdentifier(identifier: string): string {
  return identifier
    .replace(/([a-z\d])([A-Z])/g, '$1 $2')
    .replace(/_/g, ' ')
    .trim()
    .toLowerCase();
}

export function toSymptomName(identifier: string): string {
  const words = splitIdentifier(identifier);
  return SYMPTOM_SYNONYMS.get(words) ?? words.charAt(0).toUpperCase() + words.slice(1);
}
