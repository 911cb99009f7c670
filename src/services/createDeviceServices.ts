import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import { deviceAppLifecycle } from './appLifecycle/deviceAppLifecycle';
import { systemClock } from './clock/systemClock';
import { DeviceDatePicker } from './datePicker/DeviceDatePicker';
import { alertDialogs } from './dialogs/alertDialogs';
import { createUnavailableEntitlementService } from './entitlement/unavailableEntitlementService';
import { deviceFileService } from './files/deviceFileService';
import { deviceHaptics } from './haptics/deviceHaptics';
import { createUnavailableHealthSource } from './health/unavailableHealthSource';
import { createDevicePdfPrinter } from './pdf/devicePdfPrinter';
import { createNotifeeScheduler } from './reminders/notifeeScheduler';
import { nativeDeviceSecurity } from './security/nativeDeviceSecurity';
import type { Services } from './Services';
import { deviceSystemSettings } from './systemSettings/deviceSystemSettings';

export function createDeviceServices(): Services {
  return {
    appLifecycle: deviceAppLifecycle,
    clock: systemClock,
    createId: randomUUID,
    DatePicker: DeviceDatePicker,
    dialogs: alertDialogs,
    entitlement: createUnavailableEntitlementService(),
    files: deviceFileService,
    haptics: deviceHaptics,
    health: createUnavailableHealthSource(),
    pdfPrinter: createDevicePdfPrinter(),
    reminderScheduler: createNotifeeScheduler(),
    security: nativeDeviceSecurity,
    storage: AsyncStorage,
    systemSettings: deviceSystemSettings,
  };
}
