import type { Services } from '@/services/Services';

import { createFakeAppLifecycle } from './appLifecycle.fake';
import { createFakeClock } from './clock.fake';
import { createFakeDatePicker } from './datePicker.fake';
import { createFakeDialogs } from './dialogs.fake';
import { createFakeEntitlementService } from './entitlement.fake';
import { createFakeFileService } from './files.fake';
import { createFakeHealthSource } from './health.fake';
import { createFakePdfPrinter } from './pdfPrinter.fake';
import { createFakeReminderScheduler } from './reminderScheduler.fake';
import { createFakeDeviceSecurity } from './security.fake';
import { createFakeStorage } from './storage.fake';
import { createFakeSystemSettings } from './systemSettings.fake';

/** A Friday. Without an offset it is read in the current time zone. */
export const DEFAULT_NOW = '2027-01-08T09:00';

/** Creates a fake of every service. Their state survives a restart of the app. */
export function createFakeServices(now: Date | string = DEFAULT_NOW) {
  const clock = createFakeClock(now);
  const haptics: Services['haptics'] = { playFeedback: () => undefined };
  let idCount = 0;
  return {
    appLifecycle: createFakeAppLifecycle(),
    clock,
    createId: () => `00000000-0000-4000-8000-${String((idCount += 1)).padStart(12, '0')}`,
    DatePicker: createFakeDatePicker(),
    dialogs: createFakeDialogs(),
    entitlement: createFakeEntitlementService(clock),
    files: createFakeFileService(),
    haptics,
    health: createFakeHealthSource(clock),
    pdfPrinter: createFakePdfPrinter(),
    reminderScheduler: createFakeReminderScheduler(clock),
    security: createFakeDeviceSecurity(),
    storage: createFakeStorage(),
    systemSettings: createFakeSystemSettings(),
  } satisfies Services;
}

export type FakeServices = ReturnType<typeof createFakeServices>;
