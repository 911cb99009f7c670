import { z } from 'zod';

import { createRefinement } from '../../forms/fieldErrors';
import { getQuantityError } from '../../numbers/numberErrors';
import { formatEditableDecimal, parseDecimal } from '../../numbers/parseDecimal';
import { toUpdate, type RecordChanges } from '../../records/recordChanges';
import { toLocalDate, type LocalDate } from '../../time/localDate';
import type { Medication } from '../medication';
import { getNearestRegimen } from '../regimens';
import { getSupplyUnit, roundQuantity, type Supply } from '../supply';

/** Both quantities are in the unit that `getSupplyUnit` returns. */
const supplyFieldsSchema = z.object({
  remainingQuantity: z.string().trim(),
  addedQuantity: z.string().trim(),
});

export type SupplyValues = z.infer<typeof supplyFieldsSchema>;

export const supplyFormSchema = supplyFieldsSchema.superRefine(
  createRefinement(({ remainingQuantity, addedQuantity }: SupplyValues) => ({
    remainingQuantity: getQuantityError(remainingQuantity),
    addedQuantity: addedQuantity !== '' && getQuantityError(addedQuantity),
  }))
);

export function toSupplyValues(supply: Supply | null, today: LocalDate): SupplyValues {
  if (!supply) return { remainingQuantity: '', addedQuantity: '' };
  const { size } = getSupplyUnit(getNearestRegimen(supply.medication, today));
  const unitCount = Number((supply.remainingQuantity / size).toFixed(2));
  return { remainingQuantity: formatEditableDecimal(unitCount), addedQuantity: '' };
}

/** Stores the sum of both fields as a new count, converted to the regimen's `doseUnit`. */
export function planSupplyCount(
  medication: Medication,
  values: SupplyValues,
  now: Date
): RecordChanges {
  const { size } = getSupplyUnit(getNearestRegimen(medication, toLocalDate(now)));
  const unitCount =
    (parseDecimal(values.remainingQuantity) ?? 0) + (parseDecimal(values.addedQuantity) ?? 0);
  const supplyCount = { quantity: roundQuantity(unitCount * size), countedAt: now.toISOString() };
  return { medications: [toUpdate(medication, { supplyCount }, now)] };
}
