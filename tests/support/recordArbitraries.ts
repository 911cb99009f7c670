import fc from 'fast-check';

import type { RecordArrays } from '@/domain/records/records';

import {
  buildAppointment,
  buildCheckIn,
  buildDoseLog,
  buildEvent,
  buildExperiment,
  buildMedication,
  buildSample,
} from './builders';

// The value pools are small, so that ids, natural keys and update times collide often.

function createIdArbitrary(prefix: string): fc.Arbitrary<string> {
  return fc.nat(4).map(index => `${prefix}-${index}`);
}

const date = fc.constantFrom('2026-12-31', '2027-01-01', '2027-01-02');
const updatedAt = date.map(day => `${day}T12:00:00.000Z`);
const rating = fc.option(fc.integer({ min: 1, max: 5 }));
const name = fc.constantFrom('Cramps', 'cramps', 'Nausée', '__proto__');
const text = fc.oneof(
  fc.constantFrom('', 'Tired', 'Tired\n', 'Tired\n\nSlept early', '"\\\u2028'),
  fc.string({ unit: 'grapheme' })
);
const medicationId = createIdArbitrary('medication');

const checkIn = fc.record({
  id: createIdArbitrary('check-in'),
  updatedAt,
  type: fc.constantFrom('daily', 'daily', 'product'),
  date,
  mood: rating,
  sleep: rating,
  flow: fc.constantFrom('na', 'none', 'heavy'),
  symptoms: fc.array(fc.record({ name, severity: fc.constantFrom(null, 1, 3) }), { maxLength: 2 }),
  medicationId: fc.option(medicationId),
  note: text,
});

const doseLog = fc.record({
  id: createIdArbitrary('log'),
  updatedAt,
  medicationId: fc.constantFrom('medication-0', 'medication-1'),
  date,
  status: fc.constantFrom('taken', 'skipped', 'missed'),
  scheduledAt: fc.option(updatedAt),
});

const event = fc.record({
  id: createIdArbitrary('event'),
  updatedAt,
  localDate: date,
  kind: fc.constantFrom('checkin', 'imported', 'note'),
  refId: fc.option(fc.oneof(createIdArbitrary('check-in'), createIdArbitrary('sample'))),
  body: text,
  tags: fc.array(name, { maxLength: 2 }),
  flagged: fc.boolean(),
});

const sample = fc.record({
  id: createIdArbitrary('sample'),
  updatedAt,
  localDate: date,
  value: fc.double({ min: 0.001, max: 1e9, noNaN: true }),
});

const appointment = fc.record({
  id: createIdArbitrary('appointment'),
  updatedAt,
  questions: fc.array(text, { maxLength: 2 }),
  eventIds: fc.array(createIdArbitrary('event'), { maxLength: 3 }),
});

/** Valid records, with repeated ids, repeated natural keys and dangling references among them. */
export const recordsArbitrary: fc.Arbitrary<RecordArrays> = fc.record({
  checkIns: fc.array(checkIn.map(buildCheckIn)),
  medications: fc.array(fc.record({ id: medicationId, updatedAt, name }).map(buildMedication)),
  doseLogs: fc.array(doseLog.map(buildDoseLog)),
  events: fc.array(event.map(buildEvent)),
  appointments: fc.array(appointment.map(buildAppointment)),
  samples: fc.array(sample.map(buildSample)),
  experiments: fc.array(
    fc
      .record({ id: createIdArbitrary('experiment'), updatedAt, template: text })
      .map(buildExperiment)
  ),
});
