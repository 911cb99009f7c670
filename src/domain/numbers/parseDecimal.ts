const DECIMAL_PATTERN = /^(\d+[.,]?\d*|[.,]\d+)$/;
/** "1,000" and "1.250" read as a thousands group in one locale and a fraction in another. */
const AMBIGUOUS_PATTERN = /^[1-9]\d{0,2}[.,]\d{3}$/;

export function isAmbiguousDecimal(text: string): boolean {
  return AMBIGUOUS_PATTERN.test(text.trim());
}

/** Parses a non-negative number with a decimal point or comma; null when invalid or ambiguous. */
export function parseDecimal(text: string): number | null {
  const trimmedText = text.trim();
  if (!DECIMAL_PATTERN.test(trimmedText) || isAmbiguousDecimal(trimmedText)) return null;
  const value = Number(trimmedText.replace(',', '.'));
  return Number.isFinite(value) ? value : null;
}

/** Formats `value` so that `parseDecimal` reads it back: 1.125 becomes "1.1250". */
export function formatEditableDecimal(value: number): string {
  const text = String(value);
  return isAmbiguousDecimal(text) ? `${text}0` : text;
}

/** Offers an unambiguous spelling for each reading of `text`, which `isAmbiguousDecimal` matches. */
export function describeAmbiguousDecimal(text: string): string {
  const integer = Number(text.replace(/[.,]/, ''));
  const decimal = Number(text.replace(',', '.'));
  return `“${text.trim()}” can be read two ways. Type ${integer} or ${formatEditableDecimal(decimal)}.`;
}
