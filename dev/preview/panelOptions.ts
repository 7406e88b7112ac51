import { SAMPLE_SCANS } from '../samples/sampleScans';

const BOOLEANS = ['true', 'false'];

/** The fakes' fields that the panel offers, with their values. Each is also a query parameter. */
export const PANEL_OPTIONS = {
  'connectivity.isConnected': BOOLEANS,
  'scriptPages.page': [
    'active',
    'pending',
    'inactive',
    'dispensed',
    'cancelled',
    'ceased',
    'expired',
    'unreadable',
  ],
  'scriptPages.failure': ['none', 'network', 'timeout', 'httpStatus', 'pageTooLarge'],
  'camera.permission': ['undetermined', 'granted', 'denied'],
  'camera.hasCamera': BOOLEANS,
  'recognition.sampleName': Object.keys(SAMPLE_SCANS),
  'billing.purchaseOutcome': ['success', 'cancelled', 'pending', 'failed', 'unavailable'],
  'billing.isStoreReachable': BOOLEANS,
  'billing.hasRestorablePurchase': BOOLEANS,
  'biometrics.method': ['biometrics', 'passcode', 'none'],
  'biometrics.result': ['success', 'cancelled', 'failed'],
  'reminders.permissionState': ['undetermined', 'granted', 'denied'],
  'sql.isDiskFull': BOOLEANS,
  'shareSheet.isDeliveryReported': BOOLEANS,
  'sync.isDirectoryLocal': BOOLEANS,
  'sync.driveState': ['available', 'unavailable', 'accessRevoked', 'driveFull'],
};
