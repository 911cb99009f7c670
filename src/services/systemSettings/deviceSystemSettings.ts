import { openSettings } from 'expo-linking';
import { getCalendars, getLocales } from 'expo-localization';
import { PixelRatio } from 'react-native';

import type { SystemSettings } from './SystemSettings';

/** Reads the field order from a formatted 22 November. */
function isMonthBeforeDay(languageTag: string): boolean {
  const text = new Date(2000, 10, 22).toLocaleDateString(languageTag, {
    day: 'numeric',
    month: 'numeric',
  });
  return text.indexOf('11') < text.indexOf('22');
}

export const deviceSystemSettings: SystemSettings = {
  getLocalePreferences() {
    const [{ languageTag, regionCode }] = getLocales();
    const [{ uses24hourClock, firstWeekday }] = getCalendars();
    return {
      isMonthBeforeDay: isMonthBeforeDay(languageTag),
      uses24HourClock: uses24hourClock ?? true,
      // expo-localization numbers Sunday as 1.
      firstWeekday: firstWeekday === null ? 1 : firstWeekday - 1,
      regionCode,
    };
  },
  getTimeZone: () => getCalendars()[0].timeZone,
  getFontScale: () => PixelRatio.getFontScale(),
  openAppSettings: () => openSettings(),
};
