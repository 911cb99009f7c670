const ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';
const LABEL_SPACING = 22;

/** Returns "A" for `index` 0, "Z" for 25 and "AA" for 26. */
export function getMarkerLetter(index: number): string {
  const prefixCount = Math.floor(index / ALPHABET.length);
  const prefix = prefixCount > 0 ? getMarkerLetter(prefixCount - 1) : '';
  return prefix + ALPHABET.charAt(index % ALPHABET.length);
}

/** Moves ascending `positions` apart, within `left` and `right`, so that their labels are legible. */
export function spreadLabelPositions(
  positions: readonly number[],
  left: number,
  right: number
): number[] {
  const lastIndex = positions.length - 1;
  const spacing = Math.min(LABEL_SPACING, (right - left) / Math.max(lastIndex, 1));
  let minimum = left;
  return positions.map((position, index) => {
    const maximum = right - (lastIndex - index) * spacing;
    const labelPosition = Math.min(Math.max(position, minimum), maximum);
    minimum = labelPosition + spacing;
    return labelPosition;
  });
}
