import { checkInSchema } from '@/domain/checkIns/checkIn';
import { createEmptyRecords } from '@/domain/records/records';
import { healthSampleSchema } from '@/domain/samples/healthSample';
import { createSliceReader } from '@dev/createSliceReader';
import { buildAppleXml, parseContent, readImportFixture } from '@tests/support/importFiles';
import { openStore, readStoredRecords } from '@tests/support/openStore';

import { saveDailyCheckIn } from '../checkInThunks';
import { commitFileImport, pickAndReadImportFile } from '../fileImportThunks';

const FIXTURE_NAMES = [
  'apple-export.xml',
  'clue-measurements.json',
  'daylio.csv',
  'drip.csv',
  'flo.json',
];

async function createCommit(fileName: string) {
  return commitFileImport(await parseContent(readImportFixture(fileName)), new Map());
}

describe('commitFileImport', () => {
  it.each(FIXTURE_NAMES)('adds nothing on a second run of %s', async fileName => {
    const { store, getRecords } = await openStore();
    await store.dispatch(await createCommit(fileName));
    const firstRecords = getRecords();

    await store.dispatch(await createCommit(fileName));

    expect(getRecords()).toEqual(firstRecords);
  });

  it.each(FIXTURE_NAMES)('stores records that satisfy their schemas for %s', async fileName => {
    const { store, services } = await openStore();

    await store.dispatch(await createCommit(fileName));

    const { checkIns, samples } = await readStoredRecords(services.storage);
    expect(checkIns.length + samples.length).toBeGreaterThan(0);
    expect(checkInSchema.array().parse(checkIns)).toEqual(checkIns);
    expect(healthSampleSchema.array().parse(samples)).toEqual(samples);
  });

  it('keeps an answer that was saved after the file was read', async () => {
    const { store, getRecords } = await openStore();
    const commit = await createCommit('drip.csv');
    await store.dispatch(saveDailyCheckIn({ date: '2026-12-02', flow: 'light' }));

    await store.dispatch(commit);

    expect(getRecords().checkIns.filter(({ date }) => date === '2026-12-02')).toMatchObject([
      { flow: 'light' },
    ]);
  });

  it('leaves no record in memory or storage when the write fails', async () => {
    const { store, services, getRecords } = await openStore();
    services.storage.isWriteFailing = true;

    await store.dispatch(await createCommit('apple-export.xml'));

    expect(getRecords()).toEqual(createEmptyRecords());
    expect(await readStoredRecords(services.storage)).toEqual(createEmptyRecords());
  });
});

describe('pickAndReadImportFile', () => {
  it.each([
    ['is parsed', readImportFixture('drip.csv')],
    ['is refused', 'Shopping list'],
  ])('deletes the picked copy when it %s', async (_outcome, content) => {
    const { store, services } = await openStore();
    const { signal } = new AbortController();
    services.files.stageFile('export', content);

    await Promise.allSettled([
      store.dispatch(pickAndReadImportFile({ signal, onProgress: jest.fn() })),
    ]);

    expect(services.files.temporaryFileNames.size).toBe(0);
  });

  it('lets a timer abort it partway through a file', async () => {
    const { store, services } = await openStore();
    const controller = new AbortController();
    const bytes = Buffer.from(buildAppleXml(' '.repeat(2_000_000)));
    const readSlowly = (start: number, end: number) => {
      services.clock.advanceTime(100);
      return Promise.resolve(bytes.subarray(start, end));
    };
    services.files.stageFile('export.xml', bytes, {
      openReader: offset => createSliceReader(readSlowly, offset),
    });
    const onProgress = (fraction: number) => {
      if (fraction > 0.5) setTimeout(() => controller.abort(), 0);
    };

    const result = store.dispatch(pickAndReadImportFile({ signal: controller.signal, onProgress }));

    await expect(result).rejects.toThrow('read aborted at fraction 0.5');
  });
});
