import type { IconName } from '@/components/common';
import type { TimelineEvent, TimelineEventKind } from '@/domain/timeline/timelineEvent';
import { COLORS } from '@/theme';

interface EventAppearance {
  label: string;
  icon: IconName;
  color: string;
}

const KIND_APPEARANCES: Record<TimelineEventKind, EventAppearance> = {
  checkin: { label: 'Check-in', icon: 'clipboard', color: COLORS.accent },
  medication_change: { label: 'Medication change', icon: 'medkit', color: COLORS.lavender },
  note: { label: 'Note', icon: 'document-text', color: COLORS.rose },
  appointment: { label: 'Appointment', icon: 'calendar', color: COLORS.amber },
  imported: { label: 'Import', icon: 'pulse', color: COLORS.sky },
};

/** Life stages and measurements are stored as notes, and have their own label and icon. */
export function getEventAppearance(event: TimelineEvent): EventAppearance {
  const appearance = KIND_APPEARANCES[event.kind];
  if (event.startsLifeStage) return { ...appearance, label: 'Life stage', icon: 'leaf' };
  if (event.kind === 'note' && event.refId !== null)
    return { ...appearance, label: 'Measurement', icon: 'speedometer' };
  return appearance;
}
