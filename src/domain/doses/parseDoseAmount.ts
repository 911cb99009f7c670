import { parseDecimal } from '../numbers/parseDecimal';

/** Returns the positive amount in `text`, or null when it is invalid or ambiguous. */
export function parseDoseAmount(text: string): number | null {
  const amount = parseDecimal(text);
  return amount !== null && amount > 0 ? amount : null;
}
