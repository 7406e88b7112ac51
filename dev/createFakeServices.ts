import type { SqlJsStatic } from 'sql.js';

import { FakeBillingService } from './billing.fake';
import { FakeBiometricsService } from './biometrics.fake';
import { FakeBrightnessService } from './brightness.fake';
import { FakeCameraService } from './camera.fake';
import { FakeCipherService } from './cipher.fake';
import { FakeClipboardService } from './clipboard.fake';
import { FakeClockService } from './clock.fake';
import { FakeConnectivityService } from './connectivity.fake';
import { createMemoryStorage, type FakeStorage } from './fakeStorage';
import { FakeFileService } from './file.fake';
import { FakeIncomingShareService } from './incomingShare.fake';
import { FakeKeyStoreService } from './keyStore.fake';
import { FakeLifecycleService } from './lifecycle.fake';
import { FakeLinkingService } from './linking.fake';
import { FakeLogFileService } from './logFile.fake';
import { FakePdfService } from './pdf.fake';
import { FakeRecognitionService } from './recognition.fake';
import { FakeReminderService } from './reminder.fake';
import { FakeSchedulerService } from './scheduler.fake';
import { FakeScriptPageService } from './scriptPage.fake';
import { FakeShareSheetService } from './shareSheet.fake';
import { FakeSqlDriver } from './sql.fake';
import { FakeSyncService } from './sync.fake';
import { FakeSystemWidgetService } from './systemWidget.fake';
import type { Services } from '../src/services/Services';

/** One simulated phone. `persistentStorage` keeps its data across page reloads. */
export function createFakeServices(sqlJs: SqlJsStatic, persistentStorage?: FakeStorage) {
  const storage = persistentStorage ?? createMemoryStorage();
  const clock = new FakeClockService();
  const files = new FakeFileService();
  return {
    billing: new FakeBillingService(storage),
    biometrics: new FakeBiometricsService(),
    brightness: new FakeBrightnessService(),
    camera: new FakeCameraService(),
    cipher: new FakeCipherService(),
    clipboard: new FakeClipboardService(),
    clock,
    connectivity: new FakeConnectivityService(),
    files,
    incomingShares: new FakeIncomingShareService(),
    keyStore: new FakeKeyStoreService(storage),
    lifecycle: new FakeLifecycleService(),
    linking: new FakeLinkingService(),
    logFile: new FakeLogFileService(storage),
    pdf: new FakePdfService(files),
    random: {
      getRandomBytes: (byteCount: number) => crypto.getRandomValues(new Uint8Array(byteCount)),
    },
    recognition: new FakeRecognitionService(),
    reminders: new FakeReminderService(storage),
    scheduler: new FakeSchedulerService(),
    scriptPages: new FakeScriptPageService(clock),
    shareSheet: new FakeShareSheetService(),
    sql: new FakeSqlDriver(sqlJs, persistentStorage),
    sync: new FakeSyncService(storage),
    systemWidgets: new FakeSystemWidgetService(),
  } satisfies Services;
}

export type FakeServices = ReturnType<typeof createFakeServices>;
