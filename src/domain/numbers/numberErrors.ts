import { formatInteger } from '@/utils/text';

import { describeAmbiguousDecimal, isAmbiguousDecimal, parseDecimal } from './parseDecimal';

const MINIMUM_AMOUNT = 0.0001;
const MAXIMUM_QUANTITY = 100_000_000;

/** Returns the message for a typed quantity of zero or more, or null when `text` is valid. */
export function getQuantityError(text: string): string | null {
  if (isAmbiguousDecimal(text)) return describeAmbiguousDecimal(text);
  const quantity = parseDecimal(text);
  if (quantity === null) return 'Enter a number, such as 1 or 0.5.';
  return quantity > MAXIMUM_QUANTITY ? `Enter ${formatInteger(MAXIMUM_QUANTITY)} or less.` : null;
}

/** Returns the message for a typed dose amount, or null when `text` is valid. */
export function getAmountError(text: string): string | null {
  const amount = parseDecimal(text);
  if (amount === 0) return 'Enter an amount above 0.';
  if (amount !== null && amount < MINIMUM_AMOUNT) return `Enter ${MINIMUM_AMOUNT} or more.`;
  return getQuantityError(text);
}

/** Returns the message for a typed integer, or null when `text` is within the inclusive bounds. */
export function getIntegerError(text: string, minimum: number, maximum: number): string | null {
  const isValid = /^\d+$/.test(text.trim()) && Number(text) >= minimum && Number(text) <= maximum;
  return isValid ? null : `Enter a whole number from ${minimum} to ${maximum}.`;
}
