import type React from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/common';
import type { TimelineEvent } from '@/domain/timeline/timelineEvent';
import { COLORS, RADII } from '@/theme';

import { getEventAppearance } from './eventAppearance';

interface EventMarkerProps {
  event: TimelineEvent;
  /** Draws the vertical line that joins adjacent rows. */
  hasRail: boolean;
}

const DISC_SIZE = 36;

export const EventMarker: React.FC<EventMarkerProps> = ({ event, hasRail }) => {
  const { icon, color } = getEventAppearance(event);
  return (
    <View style={styles.column}>
      {hasRail && <View style={styles.rail} />}
      <View style={[styles.disc, { backgroundColor: color }]}>
        <Icon name={icon} size={18} color={COLORS.surface} />
      </View>
      {hasRail && <View style={styles.rail} />}
    </View>
  );
};

const styles = StyleSheet.create({
  column: { alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center' },
  rail: { flex: 1, width: 2, backgroundColor: COLORS.cardBorder },
  disc: {
    width: DISC_SIZE,
    height: DISC_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
});
