import { compareStrings } from './collections';

/** Returns a comparison key for `text` that ignores case, accents and surrounding whitespace. */
export function normalizeText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .trim();
}

/** Orders names by their `normalizeText` keys. */
export function compareNames(left: string, right: string): number {
  return compareStrings(normalizeText(left), normalizeText(right));
}

/** Keeps the first spelling of each name, comparing with `normalizeText`. */
export function deduplicateNames(names: readonly string[]): string[] {
  const namesByKey = new Map<string, string>();
  for (const name of names) {
    const key = normalizeText(name);
    if (!namesByKey.has(key)) namesByKey.set(key, name);
  }
  return [...namesByKey.values()];
}

/** Returns the spelling of `name` that `knownNames` already uses, or `name` when it is new. */
export function resolveName(name: string, knownNames: readonly string[]): string {
  const key = normalizeText(name);
  return knownNames.find(knownName => normalizeText(knownName) === key) ?? name;
}

/** Formats `value` with at most `maximumFractionDigits` decimals and no trailing zeros. */
export function formatDecimal(value: number, maximumFractionDigits = 6): string {
  return String(Number(value.toFixed(maximumFractionDigits)));
}

/** Rounds `value` and separates thousands with commas. */
export function formatInteger(value: number): string {
  return String(Math.round(value)).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** Formats `count` with the matching noun form: "1 day", "2 days". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatInteger(count)} ${count === 1 ? singular : plural}`;
}

/** Joins the non-empty `parts` into one line of context. */
export function joinParts(
  parts: readonly (string | false | null | undefined)[],
  separator = ' · '
): string {
  return parts.filter(Boolean).join(separator);
}
