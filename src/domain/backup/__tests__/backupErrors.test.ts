import file from '@tests/fixtures/version-1/required-fields-backup.json';
import { britishFormatter, buildRegimen } from '@tests/support/builders';

import type { CollectionName } from '../../records/records';
import { describeBackupError } from '../backupErrorText';
import { parseBackup } from '../parseBackup';

function buildText(fields: object): string {
  return JSON.stringify({ ...file, ...fields });
}

function buildTextWithRecord(name: CollectionName, fields: object): string {
  return buildText({ [name]: [{ ...file[name][0], ...fields }] });
}

function getScreenMessage(text: string): Promise<unknown> {
  return parseBackup(text).catch((error: unknown) => describeBackupError(error, britishFormatter));
}

describe('parseBackup with an invalid file', () => {
  it.each([
    ['CSV text', 'not_json', 'date,mood\n2027-01-08,4'],
    ['an empty file', 'not_json', ''],
    ['half a file', 'truncated', buildText({}).slice(0, 900)],
    ['a JSON null', 'missing_version', 'null'],
    ['no schemaVersion', 'missing_version', buildText({ schemaVersion: undefined })],
    ['schemaVersion 0', 'missing_version', buildText({ schemaVersion: 0 })],
    ['a newer file of another shape', 'newer_version', '{"schemaVersion":99}'],
    ['no doseLogs array', 'invalid_structure', buildText({ doseLogs: undefined })],
    ['a null record', 'invalid_record', buildText({ events: [null] })],
  ])('rejects %s with the code %s', async (_input, code, text) => {
    await expect(parseBackup(text)).rejects.toMatchObject({ name: 'BackupError', code });
  });

  it('names the path and no health data in the error message', async () => {
    await expect(parseBackup(buildTextWithRecord('checkIns', { mood: 9 }))).rejects.toHaveProperty(
      'message',
      'checkIns[0].mood failed validation with too_big'
    );
  });
});

describe('describeBackupError', () => {
  it.each<[CollectionName, object, string]>([
    ['checkIns', { mood: 9 }, 'Check-in 1 (30 Jun 2026): “mood” is above 5.'],
    ['checkIns', { date: '2026-02-30' }, 'Check-in 1: “date” is not a date.'],
    ['checkIns', { flow: 'lots' }, '“flow” is not one of the known choices.'],
    ['medications', { name: ' ' }, 'Medication 1: “name” is empty.'],
    [
      'medications',
      { doseAmount: 0 },
      'Medication 1 (Levothyroxine): “dose amount” is not above 0.',
    ],
    ['medications', { endDate: '2026-05-01' }, '“end date” is before the start date.'],
    ['medications', { scheduleType: 'interval' }, '“interval days” is missing.'],
    ['medications', { times: ['8am'] }, '“times” is not a time of day.'],
    [
      'medications',
      { regimens: [buildRegimen(), buildRegimen()] },
      '“regimens” overlap or are out of order.',
    ],
    ['doseLogs', { status: undefined }, 'Dose 1 (30 Jun 2026): “status” is missing.'],
    ['events', { date: '0001-01-01T12:00:00Z' }, '“date” is out of range.'],
    [
      'appointments',
      { at: '2026-07-14T10:20:00' },
      '“at” is not a date and time with a time zone.',
    ],
    ['samples', { value: '480' }, '“value” is not a number.'],
  ])('names the record and the cause for %s with %j', async (name, fields, expectedText) => {
    expect(await getScreenMessage(buildTextWithRecord(name, fields))).toContain(expectedText);
  });

  it('names a missing section', async () => {
    expect(await getScreenMessage(buildText({ doseLogs: undefined }))).toBe(
      'Part of this backup cannot be read. “dose logs” is missing or is not a list.'
    );
  });

  it('hides the message of a library error', () => {
    expect(describeBackupError(new Error('ENOENT'), britishFormatter)).toBe(
      'This file could not be opened. Save it to this phone and try again.'
    );
  });
});
