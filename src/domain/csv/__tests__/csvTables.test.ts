import Papa from 'papaparse';

import {
  britishFormatter,
  buildCheckIn,
  buildCollections,
  buildDoseLog,
  buildEvent,
  buildMedication,
  buildRegimen,
  buildSample,
} from '@tests/support/builders';
import { setTimeZone } from '@tests/support/timeZone';

import type { RecordArrays } from '../../records/records';
import { serializeCsvTable, type CsvTableName } from '../csvTables';

async function buildCsvText(
  tableName: CsvTableName,
  records: Partial<RecordArrays>
): Promise<string> {
  const context = { today: '2027-01-08', formatter: britishFormatter };
  return (await serializeCsvTable(tableName, buildCollections(records), context)).join('');
}

async function buildCsvRows(
  tableName: CsvTableName,
  records: Partial<RecordArrays>
): Promise<unknown[]> {
  return Papa.parse(await buildCsvText(tableName, records), { header: true, skipEmptyLines: true })
    .data;
}

const medications = [
  buildMedication({
    regimens: [
      buildRegimen({ doseAmount: 50, doseUnit: 'µg', endDate: '2027-01-03' }),
      buildRegimen({
        doseAmount: 1,
        doseUnit: 'tablet',
        strength: '75 µg',
        startDate: '2027-01-04',
      }),
    ],
  }),
];

describe('serializeCsvTable', () => {
  it('writes a byte-order mark and the headings for an empty table', async () => {
    expect(await buildCsvText('notes', {})).toBe(
      '\uFEFFDate,Title,Text,Life stage,Starts life stage,Tags,Flagged\r\n'
    );
  });

  it.each(['=1+1', '+44 20', '- tired\n- dizzy', '@home'])('keeps %j as text', async note => {
    const rows = await buildCsvRows('check-ins', { checkIns: [buildCheckIn({ note })] });

    expect(rows).toMatchObject([{ Note: `'${note}` }]);
  });

  it('keeps commas, quotes, line breaks and accents in one cell', async () => {
    const body = 'Nausée, "bad"\nthen fine';

    expect(await buildCsvRows('notes', { events: [buildEvent({ body })] })).toMatchObject([
      { Text: body },
    ]);
  });

  it('keeps a negative reading as a number', async () => {
    const samples = [buildSample({ type: 'lab:T-score', value: -1.5 })];

    expect(await buildCsvRows('health-readings', { samples })).toMatchObject([{ Value: '-1.5' }]);
  });

  it('keeps the number of a flow reading outside the known scale', async () => {
    const samples = [buildSample({ type: 'menstrual_flow', value: 30, unit: 'ml' })];

    expect(await buildCsvRows('health-readings', { samples })).toMatchObject([{ Value: '30' }]);
  });

  it('keeps the date of a check-in in a zone behind UTC', async () => {
    setTimeZone('America/Los_Angeles');
    const checkIns = [buildCheckIn({ date: '2027-05-25', flow: 'light' })];

    expect(await buildCsvRows('check-ins', { checkIns })).toMatchObject([
      { Date: '2027-05-25', Flow: 'Light flow' },
    ]);
  });

  it('gives a dose the unit that was in force on its date', async () => {
    const doseLogs = [buildDoseLog({ date: '2027-01-02', amount: 50 }), buildDoseLog()];

    expect(await buildCsvRows('doses', { medications, doseLogs })).toMatchObject([
      { Medication: 'Levothyroxine', Amount: '50', Unit: 'µg', 'Taken at': '2027-01-02 08:00' },
      { Medication: 'Levothyroxine', Amount: '1', Unit: 'tablet', Strength: '75 µg' },
    ]);
  });

  it('writes one medication row per regimen', async () => {
    expect(await buildCsvRows('medications', { medications })).toMatchObject([
      { From: '2027-01-01', To: '2027-01-03', Schedule: '50 µg, every day at 08:00' },
      { From: '2027-01-04', To: '' },
    ]);
  });

  it('writes an approximate date at its own precision', async () => {
    const events = [buildEvent({ localDate: '1994-01-01', datePrecision: 'year' })];

    expect(await buildCsvRows('notes', { events })).toMatchObject([{ Date: '1994' }]);
  });
});
