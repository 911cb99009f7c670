import type { RootState } from '../rootReducer';

export const selectCheckIns = (state: RootState) => state.checkIns;
export const selectDoseLogs = (state: RootState) => state.doseLogs;
export const selectEvents = (state: RootState) => state.events;
export const selectSamples = (state: RootState) => state.samples;
export const selectMedications = (state: RootState) => state.medications;
export const selectAppointments = (state: RootState) => state.appointments;
export const selectExperiments = (state: RootState) => state.experiments;

export const selectMedicationById = (state: RootState, medicationId: string | null | undefined) =>
  state.medications.find(({ id }) => id === medicationId);
