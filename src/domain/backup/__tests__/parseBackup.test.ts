import file from '@tests/fixtures/version-1/required-fields-backup.json';
import { setTimeZone } from '@tests/support/timeZone';

import { parseBackup } from '../parseBackup';

const text = JSON.stringify(file);
const EXPORTED_AT = '2026-07-02T08:00:00.000Z';

describe('parseBackup with only the required fields', () => {
  it.each([
    ['settings', { showsNamesInReminders: false, checkInReminderTime: null }],
    [
      'checkIns',
      [{ updatedAt: '2026-06-30T23:30:00.000Z', painScore: null, isActivityLimited: false }],
    ],
    [
      'medications',
      [
        {
          updatedAt: EXPORTED_AT,
          trackingStartedAt: EXPORTED_AT,
          stopReason: '',
          supplyCount: null,
        },
      ],
    ],
    ['doseLogs', [{ updatedAt: '2026-06-30T23:35:00.000Z', date: '2026-07-01', time: '00:30' }]],
    ['events', [{ localDate: '2026-07-01', datePrecision: 'day', startsLifeStage: false }]],
    ['appointments', [{ updatedAt: EXPORTED_AT, reminderOn: false }]],
    ['samples', [{ updatedAt: EXPORTED_AT, localDate: '2026-07-01' }]],
    ['experiments', [{ updatedAt: EXPORTED_AT, medicationId: null }]],
  ] as const)('fills the defaults of %s', async (key, expectedDefaults) => {
    expect((await parseBackup(text))[key]).toMatchObject(expectedDefaults);
  });

  it('reads the top-level dose fields of a medication as its only regimen', async () => {
    const { medications } = await parseBackup(text);

    expect(medications[0]?.regimens).toEqual([
      {
        doseAmount: 75,
        doseUnit: 'µg',
        strength: '',
        scheduleType: 'daily',
        times: ['00:30'],
        weekdays: [],
        intervalDays: null,
        activeDays: null,
        pauseDays: null,
        anchorDate: '2026-06-01',
        amountOverrides: [],
        startDate: '2026-06-01',
        endDate: null,
      },
    ]);
  });

  it("derives a dose's date and time in the device's time zone", async () => {
    setTimeZone('America/Los_Angeles');

    expect((await parseBackup(text)).doseLogs).toMatchObject([
      { date: '2026-06-30', time: '16:30' },
    ]);
  });

  it('normalises a timestamp with an offset to UTC', async () => {
    expect((await parseBackup(text)).appointments[0]?.at).toBe('2026-07-14T09:20:00.000Z');
  });

  it.each([
    ['a byte-order mark', `\uFEFF${text}`],
    ['indentation and CRLF', JSON.stringify(file, null, '\t').replaceAll('\n', '\r\n')],
    ['another key order', JSON.stringify(Object.fromEntries(Object.entries(file).reverse()))],
    ['unknown keys', text.replaceAll('{"', '{"colour":"teal","__proto__":{"pro":true},"')],
  ])('reads a file with %s like the plain file', async (_variant, variantText) => {
    expect(await parseBackup(variantText)).toStrictEqual(await parseBackup(text));
  });
});
