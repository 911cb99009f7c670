import type { AppLifecycle } from './appLifecycle/AppLifecycle';
import type { Clock } from './clock/Clock';
import type { DatePicker } from './datePicker/DatePicker';
import type { Dialogs } from './dialogs/Dialogs';
import type { EntitlementService } from './entitlement/EntitlementService';
import type { FileService } from './files/FileService';
import type { Haptics } from './haptics/Haptics';
import type { HealthSource } from './health/HealthSource';
import type { PdfPrinter } from './pdf/PdfPrinter';
import type { ReminderScheduler } from './reminders/ReminderScheduler';
import type { DeviceSecurity } from './security/DeviceSecurity';
import type { KeyValueStorage } from './storage/KeyValueStorage';
import type { SystemSettings } from './systemSettings/SystemSettings';

/** Everything outside the JavaScript process. The entry file builds it and passes it in. */
export interface Services {
  appLifecycle: AppLifecycle;
  clock: Clock;
  createId: () => string;
  DatePicker: DatePicker;
  dialogs: Dialogs;
  entitlement: EntitlementService;
  files: FileService;
  haptics: Haptics;
  health: HealthSource;
  pdfPrinter: PdfPrinter;
  reminderScheduler: ReminderScheduler;
  security: DeviceSecurity;
  storage: KeyValueStorage;
  systemSettings: SystemSettings;
}
