import { joinParts } from '@/utils/text';

import type { CheckInAnswers, Flow, Symptom } from './checkIn';

/** The words for the ratings 1 to 5. */
export const RATING_WORDS = {
  mood: ['Very low', 'Low', 'Okay', 'Good', 'Very good'],
  energy: ['Very low', 'Low', 'Okay', 'High', 'Very high'],
  sleep: ['Very poor', 'Poor', 'Okay', 'Good', 'Very good'],
} as const;

export const SEVERITY_OPTIONS = [
  { value: 1, label: 'Mild' },
  { value: 2, label: 'Moderate' },
  { value: 3, label: 'Severe' },
];

export const FLOW_DESCRIPTIONS: Record<Flow, string> = {
  none: 'No flow',
  spotting: 'Spotting',
  light: 'Light flow',
  medium: 'Medium flow',
  heavy: 'Heavy flow',
  unspecified: 'Bleeding',
  na: '',
};

function describeSymptom({ name, severity }: Symptom): string {
  const option = SEVERITY_OPTIONS.find(({ value }) => value === severity);
  return joinParts([name, option?.label.toLowerCase()], ', ');
}

/** Describes every answered field of `checkIn`, one topic a line, with the note last. */
export function describeCheckIn(checkIn: CheckInAnswers): string[] {
  const { mood, energy, sleep, benefit, painScore, sideEffects } = checkIn;
  const lines = [
    joinParts([
      mood !== null && `Mood ${mood}`,
      energy !== null && `Energy ${energy}`,
      sleep !== null && `Sleep ${sleep}`,
      benefit !== null && `Benefit ${benefit} of 10`,
    ]),
    joinParts([
      FLOW_DESCRIPTIONS[checkIn.flow],
      painScore !== null && `Pain ${painScore} of 10`,
      checkIn.isActivityLimited && 'Limited my day',
    ]),
    joinParts(checkIn.symptoms.map(describeSymptom)),
    sideEffects.length > 0 ? `Side effects: ${sideEffects.join(', ')}` : '',
    checkIn.note,
  ];
  return lines.filter(line => line !== '');
}
