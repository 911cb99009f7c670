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
