import type React from 'react';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '@/hooks/useServices';

interface TouchBlockerProps {
  trigger: unknown;
  blocksOnMount?: boolean;
}

const DOUBLE_TAP_TIMEOUT_MS = 500;

/** Blocks touches on its earlier siblings for `DOUBLE_TAP_TIMEOUT_MS` after `trigger` changes. */
export const TouchBlocker: React.FC<TouchBlockerProps> = ({ trigger, blocksOnMount = false }) => {
  const { clock } = useServices();
  const [debouncedTrigger, setDebouncedTrigger] = useState(blocksOnMount ? undefined : trigger);

  useEffect(
    () => clock.startTimer(() => setDebouncedTrigger(trigger), DOUBLE_TAP_TIMEOUT_MS),
    [clock, trigger]
  );

  if (trigger === debouncedTrigger) return null;
  return <View collapsable={false} style={StyleSheet.absoluteFill} />;
};
