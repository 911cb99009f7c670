import type { LocalePreferences } from '@/domain/time/dateFormatter';
import type { SystemSettings } from '@/services/systemSettings/SystemSettings';

export const BRITISH_PREFERENCES: LocalePreferences = {
  isMonthBeforeDay: false,
  uses24HourClock: true,
  firstWeekday: 1,
  regionCode: 'GB',
};

export function createFakeSystemSettings(): SystemSettings {
  return {
    getLocalePreferences: () => BRITISH_PREFERENCES,
    getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
    getFontScale: () => 1,
    openAppSettings: () => Promise.resolve(),
  };
}
