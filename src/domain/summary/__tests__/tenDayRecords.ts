import type { RecordArrays } from '@/domain/records/records';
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

import { buildSummary } from '../buildSummary';
import type { SectionKey, Summary, SummaryRequest } from '../summary';

const patchRegimen = buildRegimen({
  doseUnit: 'patch',
  strength: '50 µg/24 h',
  startDate: '2027-01-06',
});

const medications = [
  buildMedication({
    id: 'patch',
    name: 'Estradiol',
    reason: 'Night sweats',
    regimens: [
      { ...patchRegimen, strength: '25 µg/24 h', startDate: '2026-10-01', endDate: '2027-01-05' },
      patchRegimen,
    ],
  }),
  buildMedication({
    id: 'painkiller',
    name: 'Naproxen',
    regimen: { scheduleType: 'prn', doseAmount: 250, doseUnit: 'mg', startDate: '2026-06-01' },
  }),
  buildMedication({
    id: 'sage',
    name: 'Sage leaf',
    status: 'stopped',
    stopReason: 'Switched to estradiol',
    regimen: { startDate: '2026-03-01', endDate: '2026-04-30' },
  }),
];

const asNeeded = { medicationId: 'painkiller', scheduledAt: null };
const doseLogs = [
  buildDoseLog({ medicationId: 'patch', date: '2026-12-31' }),
  buildDoseLog({ medicationId: 'patch', date: '2027-01-01' }),
  buildDoseLog({ medicationId: 'patch', date: '2027-01-02', status: 'skipped' }),
  buildDoseLog({ medicationId: 'patch', date: '2027-01-03', status: 'missed' }),
  buildDoseLog({ medicationId: 'patch', date: '2027-01-10' }),
  buildDoseLog({ ...asNeeded, date: '2027-01-01', amount: 250 }),
  buildDoseLog({ ...asNeeded, date: '2027-01-01', amount: 500, time: '20:00' }),
  buildDoseLog({ ...asNeeded, date: '2027-01-02', amount: 250 }),
];

const severeSweats = [{ name: 'Night sweats', severity: 3 }];
const mildSweats = [{ name: 'night sweats', severity: 1 }];
const patchCheckIn = { type: 'product' as const, medicationId: 'patch', sideEffects: ['Headache'] };
const checkIns = [
  buildCheckIn({ date: '2026-12-31', mood: 5 }),
  buildCheckIn({
    date: '2027-01-01',
    mood: 1,
    flow: 'heavy',
    painScore: 8,
    symptoms: severeSweats,
  }),
  buildCheckIn({ date: '2027-01-02', flow: 'light', painScore: 5, isActivityLimited: true }),
  buildCheckIn({ date: '2027-01-05', mood: 3, sleep: 2, painScore: 0, symptoms: mildSweats }),
  buildCheckIn({ date: '2027-01-06', flow: 'spotting', painScore: 3, symptoms: mildSweats }),
  buildCheckIn({ date: '2027-01-10', mood: 4 }),
  buildCheckIn({ ...patchCheckIn, date: '2026-11-01', benefit: 1 }),
  buildCheckIn({ ...patchCheckIn, date: '2027-01-03', benefit: 4 }),
  buildCheckIn({ ...patchCheckIn, date: '2027-01-09', benefit: 7 }),
];

const samples = Object.entries({ '2026-05-01': 3.4, '2026-12-01': 2.1, '2027-01-11': 9 }).map(
  ([localDate, value]) =>
    buildSample({
      sourceId: `manual:${localDate}`,
      type: 'lab:TSH',
      unit: 'mU/L',
      localDate,
      value,
    })
);

const events = [
  buildEvent({
    localDate: '2025-01-01',
    datePrecision: 'year',
    lifeStage: 'Perimenopause',
    startsLifeStage: true,
  }),
];

/** 1 to 10 January 2027, with a few records on either side of that range. */
export const TEN_DAY_RECORDS = { medications, doseLogs, checkIns, samples, events };

/** The range defaults to the ten days of `TEN_DAY_RECORDS`. */
export function summarizeRecords(
  records: Partial<RecordArrays>,
  request: Partial<SummaryRequest> = {}
): Summary {
  const range = { fromDate: '2027-01-01', toDate: '2027-01-10' };
  return buildSummary(buildCollections(records), { range, ...request }, britishFormatter);
}

/** Lists each row of a section as its label followed by its values. */
export function listRows(summary: Summary, sectionKey: SectionKey): string[][] {
  const rows = summary.sections.find(({ key }) => key === sectionKey)?.rows ?? [];
  return rows.map(({ label, values }) => [label, ...values]);
}

export function listLabels(summary: Summary, sectionKey: SectionKey): (string | undefined)[] {
  return listRows(summary, sectionKey).map(([label]) => label);
}
