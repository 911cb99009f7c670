import { compareStrings, groupBy } from '@/utils/collections';
import { normalizeText } from '@/utils/text';

import type { Measurement } from './measurement';

/** The readings that share one name and one unit, so that no figure mixes units. */
interface MeasurementSeries {
  key: string;
  latest: Measurement;
  /** Newest first. */
  measurements: Measurement[];
}

function getSeriesKey({ name, unit }: Measurement): string {
  // NFKC equates the micro sign with the Greek letter mu; keyboards differ in which they type.
  return JSON.stringify([normalizeText(name), normalizeText(unit.normalize('NFKC'))]);
}

/** Groups `measurements`, given oldest first, into series ordered by name and unit. */
export function groupIntoSeries(measurements: readonly Measurement[]): MeasurementSeries[] {
  return [...groupBy([...measurements].reverse(), getSeriesKey)]
    .map(([key, group]) => ({ key, latest: group[0], measurements: group }))
    .sort((left, right) => compareStrings(left.key, right.key));
}

/** "TSH (mU/L)" */
export function formatSeriesLabel(name: string, unit: string): string {
  return unit === '' ? name : `${name} (${unit})`;
}
