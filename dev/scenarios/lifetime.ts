import { listSymptomSuggestions } from '@/domain/checkIns/symptomSuggestions';
import { getLifeStageOnDate, listLifeStages } from '@/domain/lifeStages/lifeStages';
import { eventsAdapter, type RecordArrays } from '@/domain/records/records';
import { SAMPLE_FLOWS } from '@/domain/samples/healthSample';
import type { LocalDate } from '@/domain/time/localDate';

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

const DAILY_NOTES = [
  'Swam before work.',
  'Late night, early start.',
  'A quiet weekend at home.',
  'Travelling, meals all over the place.',
  'Coming down with a cold.',
];

function addMilestones(draft: ScenarioDraft): void {
  const year = draft.now.getFullYear();
  addLifeStage(draft, `${year - 47}`, 'Periods');
  addLifeStage(draft, `${year - 34}-04`, 'Pregnancy');
  addLifeStage(draft, `${year - 33}`, 'After pregnancy');
  addNote(draft, `${year - 33}`, 'First child', {
    body: 'Born by caesarean, a week early.',
    flagged: true,
    tags: ['birth'],
  });
  addLifeStage(draft, `${year - 33}-10`, 'Periods');
  addNote(draft, `${year - 24}-06`, 'Gallbladder removed', { flagged: true, tags: ['surgery'] });
  addLifeStage(draft, `${year - 13}`, 'Perimenopause');
  addLifeStage(draft, `${year - 9}-03`, 'Menopause');
  addLifeStage(draft, `${year - 8}-03`, 'After menopause');
  addNote(draft, `${year - 4}-11-19`, 'Broke my left wrist', {
    body: 'Slipped on ice. Bone scan afterwards.',
    flagged: true,
    tags: ['bones'],
  });
}

/** Adds six doses a day from `startDate`. */
function addMedications(draft: ScenarioDraft, startDate: LocalDate): void {
  addMedication(draft, { name: 'Levothyroxine', reason: 'Underactive thyroid' }, [
    { startDate, doseAmount: 75, doseUnit: 'µg', times: ['07:00'] },
    { startDate: draft.getPastDate(60), doseAmount: 100 },
  ]);
  addMedication(draft, { name: 'Beclometasone', form: 'Inhaler', reason: 'Asthma' }, [
    { startDate, doseAmount: 2, doseUnit: 'puff', times: ['08:00', '20:00'] },
  ]);
  addMedication(draft, { name: 'Vitamin D', form: 'Capsule' }, [
    { startDate, doseAmount: 10, doseUnit: 'µg' },
  ]);
  addMedication(draft, { name: 'Calcium' }, [
    { startDate, doseAmount: 500, doseUnit: 'mg', times: ['13:00'] },
  ]);
  addMedication(draft, { name: 'Magnesium' }, [
    { startDate, doseAmount: 200, doseUnit: 'mg', times: ['20:00'] },
  ]);
  for (const medication of draft.records.medications)
    addScheduledLogs(draft, medication, startDate);
}

function addDays(draft: ScenarioDraft, dayCount: number): void {
  const { drawBoolean, drawInteger, drawRating, drawText } = draft.random;
  const stages = listLifeStages(eventsAdapter.createCollection(draft.records.events));
  const symptomsByStage = new Map(
    stages.map(({ name }) => [name, listSymptomSuggestions([], name).slice(0, 6)])
  );

  listCycleDayIndexes(dayCount, () => drawInteger(26, 31)).forEach((cycleDayIndex, dayIndex) => {
    const date = draft.getPastDate(dayCount - dayIndex);
    const stageName = getLifeStageOnDate(stages, date)?.name ?? 'Periods';
    const flow = ['Periods', 'Perimenopause'].includes(stageName)
      ? getPeriodFlow(cycleDayIndex)
      : 'none';
    addCheckIn(draft, {
      type: 'daily',
      date,
      mood: drawRating(3.6),
      energy: drawRating(3.3),
      sleep: drawRating(3.2),
      flow,
      symptoms: drawBoolean(0.4)
        ? [{ name: drawText(symptomsByStage.get(stageName) ?? []), severity: drawInteger(1, 3) }]
        : [],
      note: drawBoolean(0.1) ? drawText(DAILY_NOTES) : '',
    });
    addImportedDay(draft, date, [
      { type: 'body_mass', value: drawInteger(655, 672) / 10, unit: 'kg' },
      { type: 'menstrual_flow', value: SAMPLE_FLOWS.indexOf(flow), unit: 'level' },
    ]);
  });
}

/** `yearCount` years of six doses, one check-in and five samples a day, with a yearly review. */
export function buildLifetimeScenario(now: Date, yearCount: number, seed = 1): RecordArrays {
  const draft = createScenarioDraft(now, seed);
  const dayCount = Math.round(yearCount * 365.25);
  addMilestones(draft);
  addMedications(draft, draft.getPastDate(dayCount));
  addDays(draft, dayCount);
  for (let daysAgo = 61; daysAgo < dayCount; daysAgo += 364) {
    const date = draft.getPastDate(daysAgo);
    addAppointment(draft, date, '09:30', {
      clinicianType: 'GP',
      outcome: 'Yearly medication review and blood test.',
    });
    addMeasurement(draft, date, 'TSH', {
      type: 'lab:TSH',
      value: draft.random.drawInteger(12, 41) / 10,
      unit: 'mU/L',
    });
  }
  addAppointment(draft, draft.getPastDate(-20), '15:00', {
    clinicianType: 'Practice nurse',
    questions: ['Am I due a bone scan?'],
  });
  return draft.records;
}
