import fc from 'fast-check';

import { createDailyAggregator } from '../dailyAggregator';
import type { SignalReading } from '../dailySample';

function buildReading(overrides: Partial<SignalReading>): SignalReading {
  return {
    type: 'steps',
    origin: 'phone',
    value: 0,
    unit: 'count',
    startMs: 0,
    endMs: 0,
    localDate: '2027-01-05',
    ...overrides,
  };
}

/** `start` and `end` are `DDTHH:mm` in January 2027. */
function buildSleep(start: string, end: string, origin = 'watch'): SignalReading {
  return buildReading({
    type: 'sleep_duration',
    origin,
    startMs: Date.parse(`2027-01-${start}Z`),
    endMs: Date.parse(`2027-01-${end}Z`),
    localDate: `2027-01-${end.slice(0, 2)}`,
  });
}

function aggregateValues(readings: readonly SignalReading[]): Record<string, number> {
  const aggregator = createDailyAggregator();
  readings.forEach(aggregator.addReading);
  return Object.fromEntries(
    aggregator.listDailySamples().map(({ sourceId, value }) => [sourceId, value])
  );
}

describe('createDailyAggregator', () => {
  it('sums the steps of one origin for each day', () => {
    const readings = [
      buildReading({ value: 1000 }),
      buildReading({ value: 500 }),
      buildReading({ value: 70, localDate: '2027-01-06' }),
    ];

    expect(aggregateValues(readings)).toEqual({ 'steps:2027-01-05': 1500, 'steps:2027-01-06': 70 });
  });

  it('keeps the larger step total of two origins', () => {
    const readings = [
      buildReading({ origin: 'watch', value: 3000 }),
      buildReading({ origin: 'phone', value: 4000 }),
      buildReading({ origin: 'watch', value: 1200 }),
    ];

    expect(aggregateValues(readings)).toEqual({ 'steps:2027-01-05': 4200 });
  });

  it('keeps the latest weight of a day', () => {
    const readings = [
      buildReading({ type: 'body_mass', value: 67, startMs: 2 }),
      buildReading({ type: 'body_mass', value: 68, startMs: 1 }),
    ];

    expect(aggregateValues(readings)).toEqual({ 'body_mass:2027-01-05': 67 });
  });

  it('keeps medium flow over spotting', () => {
    const readings = [2, 4].map(value => buildReading({ type: 'menstrual_flow', value }));

    expect(aggregateValues(readings)).toEqual({ 'menstrual_flow:2027-01-05': 2 });
  });

  it('counts overlapping sleep from two origins once', () => {
    const readings = [
      buildSleep('04T23:00', '05T06:00', 'phone'),
      buildSleep('05T01:00', '05T07:00'),
    ];

    expect(aggregateValues(readings)).toEqual({ 'sleep_duration:2027-01-05': 480 });
  });

  it('assigns a stage that ends before midnight to the wake date', () => {
    const readings = [buildSleep('04T22:00', '04T23:30'), buildSleep('05T00:30', '05T06:30')];

    expect(aggregateValues(readings)).toEqual({ 'sleep_duration:2027-01-05': 450 });
  });

  it('keeps an afternoon nap on its own date', () => {
    const readings = [buildSleep('04T15:00', '04T16:00'), buildSleep('04T23:00', '05T06:00')];

    expect(aggregateValues(readings)).toEqual({
      'sleep_duration:2027-01-04': 60,
      'sleep_duration:2027-01-05': 420,
    });
  });

  it('keeps two nights apart when naps fill the day between them', () => {
    const readings = [
      buildSleep('03T23:00', '04T09:00'),
      buildSleep('04T11:00', '04T14:00'),
      buildSleep('04T17:00', '04T19:00'),
      buildSleep('04T22:00', '05T07:00'),
    ];

    expect(aggregateValues(readings)).toEqual({
      'sleep_duration:2027-01-04': 780,
      'sleep_duration:2027-01-05': 660,
    });
  });

  it('totals any sleep stages to the number of distinct minutes that they cover', () => {
    const stageArbitrary = fc.record({
      start: fc.nat(400),
      length: fc.integer({ min: 1, max: 90 }),
    });
    fc.assert(
      fc.property(fc.array(stageArbitrary, { minLength: 1 }), stages => {
        const minutes = stages.flatMap(({ start, length }) =>
          Array.from({ length }, (_, index) => start + index)
        );
        const readings = stages.map(({ start, length }) =>
          buildReading({
            type: 'sleep_duration',
            startMs: start * 60_000,
            endMs: (start + length) * 60_000,
          })
        );

        expect(aggregateValues(readings)).toEqual({
          'sleep_duration:2027-01-05': new Set(minutes).size,
        });
      })
    );
  });
});
