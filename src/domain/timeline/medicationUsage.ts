import { formatCount, joinParts } from '@/utils/text';

import { doseLogSchema, type DoseLog } from '../doses/doseLog';
import type { Regimen } from '../medications/medication';
import { describeRegimen } from '../medications/regimenText';
import { doseLogsAdapter, type RecordCollections } from '../records/records';
import type { DateFormatter } from '../time/dateFormatter';
import type { DateRange } from '../time/localDate';

interface MedicationUsage {
  medicationId: string;
  name: string;
  lines: string[];
}

function overlapsRange({ startDate, endDate }: Regimen, range: DateRange): boolean {
  return startDate <= range.toDate && (endDate === null || endDate >= range.fromDate);
}

/** "2 doses taken · 1 dose skipped" */
function describeLogs(logs: readonly DoseLog[]): string {
  return joinParts(
    doseLogSchema.shape.status.options.map(status => {
      const logCount = logs.filter(log => log.status === status).length;
      return logCount > 0 && `${formatCount(logCount, 'dose')} ${status}`;
    })
  );
}

/** Describes the medications in use in `range`: the regimens in force and the doses recorded. */
export function listMedicationUsages(
  { medications, doseLogs }: Pick<RecordCollections, 'medications' | 'doseLogs'>,
  range: DateRange,
  formatter: DateFormatter
): MedicationUsage[] {
  const logs = doseLogsAdapter.listInRange(doseLogs, range);
  return medications.flatMap(({ id, name, regimens }) => {
    const lines = regimens
      .filter(regimen => overlapsRange(regimen, range))
      .map(regimen => describeRegimen(regimen, formatter));
    const medicationLogs = logs.filter(log => log.medicationId === id);
    if (medicationLogs.length > 0) lines.push(describeLogs(medicationLogs));
    return lines.length > 0 ? { medicationId: id, name, lines } : [];
  });
}
