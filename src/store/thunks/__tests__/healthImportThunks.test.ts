import type { HealthImportRequest } from '@/domain/healthImport/healthImportForm';
import type { SourceSample } from '@/domain/healthImport/sourceSample';
import type { SignalType } from '@/domain/samples/healthSample';
import { getTrailingRange } from '@/domain/time/localDate';
import { transactionToggled } from '@/store/slices/sessionSlice';
import { yieldToEventLoop } from '@/utils/yieldToEventLoop';
import { openStore, readStoredRecords } from '@tests/support/openStore';

import { deleteAllData } from '../deleteAllThunks';
import { importHealthSignals } from '../healthImportThunks';

function buildRequest(
  types: SignalType[],
  dayCount: number,
  toDate = '2027-01-08'
): HealthImportRequest {
  return { types, range: getTrailingRange(toDate, dayCount) };
}

function buildSleepSample(start: string, end: string): SourceSample {
  return {
    sourceId: start,
    type: 'sleep_duration',
    value: 0,
    unit: 'min',
    start,
    end,
    origin: 'watch',
  };
}

describe('importHealthSignals', () => {
  it('imports each of 365 days once', async () => {
    const { store, getRecords } = await openStore();

    const result = await store.dispatch(
      importHealthSignals(buildRequest(['steps', 'sleep_duration'], 365))
    );

    expect(result).toMatchObject({ status: 'complete', importedCount: 730, skippedCount: 0 });
    expect(getRecords().events).toHaveLength(365);
  });

  it('reports progress after each batch', async () => {
    const { store } = await openStore();
    const fractions: number[] = [];

    await store.dispatch(
      importHealthSignals(buildRequest(['steps', 'body_mass'], 60), fraction =>
        fractions.push(fraction)
      )
    );

    expect(fractions).toEqual([0.25, 0.5, 0.75, 1]);
  });

  it('includes sleep from the evening before the first day', async () => {
    const { store, services, getRecords } = await openStore();
    services.health.setSamples([
      buildSleepSample('2027-01-04T22:00:00.000Z', '2027-01-04T23:30:00.000Z'),
      buildSleepSample('2027-01-04T23:30:00.000Z', '2027-01-05T06:00:00.000Z'),
    ]);

    await store.dispatch(importHealthSignals(buildRequest(['sleep_duration'], 1, '2027-01-05')));

    expect(getRecords().samples).toMatchObject([{ localDate: '2027-01-05', value: 480 }]);
  });

  it('imports only the granted type after a partial grant', async () => {
    const { store, services } = await openStore();
    services.health.setMode('steps-only');

    const result = await store.dispatch(
      importHealthSignals(buildRequest(['steps', 'sleep_duration'], 7))
    );

    expect(result).toMatchObject({ importedCount: 7, deniedTypes: ['sleep_duration'] });
  });

  it('imports only the whole days of a limited history', async () => {
    const { store, services } = await openStore();
    services.health.setMode('limited-history');

    const result = await store.dispatch(importHealthSignals(buildRequest(['steps'], 90)));

    expect(result).toMatchObject({ importedCount: 30, firstReadableDate: '2026-12-10' });
  });

  it('keeps the saved batches when a later read fails', async () => {
    const { store, services } = await openStore();
    services.health.setMode('second-page-error');

    const result = await store.dispatch(
      importHealthSignals(buildRequest(['sleep_duration', 'steps'], 30))
    );

    expect(result).toMatchObject({ status: 'failed', importedCount: 30 });
    expect((await readStoredRecords(services.storage)).samples).toHaveLength(30);
  });

  it('fails when a read takes 15 seconds', async () => {
    const { store, services } = await openStore();
    services.health.setMode('delay');
    const resultPromise = store.dispatch(importHealthSignals(buildRequest(['steps'], 7)));
    await yieldToEventLoop();

    services.clock.advanceTime(15_000);

    expect(await resultPromise).toMatchObject({ status: 'failed' });
  });

  it('fails when the write fails', async () => {
    const { store, services } = await openStore();
    services.storage.isWriteFailing = true;

    const result = await store.dispatch(importHealthSignals(buildRequest(['steps'], 7)));

    expect(result).toMatchObject({ status: 'failed', importedCount: 0 });
  });

  it('writes nothing during a transaction', async () => {
    const { store, getRecords } = await openStore();
    store.dispatch(transactionToggled(true));

    await store.dispatch(importHealthSignals(buildRequest(['steps'], 7)));

    expect(getRecords().samples).toEqual([]);
  });

  it('writes nothing when all data is deleted during a read', async () => {
    const { store, services, getRecords } = await openStore();
    const { read } = services.health;
    services.health.read = async (...readArguments) => {
      await store.dispatch(deleteAllData());
      return read(...readArguments);
    };

    await store.dispatch(importHealthSignals(buildRequest(['steps'], 7)));

    expect(getRecords().samples).toEqual([]);
  });
});
