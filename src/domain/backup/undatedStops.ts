import type { Medication } from '../medications/medication';
import { getLastRegimen } from '../medications/regimens';
import type { RecordArrays } from '../records/records';
import { toLocalDate, type LocalDate } from '../time/localDate';

/** Returns the date of the latest dose log or medication event of `medicationId`. */
function findLastRecordDate(
  medicationId: string,
  { doseLogs, events }: RecordArrays
): LocalDate | undefined {
  const logDates = doseLogs.filter(log => log.medicationId === medicationId).map(log => log.date);
  const eventDates = events
    .filter(event => event.refId === medicationId)
    .map(event => event.localDate);
  return logDates.concat(eventDates).sort().pop();
}

/**
 * A stopped medication with a null `endDate` would read as still being taken. It ends on its last
 * record in `records`, or else on the day of its `updatedAt`.
 */
export function inferStopDate(medication: Medication, records: RecordArrays): Medication {
  const lastRegimen = getLastRegimen(medication);
  if (medication.status === 'active' || lastRegimen.endDate !== null) return medication;

  const stopDate =
    findLastRecordDate(medication.id, records) ?? toLocalDate(new Date(medication.updatedAt));
  const endDate = stopDate < lastRegimen.startDate ? lastRegimen.startDate : stopDate;
  return {
    ...medication,
    regimens: [...medication.regimens.slice(0, -1), { ...lastRegimen, endDate }],
  };
}
