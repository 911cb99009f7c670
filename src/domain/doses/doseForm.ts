import { z } from 'zod';

import { createRefinement } from '../forms/fieldErrors';
import { getAmountError } from '../numbers/numberErrors';
import { formatEditableDecimal } from '../numbers/parseDecimal';
import { combineDateAndTime, toLocalDate, toLocalTime, type Instant } from '../time/localDate';
import { localDateSchema, localTimeSchema } from '../time/timeSchemas';

import { doseLogSchema, type DoseLog } from './doseLog';

const doseFieldsSchema = z.object({
  status: doseLogSchema.shape.status,
  takenDate: localDateSchema,
  takenTime: localTimeSchema,
  amount: z.string(),
});

export type DoseValues = z.infer<typeof doseFieldsSchema>;

/** A stored log, or one that is not yet inserted. */
export type DoseDraft = Omit<DoseLog, 'id' | 'updatedAt'>;

/** A dose that was not taken offers its scheduled time as the time taken. */
export function toDoseValues(dose: DoseDraft): DoseValues {
  const usesActionAt = dose.status === 'taken' && dose.scheduledAt !== null;
  const actionAt = new Date(dose.actionAt);
  return {
    status: dose.status,
    takenDate: usesActionAt ? toLocalDate(actionAt) : dose.date,
    takenTime: usesActionAt ? toLocalTime(actionAt) : dose.time,
    amount: formatEditableDecimal(dose.amount),
  };
}

/** An unedited time keeps its stored instant, which may come from another time zone. */
export function getTakenAt(dose: DoseDraft, { takenDate, takenTime }: DoseValues): Instant {
  const original = toDoseValues(dose);
  const isUnedited =
    dose.status === 'taken' && takenDate === original.takenDate && takenTime === original.takenTime;
  return isUnedited ? dose.actionAt : combineDateAndTime(takenDate, takenTime).toISOString();
}

export function createDoseFormSchema(dose: DoseDraft, now: Instant) {
  return doseFieldsSchema.superRefine(
    createRefinement((values: DoseValues) => {
      const isTaken = values.status === 'taken';
      return {
        amount: isTaken && getAmountError(values.amount),
        takenTime: isTaken && getTakenAt(dose, values) > now && 'Choose a time that has passed.',
      };
    })
  );
}
