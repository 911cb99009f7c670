import type { Flow, Symptom } from '@/domain/checkIns/checkIn';
import type { Medication } from '@/domain/medications/medication';
import type { RecordArrays } from '@/domain/records/records';
import type { LocalDate } from '@/domain/time/localDate';

import { createScenarioDraft, type ScenarioDraft } from './scenarioDraft';
import {
  addAppointment,
  addCheckIn,
  addLifeStage,
  addNote,
  listCycleDayIndexes,
} from './scenarioEntries';
import { addAsNeededLog, addMedication, addScheduledLogs } from './scenarioMedications';
import { addMeasurement } from './scenarioSamples';

const HISTORY_DAYS = 240;
const PERIOD_FLOWS: readonly Flow[] = [
  'medium',
  'heavy',
  'heavy',
  'heavy',
  'medium',
  'light',
  'light',
];
const SEVERE_DAY_NOTES = [
  'Worked from bed with the hot water bottle.',
  'Left work at lunchtime.',
  'Pain woke me twice.',
  'Cancelled dinner plans.',
];

function addDay(
  draft: ScenarioDraft,
  painkiller: Medication,
  date: LocalDate,
  cycleDayIndex: number
): void {
  const { drawBoolean, drawInteger, drawRating, drawText } = draft.random;
  const flow = PERIOD_FLOWS[cycleDayIndex] ?? (cycleDayIndex === 22 ? 'spotting' : 'none');
  if (flow === 'none' && drawBoolean(0.2)) return;

  const painScore =
    cycleDayIndex < 4 ? drawInteger(6, 9) : drawInteger(0, 3) + (cycleDayIndex === 13 ? 3 : 0);
  const symptoms = ['Pelvic pain', 'Cramps', 'Back pain', 'Painful bowel movements', 'Bloating']
    .filter((_name, index) => drawBoolean(painScore / (8 + 3 * index)))
    .map((name): Symptom => ({ name, severity: drawRating(painScore / 3, 1, 3) }));
  addCheckIn(draft, {
    type: 'daily',
    date,
    mood: drawRating(4.2 - painScore / 4),
    energy: drawRating(4 - painScore / 3),
    sleep: drawRating(4 - painScore / 4),
    flow,
    painScore,
    symptoms,
    isActivityLimited: painScore >= 7,
    note: painScore >= 8 ? drawText(SEVERE_DAY_NOTES) : '',
  });

  if (painScore >= 5) addAsNeededLog(draft, painkiller, date, '08:20');
  if (painScore >= 7) addAsNeededLog(draft, painkiller, date, '19:45');
  if (cycleDayIndex === 2) {
    addCheckIn(draft, {
      type: 'product',
      date,
      medicationId: painkiller.id,
      benefit: drawInteger(3, 6),
      sideEffects: drawBoolean(0.6) ? ['Heartburn'] : [],
    });
  }
}

/** Eight months of painful, heavy periods recorded for a referral. */
export function buildEndometriosisScenario(now: Date, seed = 1): RecordArrays {
  const draft = createScenarioDraft(now, seed);
  const { getPastDate } = draft;
  const year = now.getFullYear();

  addLifeStage(draft, `${year - 17}`, 'Periods');
  addNote(draft, `${year - 14}`, 'First missed school for period pain', { flagged: true });
  addNote(draft, `${year - 2}-03`, 'Pelvic ultrasound', {
    body: 'Told that nothing showed up.',
    flagged: true,
    tags: ['scan'],
  });
  const fainting = addNote(draft, getPastDate(41), 'Nearly fainted at work', {
    body: 'Pain came on in minutes. A colleague drove me home.',
    flagged: true,
    tags: ['work'],
  });

  addMedication(
    draft,
    { name: 'Combined pill', reason: 'Period pain', stopReason: 'Migraines and low mood' },
    [
      {
        startDate: getPastDate(700),
        endDate: getPastDate(290),
        scheduleType: 'cyclic',
        activeDays: 21,
        pauseDays: 7,
        times: ['21:00'],
      },
    ]
  );
  const naproxen = addMedication(
    draft,
    { name: 'Naproxen', reason: 'Pelvic pain', knownSideEffects: ['Heartburn'] },
    [
      {
        startDate: getPastDate(HISTORY_DAYS),
        doseAmount: 500,
        doseUnit: 'mg',
        scheduleType: 'prn',
        times: [],
      },
    ]
  );
  const supplyCount = {
    quantity: 28,
    countedAt: draft.getContext(getPastDate(24)).now.toISOString(),
  };
  const iron = addMedication(draft, { name: 'Ferrous fumarate', reason: 'Low iron', supplyCount }, [
    { startDate: getPastDate(52), strength: '210 mg', times: ['13:00'] },
  ]);
  addScheduledLogs(draft, iron, getPastDate(52));

  listCycleDayIndexes(HISTORY_DAYS, () => draft.random.drawInteger(26, 30)).forEach(
    (cycleDayIndex, dayIndex) =>
      addDay(draft, naproxen, getPastDate(HISTORY_DAYS - dayIndex), cycleDayIndex)
  );

  addMeasurement(draft, getPastDate(57), 'Ferritin', {
    type: 'lab:Ferritin',
    value: 11,
    unit: 'µg/L',
  });
  addAppointment(draft, getPastDate(53), '16:10', {
    clinicianType: 'GP',
    outcome: 'Referred to gynaecology. Iron tablets for three months.',
  });
  addAppointment(draft, getPastDate(-11), '11:30', {
    clinicianType: 'Gynaecologist',
    location: 'Women’s health unit',
    questions: [
      'Could this be endometriosis even with a clear scan?',
      'What are my options apart from the pill?',
    ],
    eventIds: [fainting.id],
  });
  return draft.records;
}
