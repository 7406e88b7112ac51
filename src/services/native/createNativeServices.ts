import Clipboard from '@react-native-clipboard/clipboard';

import { createBillingService } from './createBillingService';
import { createBiometricsService } from './createBiometricsService';
import { createBrightnessService } from './createBrightnessService';
import { createCameraService } from './createCameraService';
import { createCipherService } from './createCipherService';
import { createClockService } from './createClockService';
import { createConnectivityService } from './createConnectivityService';
import { createFileService } from './createFileService';
import { createIncomingShareService } from './createIncomingShareService';
import { createKeyStoreService } from './createKeyStoreService';
import { createLifecycleService } from './createLifecycleService';
import { createLinkingService } from './createLinkingService';
import { createLogFileService } from './createLogFileService';
import { createPdfService } from './createPdfService';
import { createRecognitionService } from './createRecognitionService';
import { createReminderService } from './createReminderService';
import { createSchedulerService } from './createSchedulerService';
import { createScriptPageService } from './createScriptPageService';
import { createShareSheetService } from './createShareSheetService';
import { createSqlDriver } from './createSqlDriver';
import { createSyncService } from './createSyncService';
import { createSystemWidgetService } from './createSystemWidgetService';
import type { Services } from '../Services';

/**
 * Call this once, at the top level of the entry file: Android runs that file without mounting
 * `App` to deliver a notification event, and the event handler is registered here.
 */
export function createNativeServices(): Services {
  const lifecycle = createLifecycleService();
  return {
    billing: createBillingService(),
    biometrics: createBiometricsService(),
    brightness: createBrightnessService(),
    camera: createCameraService(),
    cipher: createCipherService(),
    clipboard: { readText: () => Clipboard.getString() },
    clock: createClockService(lifecycle),
    connectivity: createConnectivityService(),
    files: createFileService(),
    incomingShares: createIncomingShareService(lifecycle),
    keyStore: createKeyStoreService(),
    lifecycle,
    linking: createLinkingService(),
    logFile: createLogFileService(),
    pdf: createPdfService(),
    random: { getRandomBytes: byteCount => crypto.getRandomValues(new Uint8Array(byteCount)) },
    recognition: createRecognitionService(),
    reminders: createReminderService(),
    scheduler: createSchedulerService(),
    scriptPages: createScriptPageService(),
    shareSheet: createShareSheetService(),
    sql: createSqlDriver(),
    sync: createSyncService(),
    systemWidgets: createSystemWidgetService(),
  };
}
