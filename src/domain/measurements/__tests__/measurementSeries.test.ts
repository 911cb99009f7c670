import type { HealthSample } from '@/domain/samples/healthSample';
import { buildSample } from '@tests/support/builders';
import { buildManualSample } from '@tests/support/historyBuilders';

import { formatMeasurement, toMeasurements } from '../measurement';
import { groupIntoSeries } from '../measurementSeries';

function listLatestTexts(samples: HealthSample[]): string[] {
  return groupIntoSeries(toMeasurements(samples)).map(({ latest }) => formatMeasurement(latest));
}

describe('groupIntoSeries', () => {
  it('selects the latest reading by date', () => {
    const samples = [
      buildManualSample({ localDate: '2026-03-01', value: 67 }),
      buildManualSample({ localDate: '2026-06-01', value: 68 }),
      buildManualSample({ localDate: '2026-05-02', value: 69 }),
    ];

    expect(listLatestTexts(samples)).toEqual(['68 kg']);
  });

  it('keeps one series per unit', () => {
    const samples = [buildManualSample(), buildManualSample({ value: 150, unit: 'lb' })];

    expect(listLatestTexts(samples)).toEqual(['68.4 kg', '150 lb']);
  });

  it('joins spellings that differ only in case or in the micro sign', () => {
    const samples = [
      buildManualSample({
        type: 'lab:ferritin',
        value: 18,
        unit: '\u03bcg/l',
        localDate: '2026-03-01',
      }),
      buildManualSample({ type: 'lab:Ferritin', value: 42, unit: '\u00b5g/L' }),
    ];

    expect(listLatestTexts(samples)).toEqual(['42 \u00b5g/L']);
  });

  it('ignores an imported weight', () => {
    expect(listLatestTexts([buildSample({ type: 'body_mass', unit: 'kg' })])).toEqual([]);
  });
});
