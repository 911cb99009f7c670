import { deduplicateNames } from '@/utils/text';

import type { LifeStageName } from '../lifeStages/lifeStages';

import type { CheckIn } from './checkIn';

const PERIOD_SYMPTOMS = [
  'Cramps',
  'Pelvic pain',
  'Back pain',
  'Headache',
  'Migraine',
  'Tender breasts',
  'Bloating',
  'Nausea',
  'Acne',
  'Tiredness',
  'Irritability',
  'Low mood',
  'Anxiety',
  'Cravings',
  'Pain during sex',
  'Painful bowel movements',
];

const MENOPAUSE_SYMPTOMS = [
  'Hot flushes',
  'Night sweats',
  'Brain fog',
  'Low mood',
  'Anxiety',
  'Palpitations',
  'Headache',
  'Joint aches',
  'Itchy skin',
  'Low sex drive',
  'Vaginal dryness',
];

const SYMPTOMS_BY_STAGE: ReadonlyMap<string | undefined, readonly string[]> = new Map<
  LifeStageName,
  string[]
>([
  ['Periods', PERIOD_SYMPTOMS],
  ['Trying to conceive', ['Ovulation pain', ...PERIOD_SYMPTOMS]],
  [
    'Pregnancy',
    [
      'Nausea',
      'Vomiting',
      'Heartburn',
      'Constipation',
      'Pelvic girdle pain',
      'Back pain',
      'Swelling',
      'Itching',
      'Tiredness',
    ],
  ],
  [
    'After pregnancy',
    ['Wound pain', 'Breast pain', 'Leaking urine', 'Low mood', 'Anxiety', 'Exhaustion'],
  ],
  ['Perimenopause', MENOPAUSE_SYMPTOMS],
  ['Menopause', MENOPAUSE_SYMPTOMS],
  [
    'After menopause',
    [
      'Urinary urgency',
      'Leaking urine',
      'Waking to pass urine',
      'Pelvic heaviness',
      'Vaginal dryness',
      'Joint aches',
      'Dizziness',
    ],
  ],
]);

/**
 * Lists every known symptom: those of `recentCheckIns` (given oldest first) by recency, then those
 * of `lifeStageName`, then the rest.
 */
export function listSymptomSuggestions(
  recentCheckIns: readonly CheckIn[],
  lifeStageName: string | undefined
): string[] {
  const recentNames = [...recentCheckIns]
    .reverse()
    .flatMap(checkIn => checkIn.symptoms.map(({ name }) => name));
  return deduplicateNames([
    ...new Set(recentNames),
    ...(SYMPTOMS_BY_STAGE.get(lifeStageName) ?? []),
    ...[...SYMPTOMS_BY_STAGE.values()].flat(),
  ]);
}
