import { forEachItem, type SlicedTask } from '@/utils/slicedTask';

import type { CheckIn } from '../checkIns/checkIn';
import type { Medication } from '../medications/medication';
import type { DateRange } from '../time/localDate';

type MedicationReference = Pick<CheckIn, 'medicationId' | 'date'>;

/** Earlier than any real update, so the real medication wins if a later merge brings it. */
const EPOCH = '1970-01-01T00:00:00.000Z';

function createUnknownMedication(id: string, { fromDate, toDate }: DateRange): Medication {
  return {
    id,
    updatedAt: EPOCH,
    name: 'Unknown medication',
    form: '',
    reason: '',
    knownSideEffects: [],
    remindersOn: false,
    status: 'stopped',
    regimens: [
      {
        doseAmount: 1,
        doseUnit: '',
        strength: '',
        scheduleType: 'prn',
        times: [],
        weekdays: [],
        intervalDays: null,
        activeDays: null,
        pauseDays: null,
        anchorDate: fromDate,
        amountOverrides: [],
        startDate: fromDate,
        endDate: toDate,
      },
    ],
    trackingStartedAt: EPOCH,
    stopReason: 'Its name, dose and schedule were missing from a restored backup.',
    supplyCount: null,
  };
}

/**
 * Creates a stopped medication for each id in `references` that `medications` lacks, so that its
 * doses and check-ins are kept and can be opened.
 */
export function* createUnknownMedications(
  medications: readonly Medication[],
  references: readonly (readonly MedicationReference[])[]
): SlicedTask<Medication[]> {
  const knownIds = new Set(medications.map(({ id }) => id));
  const rangesById = new Map<string, DateRange>();
  for (const records of references) {
    yield* forEachItem(records, ({ medicationId, date }) => {
      if (medicationId === null || knownIds.has(medicationId)) return;
      const range = rangesById.get(medicationId) ?? { fromDate: date, toDate: date };
      if (date < range.fromDate) range.fromDate = date;
      if (date > range.toDate) range.toDate = date;
      rangesById.set(medicationId, range);
    });
  }
  return Array.from(rangesById, ([id, range]) => createUnknownMedication(id, range));
}
