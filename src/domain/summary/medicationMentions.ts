import { normalizeText } from '@/utils/text';

/** Drops a trailing strength or parenthesis: "Sertraline 50 mg" becomes "sertraline". */
function getBaseName(name: string): string {
  return normalizeText(name).replace(/\s+[\d(].*$/, '');
}

/** Matches `baseName` as whole words, so that "iron" does not match "environment". */
function createNamePattern(baseName: string): RegExp {
  const source = baseName.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&').replace(/[\s-]+/g, '[\\s-]*');
  return new RegExp(`(^|[^a-z])${source}s?($|[^a-z])`);
}

/**
 * Creates a test for text that contains one of `excludedNames`. A longer name in `includedNames`
 * is no match: excluding "Estradiol" keeps text about "Estradiol gel".
 */
export function createMentionTest(
  excludedNames: readonly string[],
  includedNames: readonly string[]
): (text: string) => boolean {
  const tests = excludedNames.map(getBaseName).map(baseName => {
    const pattern = createNamePattern(baseName);
    const longerNames = includedNames
      .map(normalizeText)
      .filter(name => name !== baseName && pattern.test(name));
    return (text: string) =>
      pattern.test(
        longerNames.reduce((rest, name) => rest.split(name).join(' '), normalizeText(text))
      );
  });
  return text => tests.some(isMatch => isMatch(text));
}
