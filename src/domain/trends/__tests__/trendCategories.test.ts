import type { RecordArrays } from '@/domain/records/records';
import { getTrailingRange } from '@/domain/time/localDate';
import {
  buildCheckIn,
  buildCollections,
  buildDoseLog,
  buildMedication,
  buildSample,
} from '@tests/support/builders';
import { buildDailyCheckIns, buildManualSample } from '@tests/support/historyBuilders';

import { listTrendSeries, type TrendCategory } from '../trendCategories';
import { summarizeTrend } from '../trendSummary';

const RANGE = getTrailingRange('2027-01-08', 90);

function listSummaries(category: TrendCategory, records: Partial<RecordArrays>): string[] {
  const sources = buildCollections({ medications: [buildMedication()], ...records });
  return listTrendSeries(sources, category, RANGE).map(series => {
    const { meanText, coverageText } = summarizeTrend(series, RANGE);
    return `${series.summaryPrefix} ${meanText}, ${coverageText}`;
  });
}

describe('listTrendSeries', () => {
  it('omits a day whose check-in has no answer for the score', () => {
    const checkIns = [buildCheckIn({ date: '2027-01-07', energy: 1 }), buildCheckIn({ mood: 4 })];

    expect(listSummaries('mood', { checkIns })).toEqual(['Mood averaged 4.0, 1 of 90 days logged']);
  });

  it('counts a pain score of 0 as a value', () => {
    const checkIns = [buildCheckIn({ painScore: 0 })];

    expect(listSummaries('painScore', { checkIns })).toEqual([
      'Pain averaged 0.0, 1 of 90 days logged',
    ]);
  });

  it('averages days rather than weekly means', () => {
    const checkIns = [
      buildCheckIn({ date: '2026-12-01', mood: 1 }),
      ...buildDailyCheckIns('2027-01-06', '2027-01-08', { mood: 5 }),
    ];

    expect(listSummaries('mood', { checkIns })).toEqual(['Mood averaged 4.0, 4 of 90 days logged']);
  });

  it('has no series when every value precedes the range', () => {
    const checkIns = [buildCheckIn({ date: '2026-10-10', mood: 3 })];

    expect(listSummaries('mood', { checkIns })).toEqual([]);
  });

  it('counts a check-in without the symptom as severity 0', () => {
    const checkIns = [
      buildCheckIn({ date: '2027-01-02', mood: 3 }),
      buildCheckIn({ symptoms: [{ name: 'Cramps', severity: 3 }] }),
    ];

    expect(listSummaries('symptoms', { checkIns })).toEqual([
      'Cramps averaged 1.5, 2 of 90 days logged',
    ]);
  });

  it('charts a symptom without a severity by frequency', () => {
    const checkIns = [
      buildCheckIn({ date: '2027-01-02', mood: 3 }),
      buildCheckIn({ symptoms: [{ name: 'Cramps', severity: null }] }),
    ];

    expect(listSummaries('symptoms', { checkIns })).toEqual([
      'Check-ins with Cramps: 50%, 2 of 90 days logged',
    ]);
  });

  it('averages the benefit ratings of one day', () => {
    const checkIns = [4, 7].map(benefit =>
      buildCheckIn({ type: 'product', medicationId: 'medication-1', benefit })
    );

    expect(listSummaries('benefit', { checkIns })).toEqual([
      'Levothyroxine benefit averaged 5.5, 1 of 90 days logged',
    ]);
  });

  it('weights benefit by rating, as the summary does', () => {
    const product = { type: 'product', medicationId: 'medication-1' } as const;
    const checkIns = [
      buildCheckIn({ ...product, date: '2027-01-07', benefit: 2 }),
      buildCheckIn({ ...product, benefit: 8 }),
      buildCheckIn({ ...product, benefit: 8 }),
    ];

    expect(listSummaries('benefit', { checkIns })).toEqual([
      'Levothyroxine benefit averaged 6.0, 2 of 90 days logged',
    ]);
  });

  it('takes the highest severity of a repeated symptom, as the summary does', () => {
    const symptoms = [
      { name: 'Cramps', severity: 3 },
      { name: 'cramps', severity: 1 },
    ];

    expect(listSummaries('symptoms', { checkIns: [buildCheckIn({ symptoms })] })).toEqual([
      'Cramps averaged 3.0, 1 of 90 days logged',
    ]);
  });

  it('weights adherence by dose rather than by day', () => {
    const doseLogs = [
      buildDoseLog({ date: '2027-01-07', status: 'skipped' }),
      ...['06:00', '07:00', '08:00'].map(time => buildDoseLog({ time })),
    ];

    expect(listSummaries('adherence', { doseLogs })).toEqual([
      'Levothyroxine adherence was 75%, 2 of 90 days logged',
    ]);
  });

  it('has no adherence for as-needed doses', () => {
    expect(listSummaries('adherence', { doseLogs: [buildDoseLog({ scheduledAt: null })] })).toEqual(
      []
    );
  });

  it('formats imported sleep as a duration', () => {
    const samples = [buildSample({ type: 'sleep_duration', value: 370, unit: 'min' })];

    expect(listSummaries('signals', { samples })).toEqual([
      'Sleep duration averaged 6 h 10 min, 1 of 90 days logged',
    ]);
  });

  it('sums the restored step readings of one day', () => {
    const samples = [3000, 5000].map(value => buildSample({ sourceId: `hk-${value}`, value }));

    expect(listSummaries('signals', { samples })).toEqual([
      'Steps averaged 8,000, 1 of 90 days logged',
    ]);
  });

  it('does not add restored step readings to the daily total of their day', () => {
    const samples = [buildSample({ sourceId: 'hk-1', value: 3000 }), buildSample({ value: 8000 })];

    expect(listSummaries('signals', { samples })).toEqual([
      'Steps averaged 8,000, 1 of 90 days logged',
    ]);
  });

  it('charts a restored sample of an unlisted type under its own name', () => {
    const samples = [buildSample({ type: 'restingHeartRate', value: 62, unit: 'bpm' })];

    expect(listSummaries('signals', { samples })).toEqual([
      'Resting heart rate averaged 62 bpm, 1 of 90 days logged',
    ]);
  });

  it('never mixes units in one mean', () => {
    const samples = [buildManualSample(), buildManualSample({ value: 150, unit: 'lb' })];

    expect(listSummaries('measurements', { samples })).toEqual([
      'Weight averaged 68.4 kg, 1 of 90 days logged',
      'Weight averaged 150 lb, 1 of 90 days logged',
    ]);
  });

  it('splits blood pressure into two series', () => {
    const samples = [
      buildManualSample({ type: 'blood_pressure_systolic', value: 124, unit: 'mmHg' }),
      buildManualSample({ type: 'blood_pressure_diastolic', value: 76, unit: 'mmHg' }),
    ];

    expect(listSummaries('measurements', { samples })).toEqual([
      'Systolic pressure averaged 124 mmHg, 1 of 90 days logged',
      'Diastolic pressure averaged 76 mmHg, 1 of 90 days logged',
    ]);
  });
});
