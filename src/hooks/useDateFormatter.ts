import { weakMapMemoize } from '@reduxjs/toolkit';

import { createDateFormatter, type DateFormatter } from '@/domain/time/dateFormatter';
import type { SystemSettings } from '@/services/systemSettings/SystemSettings';

import { useServices } from './useServices';

/** Reading the preferences is a native call, so all components share one formatter. */
const getDateFormatter = weakMapMemoize((systemSettings: SystemSettings) =>
  createDateFormatter(systemSettings.getLocalePreferences())
);

export function useDateFormatter(): DateFormatter {
  return getDateFormatter(useServices().systemSettings);
}
