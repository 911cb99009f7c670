import type { Symptom } from '@/domain/checkIns/checkIn';
import type { Medication } from '@/domain/medications/medication';
import type { RecordArrays } from '@/domain/records/records';
import { getMonthKey } from '@/domain/time/localDate';

import { createScenarioDraft, type ScenarioDraft } from './scenarioDraft';
import {
  addAppointment,
  addCheckIn,
  addLifeStage,
  addNote,
  getPeriodFlow,
  listCycleDayIndexes,
} from './scenarioEntries';
import { addMedication, addScheduledLogs } from './scenarioMedications';
import { addImportedDay, addMeasurement } from './scenarioSamples';

const HISTORY_DAYS = 426;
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

function addDailyCheckIns(draft: ScenarioDraft): void {
  const { drawBoolean, drawInteger, drawRating, drawText } = draft.random;
  listCycleDayIndexes(HISTORY_DAYS, () => drawInteger(23, 44)).forEach(
    (cycleDayIndex, dayIndex) => {
      const daysAgo = HISTORY_DAYS - dayIndex;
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
      addCheckIn(draft, {
        type: 'daily',
        date: draft.getPastDate(daysAgo),
        mood: drawRating(4.4 - 2 * level),
        energy: drawRating(4.1 - 2 * level),
        sleep: drawRating(4.4 - 3 * level),
        symptoms,
        flow: flow === 'none' && drawBoolean(0.02) ? 'spotting' : flow,
        painScore: cycleDayIndex < 3 ? drawInteger(2, 5) : null,
        isActivityLimited: symptoms.filter(({ severity }) => severity === 3).length > 1,
        note: drawBoolean(0.1) ? drawText(DAILY_NOTES) : '',
      });
    }
  );
}

function addProductCheckIns(draft: ScenarioDraft, gel: Medication): void {
  for (let daysAgo = GEL_START_DAYS_AGO - 6; daysAgo > 0; daysAgo -= 7) {
    addCheckIn(draft, {
      type: 'product',
      date: draft.getPastDate(daysAgo),
      medicationId: gel.id,
      benefit: draft.random.drawRating(9.5 - 8 * getSymptomLevel(daysAgo), 0, 10),
      sideEffects: gel.knownSideEffects.filter(() => draft.random.drawBoolean(0.2)),
    });
  }
}

function addMedications(draft: ScenarioDraft): void {
  const { getPastDate } = draft;
  const gelStartDate = getPastDate(GEL_START_DAYS_AGO);
  const gel = addMedication(
    draft,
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
  addMedication(draft, { name: 'Progesterone', form: 'Capsule', reason: 'Part of my HRT' }, [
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
  addMedication(draft, { name: 'Levothyroxine', reason: 'Underactive thyroid' }, [
    { startDate: getPastDate(2760), doseAmount: 100, doseUnit: 'µg', times: ['07:00'] },
  ]);
  addMedication(
    draft,
    { name: 'Sage leaf', reason: 'Night sweats', stopReason: 'Noticed no difference' },
    [{ startDate: getPastDate(330), endDate: getPastDate(260) }]
  );
  for (const medication of draft.records.medications)
    addScheduledLogs(draft, medication, getPastDate(HISTORY_DAYS));
  addProductCheckIns(draft, gel);
}

function addEarlierHistory(draft: ScenarioDraft): void {
  const year = draft.now.getFullYear();
  addLifeStage(draft, `${year - 36}`, 'Periods');
  addLifeStage(draft, `${year - 19}-08`, 'Pregnancy');
  addLifeStage(draft, `${year - 18}-05-12`, 'After pregnancy');
  addNote(draft, `${year - 18}-05-12`, 'First child born', { flagged: true, tags: ['birth'] });
  addLifeStage(draft, `${year - 17}`, 'Periods');
  addNote(draft, `${year - 13}`, 'Laparoscopy', {
    body: 'Cyst removed from the left ovary.',
    flagged: true,
    tags: ['surgery'],
  });
  addLifeStage(draft, getMonthKey(draft.getPastDate(HISTORY_DAYS + 90)), 'Perimenopause');
}

function addAppointments(draft: ScenarioDraft): void {
  const { getPastDate } = draft;
  addNote(draft, getPastDate(58), 'Woke at 3 again', {
    body: 'Fourth night running.',
    tags: ['sleep'],
  });
  const palpitations = addNote(draft, getPastDate(12), 'Heart racing after dinner', {
    body: 'About ten minutes, sitting still. Second time this month.',
    flagged: true,
  });
  addAppointment(draft, getPastDate(GEL_START_DAYS_AGO + 2), '09:40', {
    clinicianType: 'GP',
    location: 'Health centre',
    outcome: 'Starting gel and progesterone. Review in three months.',
  });
  addAppointment(draft, getPastDate(DOSE_CHANGE_DAYS_AGO + 1), '14:00', {
    clinicianType: 'Menopause clinic',
    location: 'Outpatients, second floor',
    outcome: 'Gel up to 3 pumps. Blood test booked.',
  });
  addAppointment(draft, getPastDate(-6), '10:20', {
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
  const draft = createScenarioDraft(now, seed);
  addEarlierHistory(draft);
  addMedications(draft);
  addDailyCheckIns(draft);
  addAppointments(draft);
  for (let daysAgo = 40; daysAgo > 3; daysAgo -= 1)
    addImportedDay(draft, draft.getPastDate(daysAgo));
  for (let daysAgo = 369; daysAgo > 0; daysAgo -= 60) {
    addMeasurement(draft, draft.getPastDate(daysAgo), 'Weight', {
      type: 'body_mass',
      value: draft.random.drawInteger(672, 694) / 10,
      unit: 'kg',
    });
  }
  addMeasurement(draft, draft.getPastDate(220), 'TSH', {
    type: 'lab:TSH',
    value: 2.8,
    unit: 'mU/L',
  });
  addMeasurement(draft, draft.getPastDate(30), 'TSH', {
    type: 'lab:TSH',
    value: 2.1,
    unit: 'mU/L',
  });
  return draft.records;
}
