import type React from 'react';

import { TouchBlocker } from '@/components/common';
import { useAppSelector } from '@/hooks/storeHooks';
import { selectDoseLogs } from '@/store/selectors/recordSelectors';

/**
 * Recording or undoing a dose moves the rows, which can put another dose's button under her
 * finger. This transparent view covers its siblings until a second tap can no longer follow.
 * It must be the last child of the scrolled content, where it leaves scrolling unaffected.
 */
export const DoubleTapGuard: React.FC = () => (
  <TouchBlocker trigger={useAppSelector(selectDoseLogs)} />
);
