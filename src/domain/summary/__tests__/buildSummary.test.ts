import { listRows, summarizeRecords, TEN_DAY_RECORDS } from './tenDayRecords';

describe('buildSummary', () => {
  const summary = summarizeRecords(TEN_DAY_RECORDS);

  it('reports the life stage and the days with a daily check-in', () => {
    expect(listRows(summary, 'overview')).toEqual([
      ['Life stage', 'Perimenopause', 'since 2025'],
      ['Days logged', '5 of 10 days', 'with a check-in'],
    ]);
  });

  it('averages each answer over the days that have it', () => {
    expect(listRows(summary, 'checkIns')).toEqual([
      ['Mood', '2.7 of 5', '3 days'],
      ['Sleep quality', '2.0 of 5', '1 day'],
      ['Activity limited', '1 day', 'of 5 logged'],
      ['Pain, bleeding days', '6.5 of 10', '2 days'],
      ['Pain, other days', '1.5 of 10', '2 days'],
    ]);
  });

  it('describes a scheduled medication with its quantity, strength and dose counts', () => {
    expect(listRows(summary, 'medications')[0]).toEqual([
      'Estradiol',
      '1 patch (50 µg/24 h), every day at 08:00\nStarted 1 Oct 2026, changed 6 Jan 2027',
      'Reason: Night sweats\n2 taken · 1 skipped · 1 missed\nAverage benefit 5.5 of 10 (2 ratings)',
    ]);
  });

  it('describes an as-needed medication with its days used and daily maximum', () => {
    expect(listRows(summary, 'medications')[1]).toEqual([
      'Naproxen',
      '250 mg, as needed\nStarted 1 Jun 2026',
      'Used on 2 of 10 days\nMost in a day: 750 mg in 2 doses',
    ]);
  });

  it('lists the changes in the range with the old and new dose', () => {
    expect(listRows(summary, 'changes')).toEqual([
      ['Estradiol', '6 Jan 2027', 'Dose changed from 1 patch (25 µg/24 h) to 1 patch (50 µg/24 h)'],
    ]);
  });

  it('lists a treatment stopped before the range with the reason', () => {
    expect(listRows(summary, 'stopped')).toEqual([
      [
        'Sage leaf',
        '1 tablet, every day at 08:00\n1 Mar 2026 – 30 Apr 2026',
        'Stopped: Switched to estradiol',
      ],
    ]);
  });

  it('counts symptom days in total, before the latest change and from it', () => {
    expect(listRows(summary, 'symptoms')).toEqual([
      ['Night sweats', '3 of 5 days, 1 severe', '2 of 3 days, 1 severe', '1 of 2 days, 0 severe'],
    ]);
  });

  it('counts spotting apart from the period', () => {
    expect(listRows(summary, 'bleeding')).toEqual([
      ['Last recorded period', '1 Jan – 2 Jan 2027', '2 days recorded · 1 heavy'],
      ['Heavy flow', '1 day', 'of 2 bleeding days'],
      ['Spotting', '1 day', 'in 10 days'],
    ]);
  });

  it('counts a side effect in the range and dates it from its first report', () => {
    expect(listRows(summary, 'sideEffects')).toEqual([
      ['Headache', 'Estradiol', '2 times in 10 days · first noted 1 Nov 2026'],
    ]);
  });

  it('lists the latest measurements up to the end of the range', () => {
    expect(listRows(summary, 'measurements')).toEqual([
      ['TSH', '2.1 mU/L on 1 Dec 2026', 'Previously 3.4 mU/L on 1 May 2026'],
    ]);
  });

  it('charts symptoms, bleeding, logged days and dose changes', () => {
    expect(summary.chart).toMatchObject({
      series: [
        { label: 'Night sweats', values: [{ value: 3 }, { value: 1 }, { value: 1 }] },
        { label: 'Bleeding', values: [{ value: 4 }, { value: 2 }, { value: 1 }] },
        { label: 'Checked in' },
      ],
      markerDates: ['2027-01-06'],
    });
  });

  it('omits empty sections', () => {
    expect(summarizeRecords({})).toMatchObject({ sections: [{ key: 'overview' }], chart: null });
  });
});
