import type React from 'react';

import { TouchBlocker } from '@/components/common';
import { useAppSelector } from '@/hooks/storeHooks';
import { selectDoseLogs } from '@/store/selectors/recordSelectors';

/**
 * Recording or undoing a dose moves the rows, which can put another dose's button at the touch
 * position. This view blocks touches on its siblings for the double-tap timeout.
 * It must be the last child of the scrolled content, where it leaves scrolling unaffected.
 */
export const DoubleTapGuard: React.FC = () => (
  <TouchBlocker trigger={useAppSelector(selectDoseLogs)} />
);
