import { addListener, isAnyOf, removeListener } from '@reduxjs/toolkit';

import { omitDeletedDays } from '@/domain/healthImport/deletedDays';
import type { HealthImportRequest } from '@/domain/healthImport/healthImportForm';
import {
  getAutomaticImportRange,
  getReadInterval,
  limitToReadableDays,
  splitIntoBatches,
} from '@/domain/healthImport/importRanges';
import { aggregateSourceSamples } from '@/domain/healthImport/sourceSample';
import type { SignalType } from '@/domain/samples/healthSample';
import { planSampleImport, type SampleCounts } from '@/domain/samples/sampleImport';
import { toLocalDate, type LocalDate } from '@/domain/time/localDate';
import { raceWithTimeout } from '@/services/clock/raceWithTimeout';
import type { ProgressListener } from '@/utils/slicedTask';

import { slicesReplaced } from '../actions';
import { selectIsAutomaticImportOn } from '../selectors/healthImportSelectors';
import { automaticImportSettled } from '../slices/deviceSlice';
import { transactionToggled } from '../slices/sessionSlice';
import type { AppThunk } from '../types';

import { getChangeContext } from './changeContext';
import { saveChanges } from './saveThunks';
import { updateSettings } from './settingsThunks';

const READ_TIMEOUT_MS = 15_000;

export interface HealthImportResult extends SampleCounts {
  /** After `failed`, the counts cover the batches that were saved. */
  status: 'complete' | 'refused' | 'failed';
  deniedTypes: SignalType[];
  /** Set when the health store withholds the earlier days of the requested range. */
  firstReadableDate: LocalDate | null;
}

type ImportThunk = AppThunk<Promise<HealthImportResult>>;

interface ImportOptions {
  omitsDeletedDays?: boolean;
  onProgress?: ProgressListener;
}

function createResult(status: HealthImportResult['status']): HealthImportResult {
  return { status, importedCount: 0, skippedCount: 0, deniedTypes: [], firstReadableDate: null };
}

/** Saves each batch as it arrives, and stops at the first failure or once `isAborted` is true. */
function importBatches(
  { types, range }: HealthImportRequest,
  isAborted: () => boolean,
  { omitsDeletedDays, onProgress }: ImportOptions
): ImportThunk {
  return async (dispatch, getState, services) => {
    const { clock, health } = services;
    const result = createResult('failed');
    try {
      const historyStart = await raceWithTimeout(health.getHistoryStart(), READ_TIMEOUT_MS, clock);
      const readableRange = limitToReadableDays(range, historyStart);
      if (readableRange.fromDate > range.fromDate)
        result.firstReadableDate = readableRange.fromDate;
      const batches = splitIntoBatches(readableRange).flatMap(batchRange =>
        types.map(type => ({ type, batchRange }))
      );

      for (const [index, { type, batchRange }] of batches.entries()) {
        const { from, to } = getReadInterval(batchRange);
        const samples = await raceWithTimeout(health.read(type, from, to), READ_TIMEOUT_MS, clock);
        if (isAborted()) return result;

        const { device, events } = getState();
        const dailySamples = omitDeletedDays(
          aggregateSourceSamples(samples, batchRange),
          omitsDeletedDays ? device.deletedImportDates : [],
          events
        );
        const plan = planSampleImport(getState(), dailySamples, getChangeContext(services));
        if (!(await dispatch(saveChanges(plan.changes)))) return result;
        result.importedCount += plan.importedCount;
        result.skippedCount += plan.skippedCount;
        onProgress?.((index + 1) / batches.length);
      }
      return { ...result, status: 'complete' };
    } catch {
      return result;
    }
  };
}

/** Never prompts. A restore, a file import or delete-all aborts it, so no late read is saved. */
function runImport(request: HealthImportRequest, options: ImportOptions): ImportThunk {
  return async (dispatch, getState, { clock }) => {
    let isAborted = getState().session.isTransactionRunning;
    const abortListener = {
      matcher: isAnyOf(slicesReplaced, transactionToggled),
      effect: () => {
        isAborted = true;
      },
    };
    dispatch(addListener(abortListener));
    const result = await dispatch(importBatches(request, () => isAborted, options));
    dispatch(removeListener(abortListener));

    // An empty result can mean revoked access, so its days remain due for automatic import.
    const hasSamples = result.importedCount + result.skippedCount > 0;
    if (result.status === 'complete' && hasSamples && !isAborted) {
      await dispatch(updateSettings({ lastImportAt: clock.getNow().toISOString() }));
    }
    return result;
  };
}

/** Requests access to `request.types`, then imports those that were not denied. */
export function importHealthSignals(
  request: HealthImportRequest,
  onProgress?: ProgressListener
): ImportThunk {
  return async (dispatch, _getState, { health }) => {
    const statusByType = await health.requestAccess(request.types).catch(() => null);
    if (!statusByType) return createResult('failed');

    const deniedTypes = request.types.filter(type => statusByType.get(type) === 'denied');
    const types = request.types.filter(type => !deniedTypes.includes(type));
    if (types.length === 0) return createResult('refused');
    return { ...(await dispatch(runImport({ ...request, types }, { onProgress }))), deniedTypes };
  };
}

export function runAutomaticImport(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { clock }) => {
    if (!selectIsAutomaticImportOn(getState())) return;
    const { autoImportTypes, lastImportAt } = getState().settings;
    const range = getAutomaticImportRange(lastImportAt, toLocalDate(clock.getNow()));
    const { status } = await dispatch(
      runImport({ types: autoImportTypes, range }, { omitsDeletedDays: true })
    );
    dispatch(automaticImportSettled({ hasFailed: status === 'failed' }));
  };
}
