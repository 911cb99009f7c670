import {
  buildAppleRecord,
  buildAppleXml,
  parseContent,
  readImportFixture,
} from '@tests/support/importFiles';
import { setTimeZone } from '@tests/support/timeZone';

import { getSampleFlow } from '../../samples/healthSample';

const FLOW_TYPE = 'HKCategoryTypeIdentifierMenstrualFlow';
const WEIGHT_TYPE = 'HKQuantityTypeIdentifierBodyMass';

function parseRecords(...records: Record<string, string>[]) {
  return parseContent(buildAppleXml(...records.map(buildAppleRecord)));
}

function buildSleep(sourceName: string, stage: string, start: string, end: string) {
  return {
    type: 'HKCategoryTypeIdentifierSleepAnalysis',
    sourceName,
    value: `HKCategoryValueSleepAnalysis${stage}`,
    startDate: `${start}:00 +0000`,
    endDate: `${end}:00 +0000`,
  };
}

describe('an Apple Health export', () => {
  it('gives one value per signal and day', async () => {
    const { samples } = await parseContent(readImportFixture('apple-export.xml'));

    expect(samples.filter(({ localDate }) => localDate === '2027-01-05')).toMatchObject([
      { sourceId: 'steps:2027-01-05', value: 4500, unit: 'count' },
      { sourceId: 'resting_heart_rate:2027-01-05', value: 61, unit: 'bpm' },
      { sourceId: 'body_mass:2027-01-05', value: 150.4, unit: 'lb' },
      { sourceId: 'sleep_duration:2027-01-05', value: 450, unit: 'min' },
    ]);
  });

  it('does not add the steps of two devices', async () => {
    const { samples } = await parseRecords(
      { sourceName: 'Phone', value: '4000' },
      { sourceName: 'Watch', value: '4200' }
    );

    expect(samples).toMatchObject([{ value: 4200 }]);
  });

  it('counts sleep that two devices recorded once', async () => {
    const { samples } = await parseRecords(
      buildSleep('Watch', 'AsleepCore', '2027-01-04 22:00', '2027-01-04 23:30'),
      buildSleep('Watch', 'AsleepDeep', '2027-01-04 23:30', '2027-01-05 06:00'),
      buildSleep('Phone', 'AsleepUnspecified', '2027-01-04 22:30', '2027-01-05 06:00')
    );

    expect(samples).toMatchObject([{ localDate: '2027-01-05', value: 480 }]);
  });

  it.each(['InBed', 'Awake'])('does not count %s as sleep', async stage => {
    const record = buildSleep('Phone', stage, '2027-01-04 22:00', '2027-01-05 06:00');

    expect((await parseRecords(record)).samples).toEqual([]);
  });

  it.each([
    ['68.2', 'kg', { value: 68.2, unit: 'kg' }],
    ['150', 'lb', { value: 150, unit: 'lb' }],
    ['10.5', 'st', { value: 147, unit: 'lb' }],
  ])('reads a weight of %s %s', async (value, unit, expected) => {
    const { samples } = await parseRecords({ type: WEIGHT_TYPE, value, unit });

    expect(samples).toMatchObject([expected]);
  });

  it.each([
    ['HKCategoryValueMenstrualFlowUnspecified', 'unspecified'],
    ['HKCategoryValueMenstrualFlowNone', 'none'],
    ['HKCategoryValueVaginalBleedingLight', 'light'],
  ])('reads %s as %s', async (value, expectedFlow) => {
    const { samples } = await parseRecords({ type: FLOW_TYPE, value });

    expect(samples.map(getSampleFlow)).toEqual([expectedFlow]);
  });

  it.each<[Record<string, string>, string]>([
    [{ type: FLOW_TYPE, value: 'HKCategoryValueMenstrualFlowModerate' }, 'unrecognised_value'],
    [{ type: WEIGHT_TYPE, unit: 'm' }, 'unrecognised_value'],
    [{ value: '' }, 'unrecognised_value'],
    [{ startDate: '2027-02-30 08:00:00 +0000' }, 'invalid_date'],
    [{ type: 'HKQuantityTypeIdentifierHeartRate' }, 'unsupported_type'],
  ])('omits %j as %s', async (record, reason) => {
    expect(await parseRecords(record)).toMatchObject({
      samples: [],
      omissions: [{ reason, count: 1 }],
    });
  });

  it.each(['Pacific/Auckland', 'America/Los_Angeles'])(
    'keeps the written date in %s',
    async timeZone => {
      setTimeZone(timeZone);

      const { samples } = await parseRecords({ startDate: '2026-05-25 00:30:00 +0200' });

      expect(samples).toMatchObject([
        { localDate: '2026-05-25', start: '2026-05-24T22:30:00.000Z' },
      ]);
    }
  );

  it('counts a record that a Correlation repeats once', async () => {
    const record = buildAppleRecord({ value: '100' });
    const xml = buildAppleXml(`<Correlation>${record}</Correlation>`, record);

    expect((await parseContent(xml)).samples).toMatchObject([{ value: 100 }]);
  });

  it('is read despite an invalid DTD', async () => {
    const xml = `<!DOCTYPE HealthData [ <!ATTLIST Me " ]>${buildAppleXml(buildAppleRecord())}`;

    expect((await parseContent(xml)).samples).toHaveLength(1);
  });

  it('is read despite a U+000B character', async () => {
    expect((await parseRecords({ sourceName: 'Step\vcounter' })).samples).toHaveLength(1);
  });

  it('is read despite a repeated attribute', async () => {
    const xml = buildAppleXml('<Workout duration="1" duration="1"/>', buildAppleRecord());

    expect((await parseContent(xml)).samples).toHaveLength(1);
  });

  it('decodes characters that span two chunks', async () => {
    const record = buildAppleRecord({ sourceName: '歩'.repeat(1000), value: '1' });

    const { samples } = await parseContent(buildAppleXml(record.repeat(200)));

    expect(samples).toMatchObject([{ value: 200 }]);
  });

  it('is rejected when it is truncated', async () => {
    const xml = buildAppleXml(buildAppleRecord()).replace('</HealthData>', '');

    await expect(parseContent(xml)).rejects.toMatchObject({ code: 'damaged_file' });
  });
});
