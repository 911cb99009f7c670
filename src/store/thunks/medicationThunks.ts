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
import type { MedicationContext } from '@/domain/medications/medicationUpdate';
import { toUpdate, type RecordChanges } from '@/domain/records/recordChanges';
import type { RecordCollections } from '@/domain/records/records';
import { createDateFormatter } from '@/domain/time/dateFormatter';
import { toLocalDate } from '@/domain/time/localDate';

import type { SaveThunk } from './saveThunks';
import { saveUndoableChanges } from './saveUndoableChanges';

function saveRegimenChanges(
  message: string,
  planChanges: (records: RecordCollections, context: MedicationContext) => RecordChanges
): SaveThunk {
  return (dispatch, _getState, { systemSettings }) =>
    dispatch(
      saveUndoableChanges(message, (state, context) =>
        planChanges(state, {
          ...context,
          formatter: createDateFormatter(systemSettings.getLocalePreferences()),
          missedDoseCutoffAt: state.device.missedDoseCutoffAt ?? context.now.toISOString(),
        })
      )
    );
}

/** Adds a medication, or edits `target`. */
export function saveMedication(values: MedicationValues, target?: EditTarget): SaveThunk {
  return (dispatch, _getState, { clock }) => {
    const hasEnded = values.endDate !== null && values.endDate < toLocalDate(clock.getNow());
    const message = !target && hasEnded ? 'Saved under Stopped' : 'Medication saved';
    return dispatch(
      saveRegimenChanges(message, (records, context) =>
        planMedicationSave(records, target, values, context)
      )
    );
  };
}

export function saveRegimen(values: DosingValues, target: RegimenTarget): SaveThunk {
  const message = target.mode === 'resume' ? 'Medication resumed' : 'Change saved';
  return saveRegimenChanges(message, (records, context) =>
    planRegimenSave(records, target, values, context)
  );
}

export function deleteRegimen(target: EditTarget): SaveThunk {
  return saveRegimenChanges('Change removed', (records, context) =>
    planRegimenRemoval(records, target, context)
  );
}

export function stopMedication(medication: Medication, values: StopValues): SaveThunk {
  return saveRegimenChanges('Stop recorded', (records, context) =>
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
