import type React from 'react';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppSelector } from '@/hooks/storeHooks';
import { useServices } from '@/hooks/useServices';
import { selectDoseLogs } from '@/store/selectors/recordSelectors';

const DOUBLE_TAP_TIMEOUT_MS = 500;

/**
 * Recording or undoing a dose moves the rows, which can put another dose's button under her
 * finger. This transparent view covers its siblings until a second tap can no longer follow.
 * It must be the last child of the scrolled content, where it leaves scrolling unaffected.
 */
export const DoubleTapGuard: React.FC = () => {
  const { clock } = useServices();
  const doseLogs = useAppSelector(selectDoseLogs);
  const [debouncedLogs, setDebouncedLogs] = useState(doseLogs);

  useEffect(
    () => clock.startTimer(() => setDebouncedLogs(doseLogs), DOUBLE_TAP_TIMEOUT_MS),
    [clock, doseLogs]
  );

  if (doseLogs === debouncedLogs) return null;
  return <View collapsable={false} style={StyleSheet.absoluteFill} />;
};
