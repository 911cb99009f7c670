import { deduplicateNames } from '@/utils/text';

import type { ChangeContext } from '../records/changeContext';
import { toUpdate, type RecordChanges } from '../records/recordChanges';
import type { RecordCollections } from '../records/records';

import type { CheckIn } from './checkIn';
import { planCheckInSave } from './checkInChanges';
import type { ProductCheckInValues } from './checkInForms';

/** Saves a product check-in. A side effect that is new to the medication joins its list. */
export function planProductCheckInSave(
  records: RecordCollections,
  existingCheckIn: CheckIn | undefined,
  values: ProductCheckInValues,
  context: ChangeContext
): RecordChanges {
  const changes = planCheckInSave(
    records,
    existingCheckIn,
    { ...values, type: 'product' },
    context
  );
  const medication = records.medications.find(({ id }) => id === values.medicationId);
  if (!medication || values.sideEffects.every(name => medication.knownSideEffects.includes(name)))
    return changes;

  const knownSideEffects = deduplicateNames([
    ...medication.knownSideEffects,
    ...values.sideEffects,
  ]);
  return { ...changes, medications: [toUpdate(medication, { knownSideEffects }, context.now)] };
}
