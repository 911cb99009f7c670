import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { mersenne } from 'pure-rand/generator/mersenne';

export function createRandom(seed: number) {
  const generator = mersenne(seed);
  const drawInteger = (minimum: number, maximum: number) => uniformInt(generator, minimum, maximum);
  const drawHex = (digitCount: number) =>
    drawInteger(0, 16 ** digitCount - 1)
      .toString(16)
      .padStart(digitCount, '0');

  return {
    drawInteger,
    drawBoolean: (probability: number) => uniformFloat64(generator) < probability,
    /** Draws a whole number within one step of `mean`, limited to `minimum` and `maximum`. */
    drawRating: (mean: number, minimum = 1, maximum = 5) =>
      Math.min(maximum, Math.max(minimum, Math.round(mean - 1 + 2 * uniformFloat64(generator)))),
    drawText: (texts: readonly string[]) => texts[drawInteger(0, texts.length - 1)] ?? '',
    drawUuid: () =>
      `${drawHex(8)}-${drawHex(4)}-4${drawHex(3)}-a${drawHex(3)}-${drawHex(6)}${drawHex(6)}`,
  };
}
