import { planDoseAddition, planDoseCorrection } from '@/domain/doses/doseCorrection';
import type { DoseDraft, DoseValues } from '@/domain/doses/doseForm';
import type { DoseLog } from '@/domain/doses/doseLog';
import { planMissedRunCorrection, type MissedDoseRun } from '@/domain/doses/missedDoseRuns';
import { toDelete } from '@/domain/records/recordChanges';

import type { SaveThunk } from './saveThunks';
import { saveUndoableChanges } from './saveUndoableChanges';

export function correctDose(log: DoseLog, values: DoseValues): SaveThunk {
  return saveUndoableChanges('Dose saved', (_records, { now }) =>
    planDoseCorrection(log, values, now)
  );
}

export function markMissedRunTaken(run: MissedDoseRun): SaveThunk {
  return saveUndoableChanges('Doses marked as taken', (records, { now }) =>
    planMissedRunCorrection(records.doseLogs, run, now)
  );
}

export function addPastDose(draft: DoseDraft, values: DoseValues): SaveThunk {
  return saveUndoableChanges('Dose added', (records, context) =>
    planDoseAddition(records.doseLogs, draft, values, context)
  );
}

export function deleteDose(log: DoseLog): SaveThunk {
  return saveUndoableChanges('Dose deleted', () => ({ doseLogs: [toDelete(log)] }));
}
