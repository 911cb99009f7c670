import type { RecordArrays } from '@/domain/records/records';
import {
  buildChangeContext,
  buildCollections,
  buildEvent,
  buildSample,
} from '@tests/support/builders';

import type { DailySample } from '../dailySample';
import { planSampleImport } from '../sampleImport';

function planImport(incomingSamples: DailySample[], records: Partial<RecordArrays> = {}) {
  return planSampleImport(buildCollections(records), incomingSamples, buildChangeContext());
}

describe('planSampleImport', () => {
  it('skips a sample that is already stored', () => {
    const plan = planImport([buildSample()], { samples: [buildSample()] });

    expect(plan).toMatchObject({ changes: { samples: [] }, importedCount: 0, skippedCount: 1 });
  });

  it('updates a changed total under its stored id', () => {
    const samples = [buildSample({ id: 'stored', value: 3000 })];

    const { changes } = planImport([buildSample({ value: 9000 })], { samples });

    expect(changes.samples).toMatchObject([{ after: { id: 'stored', value: 9000 } }]);
  });

  it('does not lower a stored total', () => {
    const samples = [buildSample({ value: 9000 })];

    expect(planImport([buildSample({ value: 200 })], { samples }).changes.samples).toEqual([]);
  });

  it('skips a day that a restored sample covers under another sourceId', () => {
    const samples = [buildSample({ sourceId: 'hk-1', value: 3000 })];

    expect(planImport([buildSample()], { samples }).changes.samples).toEqual([]);
  });

  it('imports a repeated sourceId once', () => {
    expect(planImport([buildSample(), buildSample()])).toMatchObject({
      importedCount: 1,
      skippedCount: 1,
    });
  });

  it('leaves a manual measurement of the same day unchanged', () => {
    const samples = [buildSample({ type: 'body_mass', sourceId: 'manual:1', value: 70 })];

    const { changes } = planImport([buildSample({ type: 'body_mass', value: 68 })], { samples });

    expect(changes.samples).toMatchObject([{ before: null, after: { value: 68 } }]);
  });

  it('creates one event for several signals of one day', () => {
    const { changes } = planImport([buildSample(), buildSample({ type: 'body_mass' })]);

    expect(changes.events).toMatchObject([
      {
        after: {
          kind: 'imported',
          title: 'Imported signals',
          localDate: '2027-01-08',
          refId: null,
        },
      },
    ]);
  });

  it('creates no event for a day that already has an imported event', () => {
    const { changes } = planImport([buildSample()], { events: [buildEvent({ kind: 'imported' })] });

    expect(changes.events).toEqual([]);
  });
});
