import { createMentionMatcher } from '../medicationMentions';

describe('createMentionMatcher', () => {
  it.each([
    { name: 'Sertraline 50 mg', text: 'Tired on sertraline.', expected: true },
    { name: 'Co-codamol', text: 'Took co codamol', expected: true },
    { name: 'Lévothyrox', text: 'levothyrox', expected: true },
    { name: 'C++ [forte]', text: 'Started c++ [forte] today', expected: true },
    { name: 'Sertraline tablets', text: 'Tired on sertraline', expected: true },
    { name: 'Sertraline (Zoloft)', text: 'Is Zoloft the cause?', expected: true },
    { name: 'Sertraline/Zoloft', text: 'Is Zoloft the cause?', expected: true },
    { name: 'Sertraline (50 mg)', text: 'Took 50 mg of iron', expected: false },
    { name: 'Night Nurse', text: 'Night sweats', expected: false },
    { name: 'Iron', text: 'A noisy environment', expected: false },
    { name: 'Estradiol', text: 'The estradiol gel stings', expected: false },
    { name: 'Estradiol', text: 'Estradiol gel instead of estradiol', expected: true },
  ])('returns $expected for "$name" in "$text"', ({ name, text, expected }) => {
    expect(createMentionMatcher([name], ['Estradiol gel'])(text)).toBe(expected);
  });

  it('keeps text about an included medication whose name is the excluded one without its form', () => {
    expect(createMentionMatcher(['Estradiol gel'], ['Estradiol'])('Estradiol helps')).toBe(false);
  });
});
