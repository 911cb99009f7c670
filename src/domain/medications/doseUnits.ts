import { formatDecimal, joinParts } from '@/utils/text';

const COUNTABLE_UNITS: readonly (readonly [singular: string, plural: string])[] = [
  ['tablet', 'tablets'],
  ['pill', 'pills'],
  ['capsule', 'capsules'],
  ['patch', 'patches'],
  ['pump', 'pumps'],
  ['spray', 'sprays'],
  ['puff', 'puffs'],
  ['drop', 'drops'],
  ['sachet', 'sachets'],
  ['pessary', 'pessaries'],
  ['ring', 'rings'],
  ['injection', 'injections'],
  ['application', 'applications'],
  ['unit', 'units'],
  ['dose', 'doses'],
];

function findUnitForms(unit: string) {
  return COUNTABLE_UNITS.find(forms => forms.includes(unit.toLowerCase()));
}

export function isCountableUnit(unit: string): boolean {
  return findUnitForms(unit) !== undefined;
}

export function formatPluralUnit(unit: string): string {
  return findUnitForms(unit)?.[1] ?? unit;
}

/** "1 patch", "3 pumps", "200 mg". A unit that is not a known countable noun stays as typed. */
export function formatAmount(amount: number, unit: string): string {
  const [singular, plural] = findUnitForms(unit) ?? [unit, unit];
  return joinParts([formatDecimal(amount), amount > 0 && amount <= 1 ? singular : plural], ' ');
}
