import type { ProgressListener } from '@/utils/slicedTask';

import {
  checkInsAdapter,
  doseLogsAdapter,
  eventsAdapter,
  samplesAdapter,
  type RecordCollections,
} from '../records/records';
import type { DateFormatter } from '../time/dateFormatter';
import type { LocalDate } from '../time/localDate';

import {
  createCheckInColumns,
  createDoseColumns,
  createMedicationColumns,
  NOTE_COLUMNS,
  SAMPLE_COLUMNS,
} from './csvColumns';
import { serializeCsv } from './csvWriter';

export type CsvTableName = 'check-ins' | 'doses' | 'medications' | 'notes' | 'health-readings';

interface CsvContext {
  today: LocalDate;
  formatter: DateFormatter;
  onProgress?: ProgressListener;
}

/** Resolves to the parts of one table's file. The medications table has one row per regimen. */
export function serializeCsvTable(
  tableName: CsvTableName,
  { checkIns, doseLogs, events, medications, samples }: RecordCollections,
  { today, formatter, onProgress }: CsvContext
): Promise<string[]> {
  const medicationsById = new Map(medications.map(medication => [medication.id, medication]));
  switch (tableName) {
    case 'check-ins':
      return serializeCsv(
        checkInsAdapter.listAll(checkIns),
        createCheckInColumns(medicationsById),
        onProgress
      );
    case 'doses':
      return serializeCsv(
        doseLogsAdapter.listAll(doseLogs),
        createDoseColumns(medicationsById),
        onProgress
      );
    case 'medications': {
      const rows = medications.flatMap(medication =>
        medication.regimens.map(regimen => ({ ...medication, ...regimen }))
      );
      return serializeCsv(rows, createMedicationColumns(today, formatter), onProgress);
    }
    case 'notes': {
      const notes = eventsAdapter.listAll(events).filter(event => event.kind === 'note');
      return serializeCsv(notes, NOTE_COLUMNS, onProgress);
    }
    case 'health-readings':
      return serializeCsv(samplesAdapter.listAll(samples), SAMPLE_COLUMNS, onProgress);
  }
}
