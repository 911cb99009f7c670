import type { DoseAnswer } from '@/domain/doses/doseRecording';
import type { DoseSlot } from '@/domain/doses/unansweredDoses';
import { recordDose } from '@/store/thunks/doseThunks';

import { useAppDispatch } from './storeHooks';
import { useServices } from './useServices';

/** Returns a function that records `status` for `slot` with haptic feedback. */
export function useRecordDose(): (slot: DoseSlot, status: DoseAnswer) => void {
  const dispatch = useAppDispatch();
  const { haptics } = useServices();
  return (slot, status) => {
    haptics.playFeedback(status === 'taken' ? 'success' : 'selection');
    void dispatch(recordDose(slot, status));
  };
}
