/** Returns the arithmetic mean, or null when `values` is empty. */
export function calculateMean(values: readonly number[]): number | null {
  if (values.length === 0) return null;
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

/** Returns the middle value, or the mean of the two middle values; null when `values` is empty. */
export function calculateMedian(values: readonly number[]): number | null {
  const sortedValues = [...values].sort((left, right) => left - right);
  const middleIndex = (values.length - 1) / 2;
  return calculateMean(sortedValues.slice(Math.floor(middleIndex), Math.ceil(middleIndex) + 1));
}

export interface Extent {
  minimum: number;
  maximum: number;
}

/** Returns the smallest and largest value, or null when `values` is empty. */
export function calculateExtent(values: readonly number[]): Extent | null {
  if (values.length === 0) return null;
  return {
    minimum: values.reduce((left, right) => Math.min(left, right)),
    maximum: values.reduce((left, right) => Math.max(left, right)),
  };
}
