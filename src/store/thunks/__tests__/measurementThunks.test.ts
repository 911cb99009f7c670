import { formatMeasurement } from '@/domain/measurements/measurement';
import type { MeasurementFields } from '@/domain/measurements/measurementChanges';
import { selectMeasurements } from '@/store/selectors/measurementSelectors';
import { openStore } from '@tests/support/openStore';

import { deleteMeasurement, saveMeasurement } from '../measurementThunks';

const BLOOD_PRESSURE: MeasurementFields = {
  type: 'blood_pressure_systolic',
  date: '2027-01-04',
  value: 124,
  diastolicValue: 76,
  unit: 'mmHg',
};

async function openStoreWithReading() {
  const { store, getRecords } = await openStore();
  await store.dispatch(saveMeasurement(BLOOD_PRESSURE));
  return { store, getRecords, sampleId: getRecords().samples[0]?.id ?? '' };
}

describe('saveMeasurement', () => {
  it('stores blood pressure as two samples with the same start', async () => {
    const { getRecords } = await openStoreWithReading();

    expect(getRecords().samples).toMatchObject([
      { type: 'blood_pressure_systolic', value: 124, start: '2027-01-04T12:00:00.000Z' },
      { type: 'blood_pressure_diastolic', value: 76, start: '2027-01-04T12:00:00.000Z' },
    ]);
  });

  it('inserts one timeline event that refers to the systolic sample', async () => {
    const { getRecords, sampleId } = await openStoreWithReading();

    expect(getRecords().events).toMatchObject([
      { kind: 'note', title: 'Blood pressure', body: '124/76 mmHg', refId: sampleId },
    ]);
  });

  it('keeps two readings of one past day paired and in order', async () => {
    const { store } = await openStoreWithReading();

    await store.dispatch(saveMeasurement({ ...BLOOD_PRESSURE, value: 131, diastolicValue: 85 }));

    expect(selectMeasurements(store.getState()).map(formatMeasurement)).toEqual([
      '124/76 mmHg',
      '131/85 mmHg',
    ]);
  });

  it('moves both samples and the event to an edited date', async () => {
    const { store, getRecords, sampleId } = await openStoreWithReading();
    const localDate = '2026-12-30';

    await store.dispatch(saveMeasurement({ ...BLOOD_PRESSURE, date: localDate }, sampleId));

    expect(getRecords()).toMatchObject({
      samples: [{ localDate }, { localDate }],
      events: [{ localDate }],
    });
  });
});

describe('deleteMeasurement', () => {
  it('deletes both samples and the event', async () => {
    const { store, getRecords, sampleId } = await openStoreWithReading();

    await store.dispatch(deleteMeasurement(sampleId));

    expect(getRecords()).toMatchObject({ samples: [], events: [] });
  });
});
