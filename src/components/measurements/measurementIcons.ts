import type { IconName } from '@/components/common';
import type { MeasurementKind } from '@/domain/measurements/measurement';

export const MEASUREMENT_ICONS: Record<MeasurementKind, IconName> = {
  weight: 'scale-outline',
  bloodPressure: 'heart-outline',
  lab: 'flask-outline',
};
