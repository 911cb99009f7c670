import fc from 'fast-check';

import { addLocalDays, getTrailingRange } from '@/domain/time/localDate';
import { britishFormatter } from '@tests/support/builders';

import { buildChartGeometry, type ChartInput } from '../chartGeometry';
import { getMarkerLetter } from '../chartMarkers';
import { toDailyPoints } from '../chartPoints';

const RANGE = { fromDate: '2027-01-01', toDate: '2027-01-10' };
const PLOT = { left: 0, top: 0, right: 100, bottom: 100 };
const RATING_EXTENT = { minimum: 1, maximum: 5 };

/** `values` has one item per day from 1 January; null is an unlogged day. */
function buildGeometry(values: (number | null)[], overrides: Partial<ChartInput> = {}) {
  const points = toDailyPoints(
    values.flatMap((value, index) =>
      value === null ? [] : { date: addLocalDays(RANGE.fromDate, index), value }
    )
  );
  return buildChartGeometry({ points, range: RANGE, plot: PLOT, ...overrides }, britishFormatter);
}

describe('buildChartGeometry', () => {
  it('has an axis and no line without values', () => {
    const { linePath, valueTicks } = buildGeometry([]);

    expect(linePath).toBe('');
    expect(valueTicks.at(0)).toEqual({ y: 100, label: '0' });
  });

  it('isolates a single value, so that it is drawn as a dot', () => {
    expect(buildGeometry([70]).points).toMatchObject([{ x: 5, y: 50, isIsolated: true }]);
  });

  it('draws all-equal values as a horizontal line inside the plot', () => {
    expect(buildGeometry([70, 70, 70]).linePath).toBe('M5 50 L15 50 L25 50');
  });

  it('draws all-zero values on the baseline', () => {
    expect(buildGeometry([0, 0]).linePath).toBe('M5 100 L15 100');
  });

  it('leaves a gap at an unlogged day', () => {
    const { linePath } = buildGeometry([1, 2, null, 4, 5], { valueExtent: RATING_EXTENT });

    expect(linePath).toBe('M5 100 L15 75 M35 25 L45 0');
  });

  it('keeps every point inside the plot', () => {
    const valueArbitrary = fc.integer({ min: -1e9, max: 1e9 }).map(value => value / 1000);
    fc.assert(
      fc.property(fc.array(valueArbitrary, { maxLength: 10 }), values => {
        const { points } = buildGeometry(values);

        expect(points.every(({ y }) => Math.round(y) >= 0 && Math.round(y) <= 100)).toBe(true);
      })
    );
  });

  it('labels the value axis with round numbers', () => {
    const { valueTicks } = buildGeometry([3200, 9400]);

    expect(valueTicks.map(({ label }) => label)).toEqual([
      '2,000',
      '4,000',
      '6,000',
      '8,000',
      '10,000',
    ]);
  });

  it.each([
    [30, ['13 Dec', '21 Dec', '29 Dec', '6 Jan']],
    [90, ['Nov', 'Dec', 'Jan']],
    [365, ['Mar', 'Jun', 'Sep', 'Dec']],
  ])('labels the date axis of %i days', (dayCount, expectedLabels) => {
    const { dateTicks } = buildGeometry([], { range: getTrailingRange('2027-01-08', dayCount) });

    expect(dateTicks.map(({ label }) => label)).toEqual(expectedLabels);
  });

  it('joins consecutive bleeding days into one bar', () => {
    const bleedingDates = ['2027-01-02', '2027-01-03', '2027-01-06'];

    expect(buildGeometry([], { bleedingDates }).bleedingBars).toEqual([
      { x: 10, width: 20 },
      { x: 50, width: 10 },
    ]);
  });

  it('separates the letters of adjacent markers without leaving the plot', () => {
    const { markers } = buildGeometry([], { markerDates: ['2027-01-09', '2027-01-10'] });

    expect(markers).toMatchObject([
      { letter: 'A', x: 85, labelX: 78 },
      { letter: 'B', x: 95, labelX: 100 },
    ]);
  });
});

describe('getMarkerLetter', () => {
  it('continues with two letters after Z', () => {
    expect([25, 26, 27].map(getMarkerLetter)).toEqual(['Z', 'AA', 'AB']);
  });
});
