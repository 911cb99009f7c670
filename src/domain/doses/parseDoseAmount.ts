import { parseDecimal } from '../numbers/parseDecimal';

/** Returns the positive amount in `text`, or null when it is invalid or ambiguous. */
export function parseDoseAmount(text: string): number | null {
  const amount = parseDecimal(text);
  return amount !== null && amount > 0 ? amount : null;
}

/** Returns the amount in `text`, which a form schema has already validated. */
export function requireDoseAmount(text: string): number {
  const amount = parseDoseAmount(text);
  if (amount === null) throw new RangeError(`text "${text}" is not a positive decimal`);
  return amount;
}
