import { mapItems, runTask, runTaskSync } from '../slicedTask';

const items = Array.from({ length: 250 }, (_, index) => index);

describe('sliced tasks', () => {
  afterEach(() => jest.restoreAllMocks());

  /** Makes each item appear to take one millisecond. */
  function createSlowTask(mapItem: (item: number) => unknown = item => item) {
    let nowMs = 0;
    jest.spyOn(Date, 'now').mockImplementation(() => nowMs);
    return mapItems(items, item => {
      nowMs += 1;
      return mapItem(item);
    });
  }

  it('passes each item its index across batches', () => {
    expect(runTaskSync(mapItems(items, (_item, index) => index))).toEqual(items);
  });

  it('reports the processed count after each time slice', async () => {
    const processedCounts: number[] = [];

    await runTask(createSlowTask(), count => processedCounts.push(count));

    expect(processedCounts).toEqual([100, 200, 250]);
  });

  it('lets a timer fire between time slices', async () => {
    let hasTimerFired = false;
    setTimeout(() => (hasTimerFired = true), 0);

    const observations = await runTask(createSlowTask(() => hasTimerFired));

    expect(observations.indexOf(true)).toBe(100);
  });
});
