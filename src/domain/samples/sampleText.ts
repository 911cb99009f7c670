import { formatCount, formatDecimal, joinParts } from '@/utils/text';

import { FLOW_DESCRIPTIONS } from '../checkIns/checkInText';

import { getSampleFlow, type HealthSample, type SignalType } from './healthSample';

export const SIGNAL_LABELS: Record<SignalType, string> = {
  steps: 'Steps',
  resting_heart_rate: 'Resting heart rate',
  sleep_duration: 'Sleep duration',
  body_mass: 'Weight',
  menstrual_flow: 'Menstrual flow',
};

/** "6 h 10 min" */
export function formatDuration(minutes: number): string {
  const wholeMinutes = Math.round(minutes);
  const hours = Math.floor(wholeMinutes / 60);
  const remainingMinutes = wholeMinutes % 60;
  return joinParts(
    [hours > 0 && `${hours} h`, (remainingMinutes > 0 || hours === 0) && `${remainingMinutes} min`],
    ' '
  );
}

/** Describes an imported daily value: "7,412 steps", "6 h 10 min sleep". */
export function describeSample(sample: HealthSample): string {
  const quantity = joinParts([formatDecimal(sample.value, 1), sample.unit], ' ');
  switch (sample.type) {
    case 'steps':
      return formatCount(sample.value, 'step');
    case 'sleep_duration':
      return `${sample.unit === 'min' ? formatDuration(sample.value) : quantity} sleep`;
    case 'resting_heart_rate':
      return `${quantity} resting`;
    case 'menstrual_flow':
      return FLOW_DESCRIPTIONS[getSampleFlow(sample)];
    default:
      return quantity;
  }
}
