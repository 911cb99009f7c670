import type { Symptom } from '@/domain/checkIns/checkIn';
import type { Medication } from '@/domain/medications/medication';
import type { RecordArrays } from '@/domain/records/records';
import { getMonthKey } from '@/domain/time/localDate';

import { createDiary, type Diary } from './diary';
import {
  addAppointment,
  addCheckIn,
  addLifeStage,
  addNote,
  getPeriodFlow,
  listCycleDayIndexes,
} from './diaryEntries';
import { addMedication, addScheduledLogs } from './diaryMedications';
import { addImportedDay, addMeasurement } from './diarySamples';

const DIARY_DAYS = 426;
const GEL_START_DAYS_AGO = 150;
const DOSE_CHANGE_DAYS_AGO = 46;

const DAILY_NOTES = [
  'Changed the sheets at 3 again.',
  'Lost a word mid-sentence in the team meeting.',
  'Long walk after lunch, felt like myself.',
  'Two glasses of wine last night.',
  'Busy day, forgot to eat until 3.',
  'Slept with the window open.',
];

/** Returns the symptom intensity, from 0 to 1, at `daysAgo` days before today. */
function getSymptomLevel(daysAgo: number): number {
  if (daysAgo > GEL_START_DAYS_AGO - 14) return 0.8;
  return daysAgo > DOSE_CHANGE_DAYS_AGO - 7 ? 0.6 : 0.25;
}

function addDailyCheckIns(diary: Diary): void {
  const { drawBoolean, drawInteger, drawRating, drawText } = diary.random;
  listCycleDayIndexes(DIARY_DAYS, () => drawInteger(23, 44)).forEach((cycleDayIndex, dayIndex) => {
    const daysAgo = DIARY_DAYS - dayIndex;
    const flow = getPeriodFlow(cycleDayIndex);
    if (flow === 'none' && drawBoolean(0.14)) return;

    const level = getSymptomLevel(daysAgo);
    const symptoms = Object.entries({
      'Night sweats': 1,
      'Hot flushes': 0.8,
      'Brain fog': 0.5,
      'Joint aches': 0.25,
    })
      .filter(([, frequency]) => drawBoolean(frequency * level))
      .map(([name]): Symptom => ({ name, severity: drawRating(0.8 + 2 * level, 1, 3) }));
    addCheckIn(diary, {
      type: 'daily',
      date: diary.getPastDate(daysAgo),
      mood: drawRating(4.4 - 2 * level),
      energy: drawRating(4.1 - 2 * level),
      sleep: drawRating(4.4 - 3 * level),
      symptoms,
      flow: flow === 'none' && drawBoolean(0.02) ? 'spotting' : flow,
      painScore: cycleDayIndex < 3 ? drawInteger(2, 5) : null,
      isActivityLimited: symptoms.filter(({ severity }) => severity === 3).length > 1,
      note: drawBoolean(0.1) ? drawText(DAILY_NOTES) : '',
    });
  });
}

function addProductCheckIns(diary: Diary, gel: Medication): void {
  for (let daysAgo = GEL_START_DAYS_AGO - 6; daysAgo > 0; daysAgo -= 7) {
    addCheckIn(diary, {
      type: 'product',
      date: diary.getPastDate(daysAgo),
      medicationId: gel.id,
      benefit: diary.random.drawRating(9.5 - 8 * getSymptomLevel(daysAgo), 0, 10),
      sideEffects: gel.knownSideEffects.filter(() => diary.random.drawBoolean(0.2)),
    });
  }
}

function addMedications(diary: Diary): void {
  const { getPastDate } = diary;
  const gelStartDate = getPastDate(GEL_START_DAYS_AGO);
  const gel = addMedication(
    diary,
    {
      name: 'Estradiol gel',
      form: 'Gel',
      reason: 'Hot flushes and night sweats',
      knownSideEffects: ['Tender breasts', 'Headache'],
    },
    [
      { startDate: gelStartDate, doseAmount: 2, doseUnit: 'pump' },
      { startDate: getPastDate(DOSE_CHANGE_DAYS_AGO), doseAmount: 3 },
    ]
  );
  addMedication(diary, { name: 'Progesterone', form: 'Capsule', reason: 'Part of my HRT' }, [
    {
      startDate: getPastDate(144),
      doseAmount: 200,
      doseUnit: 'mg',
      scheduleType: 'cyclic',
      activeDays: 14,
      pauseDays: 14,
      times: ['22:00'],
    },
  ]);
  addMedication(diary, { name: 'Levothyroxine', reason: 'Underactive thyroid' }, [
    { startDate: getPastDate(2760), doseAmount: 100, doseUnit: 'µg', times: ['07:00'] },
  ]);
  addMedication(
    diary,
    { name: 'Sage leaf', reason: 'Night sweats', stopReason: 'Noticed no difference' },
    [{ startDate: getPastDate(330), endDate: getPastDate(260) }]
  );
  for (const medication of diary.records.medications)
    addScheduledLogs(diary, medication, getPastDate(DIARY_DAYS));
  addProductCheckIns(diary, gel);
}

function addEarlierHistory(diary: Diary): void {
  const year = diary.now.getFullYear();
  addLifeStage(diary, `${year - 36}`, 'Periods');
  addLifeStage(diary, `${year - 19}-08`, 'Pregnancy');
  addLifeStage(diary, `${year - 18}-05-12`, 'After pregnancy');
  addNote(diary, `${year - 18}-05-12`, 'First child born', { flagged: true, tags: ['birth'] });
  addLifeStage(diary, `${year - 17}`, 'Periods');
  addNote(diary, `${year - 13}`, 'Laparoscopy', {
    body: 'Cyst removed from the left ovary.',
    flagged: true,
    tags: ['surgery'],
  });
  addLifeStage(diary, getMonthKey(diary.getPastDate(DIARY_DAYS + 90)), 'Perimenopause');
}

function addAppointments(diary: Diary): void {
  const { getPastDate } = diary;
  addNote(diary, getPastDate(58), 'Woke at 3 again', {
    body: 'Fourth night running.',
    tags: ['sleep'],
  });
  const palpitations = addNote(diary, getPastDate(12), 'Heart racing after dinner', {
    body: 'About ten minutes, sitting still. Second time this month.',
    flagged: true,
  });
  addAppointment(diary, getPastDate(GEL_START_DAYS_AGO + 2), '09:40', {
    clinicianType: 'GP',
    location: 'Health centre',
    outcome: 'Starting gel and progesterone. Review in three months.',
  });
  addAppointment(diary, getPastDate(DOSE_CHANGE_DAYS_AGO + 1), '14:00', {
    clinicianType: 'Menopause clinic',
    location: 'Outpatients, second floor',
    outcome: 'Gel up to 3 pumps. Blood test booked.',
  });
  addAppointment(diary, getPastDate(-6), '10:20', {
    clinicianType: 'GP',
    location: 'Health centre',
    questions: [
      'Is 3 pumps the dose I stay on?',
      'Could the headaches be linked to the gel?',
      'When is my next thyroid test?',
    ],
    eventIds: [palpitations.id],
  });
}

/** Fourteen months of perimenopause, with HRT started and its dose raised. */
export function buildHrtScenario(now: Date, seed = 1): RecordArrays {
  const diary = createDiary(now, seed);
  addEarlierHistory(diary);
  addMedications(diary);
  addDailyCheckIns(diary);
  addAppointments(diary);
  for (let daysAgo = 40; daysAgo > 3; daysAgo -= 1)
    addImportedDay(diary, diary.getPastDate(daysAgo));
  for (let daysAgo = 369; daysAgo > 0; daysAgo -= 60) {
    addMeasurement(diary, diary.getPastDate(daysAgo), 'Weight', {
      type: 'body_mass',
      value: diary.random.drawInteger(672, 694) / 10,
      unit: 'kg',
    });
  }
  addMeasurement(diary, diary.getPastDate(220), 'TSH', {
    type: 'lab:TSH',
    value: 2.8,
    unit: 'mU/L',
  });
  addMeasurement(diary, diary.getPastDate(30), 'TSH', {
    type: 'lab:TSH',
    value: 2.1,
    unit: 'mU/L',
  });
  return diary.records;
}
