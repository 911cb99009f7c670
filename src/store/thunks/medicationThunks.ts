import type { DosingValues } from '@/domain/medications/forms/dosingForm';
import type { EditTarget, MedicationValues } from '@/domain/medications/forms/medicationForm';
import type { RegimenTarget } from '@/domain/medications/forms/regimenForm';
import type { StopValues } from '@/domain/medications/forms/stopForm';
import { planSupplyCount, type SupplyValues } from '@/domain/medications/forms/supplyForm';
import type { Medication } from '@/domain/medications/medication';
import {
  planMedicationSave,
  planMedicationStop,
  planRegimenRemoval,
  planRegimenSave,
} from '@/domain/medications/medicationChanges';
import { planMedicationDeletion } from '@/domain/medications/medicationDeletion';
import type { MedicationContext } from '@/domain/medications/medicationEvents';
import { toUpdate, type RecordChanges } from '@/domain/records/recordChanges';
import type { RecordCollections } from '@/domain/records/records';
import { createDateFormatter } from '@/domain/time/dateFormatter';

import { getChangeContext } from './changeContext';
import { saveChanges, type SaveThunk } from './saveThunks';

/** Saves the result of `planChanges`, and confirms with `message` and Undo. */
export function saveUndoableChanges(
  message: string,
  planChanges: (records: RecordCollections, context: MedicationContext) => RecordChanges
): SaveThunk {
  return (dispatch, getState, services) => {
    const formatter = createDateFormatter(services.systemSettings.getLocalePreferences());
    const changes = planChanges(getState(), { ...getChangeContext(services), formatter });
    return dispatch(saveChanges(changes, { message, isUndoable: true }));
  };
}

/** Adds a medication, or edits `target`. */
export function saveMedication(values: MedicationValues, target?: EditTarget): SaveThunk {
  return saveUndoableChanges('Medication saved', (records, context) =>
    planMedicationSave(records, target, values, context)
  );
}

export function saveRegimen(values: DosingValues, target: RegimenTarget): SaveThunk {
  const message = target.mode === 'resume' ? 'Medication resumed' : 'Change saved';
  return saveUndoableChanges(message, (records, context) =>
    planRegimenSave(records, target, values, context)
  );
}

export function deleteRegimen(target: EditTarget): SaveThunk {
  return saveUndoableChanges('Change removed', (records, context) =>
    planRegimenRemoval(records, target, context)
  );
}

export function stopMedication(medication: Medication, values: StopValues): SaveThunk {
  return saveUndoableChanges('Stop recorded', (records, context) =>
    planMedicationStop(records, medication, values, context)
  );
}

export function deleteMedication(medication: Medication): SaveThunk {
  return saveUndoableChanges('Medication deleted', (records, { now }) =>
    planMedicationDeletion(records, medication, now)
  );
}

export function saveSupply(medication: Medication, values: SupplyValues): SaveThunk {
  return saveUndoableChanges('Supply saved', (_records, { now }) =>
    planSupplyCount(medication, values, now)
  );
}

export function deleteSupply(medication: Medication): SaveThunk {
  return saveUndoableChanges('Supply no longer tracked', (_records, { now }) => ({
    medications: [toUpdate(medication, { supplyCount: null }, now)],
  }));
}
