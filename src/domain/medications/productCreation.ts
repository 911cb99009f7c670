import type { ChangeContext } from '../records/changeContext';
import { toInsert, type RecordChanges } from '../records/recordChanges';
import { toLocalDate } from '../time/localDate';

import { createAsNeededRegimen } from './dosing';
import { createMedication, type Medication } from './medication';
import { createMedicationEvent } from './medicationEvents';
import { formatDose } from './regimenText';

/** Adds an as-needed product known only by `name`, starting today with reminders off. */
export function planProductCreation(
  name: string,
  context: ChangeContext
): { medication: Medication; changes: RecordChanges } {
  const regimen = createAsNeededRegimen(toLocalDate(context.now), 'dose');
  const medication = createMedication({ name, regimens: [regimen] }, context);
  const start = { date: regimen.startDate, description: `Started at ${formatDose(regimen)}` };
  return {
    medication,
    changes: {
      medications: [toInsert(medication)],
      events: [toInsert(createMedicationEvent(medication, start, context))],
    },
  };
}
