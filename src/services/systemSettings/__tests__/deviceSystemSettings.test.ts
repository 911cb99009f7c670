import { getCalendars, getLocales, Weekday, type Calendar, type Locale } from 'expo-localization';

import { deviceSystemSettings } from '../deviceSystemSettings';

jest.mock('expo-localization', () => ({
  ...jest.requireActual<object>('expo-localization'),
  getCalendars: jest.fn(),
  getLocales: jest.fn(),
}));

describe('deviceSystemSettings', () => {
  it.each([
    {
      locale: { languageTag: 'en-GB', regionCode: 'GB' },
      calendar: { uses24hourClock: true, firstWeekday: Weekday.MONDAY },
      expected: {
        isMonthBeforeDay: false,
        uses24HourClock: true,
        firstWeekday: 1,
        regionCode: 'GB',
      },
    },
    {
      locale: { languageTag: 'en-US', regionCode: 'US' },
      calendar: { uses24hourClock: false, firstWeekday: Weekday.SUNDAY },
      expected: {
        isMonthBeforeDay: true,
        uses24HourClock: false,
        firstWeekday: 0,
        regionCode: 'US',
      },
    },
  ])('reads the preferences of $locale.languageTag', ({ locale, calendar, expected }) => {
    jest.mocked(getLocales).mockReturnValue([locale as Locale]);
    jest.mocked(getCalendars).mockReturnValue([calendar as Calendar]);

    expect(deviceSystemSettings.getLocalePreferences()).toEqual(expected);
  });
});
