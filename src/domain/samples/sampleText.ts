import { formatIdentifier } from '@/utils/identifiers';
import { formatCount, formatDecimal, joinParts } from '@/utils/text';

import { FLOW_DESCRIPTIONS } from '../checkIns/checkInText';

import { getSampleFlow, SIGNAL_TYPES, type HealthSample, type SignalType } from './healthSample';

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

/** "68.4 kg". A small value keeps three significant digits, so that 0.012 does not print as 0. */
export function formatQuantity(value: number, unit: string): string {
  const valueText =
    Math.abs(value) < 10 ? formatDecimal(Number(value.toPrecision(3))) : formatDecimal(value, 1);
  return joinParts([valueText, unit], ' ');
}

/** A restored sample can have a `type` outside `SIGNAL_TYPES`. */
export function getSampleLabel(type: string): string {
  const signalType = SIGNAL_TYPES.find(knownType => knownType === type);
  return signalType ? SIGNAL_LABELS[signalType] : formatIdentifier(type);
}

/** Empty when `sample` is not a flow, or when its `value` is outside `SAMPLE_FLOWS`. */
export function describeSampleFlow(sample: HealthSample): string {
  return sample.type === 'menstrual_flow' ? FLOW_DESCRIPTIONS[getSampleFlow(sample)] : '';
}

/** Describes an imported daily value: "7,412 steps", "6 h 10 min sleep". */
export function describeSample(sample: HealthSample): string {
  const quantity = formatQuantity(sample.value, sample.unit);
  switch (sample.type) {
    case 'steps':
      return formatCount(sample.value, 'step');
    case 'sleep_duration':
      return `${sample.unit === 'min' ? formatDuration(sample.value) : quantity} sleep`;
    case 'resting_heart_rate':
      return `${quantity} resting`;
    case 'body_mass':
      return quantity;
    default:
      return describeSampleFlow(sample) || `${getSampleLabel(sample.type)} ${quantity}`;
  }
}
