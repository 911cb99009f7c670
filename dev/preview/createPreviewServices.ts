import { createDeviceServices } from '@/services/createDeviceServices';
import type { Services } from '@/services/Services';

import { createFakeDeviceSecurity } from '../security.fake';

import { createIndexedDbStorage } from './indexedDbStorage';
import { PreviewDatePicker } from './PreviewDatePicker';
import { previewDialogs, showSystemSettingsMessage } from './previewDialogs';
import { previewFileService } from './previewFileService';
import { previewPdfPrinter } from './previewPdfPrinter';
import { createPreviewReminderScheduler } from './previewReminderScheduler';
import { getQueryParameter } from './queryString';

/** Replaces the services that only a phone has with ones that work in a browser. */
export function createPreviewServices(): Services {
  const deviceServices = createDeviceServices();
  return {
    ...deviceServices,
    DatePicker: PreviewDatePicker,
    dialogs: previewDialogs,
    files: previewFileService,
    pdfPrinter: previewPdfPrinter,
    reminderScheduler: createPreviewReminderScheduler(deviceServices.clock),
    security: Object.assign(createFakeDeviceSecurity(), {
      isOwnerPresent: getQueryParameter('authentication') !== 'refused',
    }),
    storage: createIndexedDbStorage(),
    systemSettings: {
      ...deviceServices.systemSettings,
      getFontScale: () => Number(getQueryParameter('fontScale') ?? 1),
      openAppSettings: showSystemSettingsMessage,
    },
  };
}
