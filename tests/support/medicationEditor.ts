import type { DosingValues } from '@/domain/medications/forms/dosingForm';
import {
  createMedicationFormSchema,
  createMedicationValues,
  toMedicationValues,
  type EditTarget,
  type MedicationValues,
} from '@/domain/medications/forms/medicationForm';
import {
  createRegimenFormSchema,
  toRegimenValues,
  type RegimenTarget,
} from '@/domain/medications/forms/regimenForm';
import { createStopFormSchema } from '@/domain/medications/forms/stopForm';
import type { Medication } from '@/domain/medications/medication';
import { getNearestRegimen } from '@/domain/medications/regimens';
import { MAXIMUM_DATE, type LocalDate } from '@/domain/time/localDate';
import { selectDefaultEffectiveDate } from '@/store/selectors/medicationSelectors';
import { selectToday } from '@/store/selectors/sessionSelectors';
import { recordDose } from '@/store/thunks/doseThunks';
import { handleAppOpen } from '@/store/thunks/lifecycleThunks';
import {
  deleteRegimen,
  saveMedication,
  saveRegimen,
  stopMedication,
} from '@/store/thunks/medicationThunks';

import { openStore } from './openStore';

/**
 * Adds a medication that starts on 1 January 2027 to the real store, and returns functions that
 * submit its forms. Each takes the fields that differ from the form's defaults, and throws a
 * `ZodError` where the form would show an error.
 */
export async function openMedicationEditor(
  initialValues: Partial<MedicationValues> = {},
  now?: string
) {
  const { store, services, getRecords } = await openStore({ now });
  const getToday = () => selectToday(store.getState());
  const defaults = {
    ...createMedicationValues(getToday()),
    name: 'Sertraline',
    startDate: '2027-01-01',
  };
  await store.dispatch(
    saveMedication(createMedicationFormSchema().parse({ ...defaults, ...initialValues }))
  );

  function getMedication(): Medication {
    const [medication] = store.getState().medications;
    if (!medication) throw new Error('state.medications is empty');
    return medication;
  }

  function getTarget(date: LocalDate): EditTarget {
    return { medication: getMedication(), regimen: getNearestRegimen(getMedication(), date) };
  }

  function submitRegimenForm(
    mode: RegimenTarget['mode'],
    date: LocalDate,
    fields: Partial<DosingValues>
  ) {
    const target = { ...getTarget(date), mode };
    const values = { ...toRegimenValues(target, getToday()), ...fields };
    return store.dispatch(saveRegimen(createRegimenFormSchema(target).parse(values), target));
  }

  return {
    store,
    getRecords,
    getMedication,
    listEventTexts: () => getRecords().events.map(event => `${event.localDate} ${event.body}`),
    listLogTexts: () => getRecords().doseLogs.map(log => `${log.date} ${log.time} ${log.status}`),
    /** Moves the clock while the app stays open. */
    setNow: services.clock.setNow,
    reopenApp(openedAt: string) {
      services.clock.setNow(openedAt);
      return store.dispatch(handleAppOpen());
    },
    takeDose: (date: LocalDate, time = '08:00') =>
      store.dispatch(recordDose({ medicationIds: [getMedication().id], date, time }, 'taken')),
    editMedication(fields: Partial<MedicationValues>) {
      const effectiveDate = selectDefaultEffectiveDate(store.getState(), getMedication());
      const target = getTarget(effectiveDate);
      const values = { ...toMedicationValues(target, getToday(), effectiveDate), ...fields };
      return store.dispatch(
        saveMedication(createMedicationFormSchema(target).parse(values), target)
      );
    },
    planChange: (fields: Partial<DosingValues>) => submitRegimenForm('plan', MAXIMUM_DATE, fields),
    resumeMedication: (fields: Partial<DosingValues> = {}) =>
      submitRegimenForm('resume', MAXIMUM_DATE, fields),
    correctRegimen: (date: LocalDate, fields: Partial<DosingValues>) =>
      submitRegimenForm('correct', date, fields),
    removeRegimen: (date: LocalDate) => store.dispatch(deleteRegimen(getTarget(date))),
    stopMedication(endDate: LocalDate, stopReason = '') {
      const values = createStopFormSchema(getMedication()).parse({ endDate, stopReason });
      return store.dispatch(stopMedication(getMedication(), values));
    },
  };
}

export type MedicationEditor = Awaited<ReturnType<typeof openMedicationEditor>>;
