import type { LocalePreferences } from '@/domain/time/dateFormatter';

export interface SystemSettings {
  getLocalePreferences: () => LocalePreferences;
  /** The IANA zone that the operating system reports now, which can differ from that of `Date`. */
  getTimeZone: () => string | null;
  /** The system text size, where 1 is the default. */
  getFontScale: () => number;
  /** Opens this app's page in the system settings. */
  openAppSettings: () => Promise<void>;
}
