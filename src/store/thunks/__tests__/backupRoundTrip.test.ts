import { parseBackup } from '@/domain/backup/parseBackup';
import { planRestore } from '@/domain/backup/restorePlan';
import { SYSTOLIC_TYPE } from '@/domain/measurements/measurement';
import { planMedicationDeletion } from '@/domain/medications/medicationDeletion';
import { planProductCreation } from '@/domain/medications/productCreation';
import { buildScenario } from '@dev/scenarios/buildScenario';
import { DEFAULT_NOW } from '@dev/services.fake';
import { buildAppointment, buildChangeContext } from '@tests/support/builders';
import { parseContent, readImportFixture } from '@tests/support/importFiles';
import { openStore } from '@tests/support/openStore';

import type { AppStore } from '../../types';
import { createAppointment } from '../appointmentThunks';
import { exportBackup } from '../exportThunks';
import { commitFileImport } from '../fileImportThunks';
import { saveMeasurement } from '../measurementThunks';
import { restoreBackup } from '../restoreThunks';
import { saveChanges } from '../saveThunks';
import { saveEvent } from '../timelineThunks';

const TODAY = '2027-01-08';
const IMPORT_FILE_NAMES = [
  'apple-export.xml',
  'clue-measurements.json',
  'daylio.csv',
  'drip.csv',
  'flo.json',
];

async function saveThroughEveryFeature({ dispatch, getState }: AppStore): Promise<void> {
  for (const fileName of IMPORT_FILE_NAMES) {
    await dispatch(commitFileImport(await parseContent(readImportFixture(fileName)), new Map()));
  }
  const context = buildChangeContext();
  const reading = { date: TODAY, diastolicValue: null, unit: '' };
  const thunks = [
    saveMeasurement({ ...reading, type: SYSTOLIC_TYPE, value: 124, diastolicValue: 76 }),
    saveMeasurement({ ...reading, type: 'lab:T-score', value: -1.5 }),
    saveEvent({
      title: 'Born',
      localDate: '1900-01-01',
      datePrecision: 'year',
      tags: ['__proto__'],
    }),
    saveEvent({ title: 'IVF', lifeStage: 'IVF', startsLifeStage: true, localDate: '2001-03-04' }),
    createAppointment(buildAppointment({ reminderOn: true })),
    saveChanges(planProductCreation('Heat pad', context).changes),
  ];
  for (const thunk of thunks) await dispatch(thunk);
  for (const medication of getState().medications.slice(0, 1)) {
    await dispatch(saveChanges(planMedicationDeletion(getState(), medication, context.now)));
  }
}

async function exportScenario(scenarioName: 'hrt' | 'endometriosis') {
  const source = await openStore({ records: buildScenario(scenarioName, new Date(DEFAULT_NOW)) });
  await saveThroughEveryFeature(source.store);
  await source.store.dispatch(exportBackup());
  const backup = await parseBackup(String(source.services.files.sharedFiles[0]?.content));
  return { source, backup };
}

describe.each(['hrt', 'endometriosis'] as const)(
  'an export of the %s scenario with the records of every feature',
  scenarioName => {
    it.each(['replace', 'merge'] as const)(
      'restores equal into an empty store by %s',
      async mode => {
        const { source, backup } = await exportScenario(scenarioName);
        const { store, getRecords } = await openStore();

        await store.dispatch(
          restoreBackup(await planRestore(store.getState(), backup, TODAY), mode)
        );

        expect(getRecords()).toEqual(source.getRecords());
      }
    );

    it('changes nothing when merged into its source', async () => {
      const { source, backup } = await exportScenario(scenarioName);

      expect(await planRestore(source.store.getState(), backup, TODAY)).toMatchObject({
        duplicateCount: 0,
        danglingReferenceCount: 0,
        merge: { addedCount: 0, updatedCount: 0, removedCount: 0 },
      });
    });
  }
);
