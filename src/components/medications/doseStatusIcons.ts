import type { IconName } from '@/components/common';
import type { DoseStatus } from '@/domain/doses/doseLog';
import { COLORS } from '@/theme';

export const DOSE_STATUS_ICONS: Record<DoseStatus, { icon: IconName; iconColor: string }> = {
  taken: { icon: 'checkmark-circle', iconColor: COLORS.accent },
  skipped: { icon: 'remove-circle-outline', iconColor: COLORS.lavender },
  missed: { icon: 'ellipse-outline', iconColor: COLORS.lavender },
};
