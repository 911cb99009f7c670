import fc from 'fast-check';

import { buildScenario } from '@dev/scenarios/buildScenario';
import { DEFAULT_NOW } from '@dev/services.fake';
import { buildBackupText, buildRecords, buildRestorePlan } from '@tests/support/backups';
import { buildCollections, buildMedication, buildRegimen } from '@tests/support/builders';
import { recordsArbitrary } from '@tests/support/recordArbitraries';
import { setTimeZone } from '@tests/support/timeZone';

import { getCycleDay } from '../../doses/schedule';
import type { RecordArrays, RecordCollections } from '../../records/records';
import { countRecords, MAX_BACKUP_BYTES } from '../backup';
import { mergeRecords } from '../mergeRecords';
import { parseBackup } from '../parseBackup';

const now = new Date(DEFAULT_NOW);

async function exportAndRestore(records: Partial<RecordArrays>): Promise<RecordCollections> {
  return (await buildRestorePlan(buildCollections(), records)).replace.collections;
}

describe('serializeBackup', () => {
  it('writes exactly the documented top-level keys', async () => {
    expect(Object.keys(JSON.parse(await buildBackupText({})) as object)).toEqual([
      'schemaVersion',
      'exportedAt',
      'settings',
      'checkIns',
      'medications',
      'doseLogs',
      'events',
      'appointments',
      'samples',
      'experiments',
    ]);
  });

  it('repeats the regimen in force at the top level of a medication', async () => {
    const regimens = [
      buildRegimen({ doseAmount: 50, endDate: '2027-01-03' }),
      buildRegimen({ doseAmount: 75, startDate: '2027-01-04' }),
    ];

    const text = await buildBackupText({ medications: [buildMedication({ regimens })] });

    expect(JSON.parse(text)).toMatchObject({ medications: [{ doseAmount: 75, times: ['08:00'] }] });
  });

  it('fits 40 years of records in a file that can be restored', async () => {
    const records = buildScenario('lifetime-40', now);

    const text = await buildBackupText(records);

    expect(Buffer.byteLength(text)).toBeLessThan(MAX_BACKUP_BYTES);
    expect(countRecords(await parseBackup(text))).toBe(countRecords(records));
  });
});

describe('export, then restore', () => {
  it('is the identity on any consistent records', async () => {
    const consistentRecords = recordsArbitrary.map(records =>
      mergeRecords(buildRecords(), records)
    );

    await fc.assert(
      fc.asyncProperty(consistentRecords, async records => {
        expect(await exportAndRestore(records)).toEqual(buildCollections(records));
      })
    );
  });

  it.each(['hrt', 'endometriosis', 'lifetime-1'])(
    'is the identity on the %s scenario in another time zone',
    async scenarioName => {
      const records = buildScenario(scenarioName, now);
      setTimeZone('Pacific/Auckland');

      expect(await exportAndRestore(records)).toEqual(buildCollections(records));
    }
  );

  it('keeps a pill pack on day 12', async () => {
    const medication = buildMedication({
      regimen: { scheduleType: 'cyclic', activeDays: 21, pauseDays: 7, anchorDate: '2026-12-27' },
    });

    const { medications } = await exportAndRestore({ medications: [medication] });

    expect(medications).toEqual([medication]);
    expect(medications[0]?.regimens.map(regimen => getCycleDay(regimen, '2027-01-07'))).toEqual([
      12,
    ]);
  });
});
