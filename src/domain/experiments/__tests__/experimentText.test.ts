import { formatDifference } from '../experimentText';

describe('formatDifference', () => {
  it.each([
    [0.64, '+0.6'],
    [-1.26, '−1.3'],
    [-0.04, '0.0'],
  ])('formats %d as %s', (difference, expectedText) => {
    expect(formatDifference(difference)).toBe(expectedText);
  });
});
