import { normalizeText } from '@/utils/text';

const TRAILING_STRENGTH = /\s+[\d(].*$/;
const TRAILING_FORM = /\s+(tablet|capsule|patch|gel|cream|spray|injection|pessary|ring)(e?s)?$/;
const ALIAS_SEPARATOR = /[()/]/;
/** Excludes the parts of a strength, such as "50 µg" and "dose" in "(50 µg/dose)". */
const ALIAS_START = /^(?!dose$|day$)\D{3}/;

/** Drops a trailing strength or parenthesis: "Sertraline 50 mg" becomes "sertraline". */
function getBaseName(name: string): string {
  return normalizeText(name).replace(TRAILING_STRENGTH, '');
}

/** Returns "sertraline" and "zoloft" for "Sertraline tablets (Zoloft)". */
function listAliases(name: string): string[] {
  return name
    .split(ALIAS_SEPARATOR)
    .map(part => getBaseName(part).replace(TRAILING_FORM, ''))
    .filter(alias => ALIAS_START.test(alias));
}

/** Matches `term` as whole words, so that "iron" does not match "environment". */
function createTermPattern(term: string): RegExp {
  const source = term.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&').replace(/[\s-]+/g, '[\\s-]*');
  return new RegExp(`(^|[^a-z])${source}s?($|[^a-z])`);
}

/**
 * Creates a predicate for text that contains one of `excludedNames` or an alias of one. A name in
 * `includedNames` is no match: excluding "Estradiol" keeps text about "Estradiol gel".
 */
export function createMentionMatcher(
  excludedNames: readonly string[],
  includedNames: readonly string[]
): (text: string) => boolean {
  const includedBaseNames = includedNames.map(getBaseName);
  const aliases = excludedNames
    .flatMap(listAliases)
    .filter(alias => !includedBaseNames.includes(alias));
  const terms = new Set([...excludedNames.map(getBaseName), ...aliases]);

  const matchers = [...terms].map(term => {
    const pattern = createTermPattern(term);
    const longerNames = includedNames
      .map(normalizeText)
      .filter(name => name !== term && pattern.test(name));
    return (text: string) =>
      pattern.test(
        longerNames.reduce((rest, name) => rest.split(name).join(' '), normalizeText(text))
      );
  });
  return text => matchers.some(isMatch => isMatch(text));
}
