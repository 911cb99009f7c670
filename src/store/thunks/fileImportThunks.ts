import { planFileImport } from '@/domain/imports/fileImportPlan';
import { summarizeImport, type ImportSummary } from '@/domain/imports/importSummary';
import type { MoodRatings } from '@/domain/imports/moodRatings';
import type { ParsedImport } from '@/domain/imports/parsedImport';
import { readImportFile } from '@/domain/imports/readImportFile';
import { invertChanges } from '@/domain/records/recordChanges';
import type { ProgressListener } from '@/utils/slicedTask';
import { yieldToEventLoop } from '@/utils/yieldToEventLoop';

import { recordsChanged } from '../actions';
import type { AppThunk } from '../types';

import { getChangeContext } from './changeContext';
import { runTransaction } from './saveThunks';

/** A yield can last a whole frame, so yielding after every chunk would slow the read. */
const YIELD_INTERVAL_MS = 80;

interface ReadOptions {
  signal: AbortSignal;
  /** First called with 0, once a file is picked. */
  onProgress: ProgressListener;
}

/**
 * Picks and parses a file, without changing any record. Resolves to null when the user cancels
 * the picker, and rejects when the file cannot be read or `signal` aborts.
 */
export function pickAndReadImportFile({
  signal,
  onProgress,
}: ReadOptions): AppThunk<Promise<ParsedImport | null>> {
  return async (_dispatch, _getState, { clock, files }) => {
    const file = await files.pickFile();
    if (!file) return null;

    let lastYieldMs = -Infinity;
    async function reportProgress(fraction: number): Promise<void> {
      if (signal.aborted) throw new Error(`read aborted at fraction ${fraction}`);
      if (clock.getNow().getTime() - lastYieldMs < YIELD_INTERVAL_MS) return;
      onProgress(fraction);
      await yieldToEventLoop();
      lastYieldMs = clock.getNow().getTime();
    }

    try {
      await reportProgress(0);
      return await readImportFile(file, reportProgress);
    } finally {
      file.deleteCopy();
    }
  };
}

interface CommitResult {
  /** False when the write failed and the state was rolled back. */
  isSaved: boolean;
  summary: ImportSummary | null;
}

/** Plans against the current records, which may differ from those that the preview saw. */
export function commitFileImport(
  parsedImport: ParsedImport,
  moodRatings: MoodRatings
): AppThunk<Promise<CommitResult>> {
  return async (dispatch, getState, services) => {
    const plan = planFileImport(getState(), parsedImport, moodRatings, getChangeContext(services));
    const isSaved = await dispatch(
      runTransaction(recordsChanged(plan.changes), recordsChanged(invertChanges(plan.changes)))
    );
    return { isSaved, summary: summarizeImport(plan) };
  };
}
