import { isEqualJson } from '@/utils/json';
import { forEachItem, runTask, type ProgressListener, type SlicedTask } from '@/utils/slicedTask';

import { isMedicationActive } from '../medications/regimens';
import type { BaseRecord } from '../records/baseRecord';
import {
  createEmptyRecords,
  toRecordArrays,
  type RecordArrays,
  type RecordCollections,
} from '../records/records';
import type { LocalDate } from '../time/localDate';

import {
  COLLECTION_NAMES,
  countRecords,
  countStoredRecords,
  hasRecords,
  type Backup,
} from './backup';
import { countDanglingReferences } from './danglingReferences';
import { getMergedRecords, mergeAllCollections, type MergeResult } from './mergeRecords';
import { rebuildCollections } from './rebuildCollections';

export type RestoreMode = 'merge' | 'replace';

interface ChangeCounts {
  addedCount: number;
  updatedCount: number;
  removedCount: number;
}

export interface RestoreOutcome extends ChangeCounts {
  collections: RecordCollections;
  /** The medications that would become active, which schedules their reminders. */
  activatedMedicationNames: string[];
}

/** What each restore mode would do to `localCollections`. */
export interface RestorePlan extends Record<RestoreMode, RestoreOutcome> {
  backup: Backup;
  localCollections: RecordCollections;
  /** The records in the file that repeat another's id or natural key. */
  duplicateCount: number;
  danglingReferenceCount: number;
}

/** How often planning one mode visits each record, approximately. It only scales the progress. */
const PASSES_PER_INCOMING_RECORD = 4.5;
const PASSES_PER_LOCAL_RECORD = 1.5;

function* countChanges(localRecords: RecordArrays, result: MergeResult): SlicedTask<ChangeCounts> {
  const counts = { addedCount: 0, updatedCount: 0, removedCount: 0 };
  for (const name of COLLECTION_NAMES) {
    const successors = new Set<BaseRecord>();
    yield* forEachItem<BaseRecord>(localRecords[name], record => {
      const successor = result[name].findRecord(record.id);
      if (!successor) {
        counts.removedCount += 1;
        return;
      }
      successors.add(successor);
      if (!isEqualJson(record, successor)) counts.updatedCount += 1;
    });
    counts.addedCount += result[name].records.length - successors.size;
  }
  return counts;
}

function* buildPlan(
  localCollections: RecordCollections,
  backup: Backup,
  today: LocalDate
): SlicedTask<RestorePlan> {
  const localRecords = toRecordArrays(localCollections);
  const listActiveMedications = ({ medications }: RecordArrays) =>
    medications.filter(medication => isMedicationActive(medication, today));
  const activeIds = new Set(listActiveMedications(localRecords).map(({ id }) => id));

  function* buildOutcome(result: MergeResult): SlicedTask<RestoreOutcome> {
    const records = getMergedRecords(result);
    return {
      ...(yield* countChanges(localRecords, result)),
      collections: yield* rebuildCollections(records, localCollections),
      activatedMedicationNames: listActiveMedications(records)
        .filter(({ id }) => !activeIds.has(id))
        .map(({ name }) => name),
    };
  }

  // Merging into nothing applies the merge rules to the file's own duplicates and references.
  const fileResult = yield* mergeAllCollections(createEmptyRecords(), backup);
  const uniqueMedicationIds = [...new Set(backup.medications.map(({ id }) => id))];
  const uniqueCount = countRecords({
    ...getMergedRecords(fileResult),
    medications: uniqueMedicationIds,
  });
  const replace = yield* buildOutcome(fileResult);
  return {
    backup,
    localCollections,
    duplicateCount: countRecords(backup) - uniqueCount,
    danglingReferenceCount: yield* countDanglingReferences(backup, fileResult),
    replace,
    merge: hasRecords(localCollections)
      ? yield* buildOutcome(yield* mergeAllCollections(localRecords, backup))
      : replace,
  };
}

export function planRestore(
  localCollections: RecordCollections,
  backup: Backup,
  today: LocalDate,
  onProgress?: ProgressListener
): Promise<RestorePlan> {
  const modeCount = hasRecords(localCollections) ? 2 : 1;
  const visitsPerMode =
    countRecords(backup) * PASSES_PER_INCOMING_RECORD +
    countStoredRecords(localCollections) * PASSES_PER_LOCAL_RECORD;
  return runTask(buildPlan(localCollections, backup, today), count =>
    onProgress?.(Math.min(1, count / (modeCount * visitsPerMode)))
  );
}
