import { britishFormatter } from '@tests/support/builders';

import { createDateFormatter } from '../dateFormatter';

const americanFormatter = createDateFormatter({
  isMonthBeforeDay: true,
  uses24HourClock: false,
  firstWeekday: 0,
  regionCode: 'US',
});

describe('createDateFormatter', () => {
  it.each([
    ['day', '1 Jan 1994'],
    ['month', 'Jan 1994'],
    ['year', '1994'],
  ] as const)('prints a date at %s precision as %s', (precision, expectedText) => {
    expect(britishFormatter.formatDate('1994-01-01', precision)).toBe(expectedText);
  });

  it('puts the month first where the device does', () => {
    expect(americanFormatter.formatDate('2027-01-08')).toBe('Jan 8, 2027');
  });

  it.each([
    ['00:05', '12:05 AM'],
    ['20:00', '8:00 PM'],
  ])('prints %s as %s on a 12-hour device', (time, expectedText) => {
    expect(americanFormatter.formatTime(time)).toBe(expectedText);
  });

  it('orders the weekdays from the first weekday of the device', () => {
    expect(britishFormatter.orderedWeekdays).toEqual([1, 2, 3, 4, 5, 6, 0]);
  });
});
