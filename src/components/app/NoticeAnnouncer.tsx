import type React from 'react';
import { useEffect } from 'react';

import { useAppDispatch, useAppSelector } from '@/hooks/storeHooks';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useServices } from '@/hooks/useServices';
import { selectHasFailedWrite, selectToast } from '@/store/selectors/sessionSelectors';
import { toastDismissed } from '@/store/slices/sessionSlice';

import { FAILED_WRITE_MESSAGE } from './ScreenNotices';

const TOAST_DURATION_MS = 3_000;
const UNDOABLE_TOAST_DURATION_MS = 7_000;

/** Announces each notice once, whichever screen shows it, and dismisses the toast. */
export const NoticeAnnouncer: React.FC = () => {
  const dispatch = useAppDispatch();
  const { clock } = useServices();
  const toast = useAppSelector(selectToast);
  const hasFailedWrite = useAppSelector(selectHasFailedWrite);
  useAnnouncement(toast?.message, toast);
  useAnnouncement(hasFailedWrite ? FAILED_WRITE_MESSAGE : null);

  useEffect(() => {
    if (!toast) return undefined;
    const durationMs = toast.undoChanges ? UNDOABLE_TOAST_DURATION_MS : TOAST_DURATION_MS;
    return clock.startTimer(() => dispatch(toastDismissed()), durationMs);
  }, [clock, dispatch, toast]);

  return null;
};
