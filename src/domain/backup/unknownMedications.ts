import { forEachItem, type SlicedTask } from '@/utils/slicedTask';

import type { CheckIn } from '../checkIns/checkIn';
import { createAsNeededRegimen } from '../medications/dosing';
import { createMedication, type Medication } from '../medications/medication';
import type { DateRange } from '../time/localDate';

type MedicationReference = Pick<CheckIn, 'medicationId' | 'date'>;

/** Earlier than any real update, so the real medication wins if a later merge brings it. */
const EPOCH = new Date(0);

function createUnknownMedication(id: string, { fromDate, toDate }: DateRange): Medication {
  const regimen = { ...createAsNeededRegimen(fromDate, ''), endDate: toDate };
  return createMedication(
    {
      name: 'Unknown medication',
      status: 'stopped',
      stopReason: 'Its name, dose and schedule were missing from a restored backup.',
      regimens: [regimen],
    },
    { now: EPOCH, createId: () => id }
  );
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
