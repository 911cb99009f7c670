import type { Medication } from '@/domain/medications/medication';
import { useAppSelector } from '@/hooks/storeHooks';
import { useCloseWhenMissing } from '@/hooks/useCloseWhenMissing';
import { selectMedicationById } from '@/store/selectors/recordSelectors';

/** Returns the medication that a route names, and closes the screen when it no longer exists. */
export function useRouteMedication(medicationId: string | undefined): Medication | undefined {
  const medication = useAppSelector(state => selectMedicationById(state, medicationId));
  useCloseWhenMissing(medicationId !== undefined && !medication);
  return medication;
}
