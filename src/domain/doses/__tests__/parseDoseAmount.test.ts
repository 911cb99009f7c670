import fc from 'fast-check';

import { formatEditableDecimal } from '@/domain/numbers/parseDecimal';

import { parseDoseAmount } from '../parseDoseAmount';

describe('parseDoseAmount', () => {
  it.each([
    ['1,5', 1.5],
    ['1.5', 1.5],
    [' 2 ', 2],
    ['.5', 0.5],
    ['0,625', 0.625],
    ['1000', 1000],
  ])('parses %j as %d', (text, expected) => {
    expect(parseDoseAmount(text)).toBe(expected);
  });

  it.each(['1,000', '1.250', '20,000'])('returns null for the ambiguous text %j', text => {
    expect(parseDoseAmount(text)).toBeNull();
  });

  it.each(['', '0', '-1', '1e3', '1.2.3', '2 mg', 'Infinity'])(
    'returns null for the invalid text %j',
    text => {
      expect(parseDoseAmount(text)).toBeNull();
    }
  );

  it('parses every amount that formatEditableDecimal formats', () => {
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 2_000_000 }), thousandthCount => {
        const amount = thousandthCount / 1000;

        expect(parseDoseAmount(formatEditableDecimal(amount))).toBe(amount);
      })
    );
  });
});
