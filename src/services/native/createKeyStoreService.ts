import { bytesToHex, hexToBytes } from '@noble/ciphers/utils.js';
import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

import type { KeyStoreService } from '../KeyStoreService';

const KEYCHAIN_SERVICE = 'au.daysworth.app.databaseKey';
const KEYCHAIN_ACCOUNT = 'database';

export function createKeyStoreService(): KeyStoreService {
  return {
    async readKey() {
      const credentials = await getGenericPassword({ service: KEYCHAIN_SERVICE });
      return credentials ? hexToBytes(credentials.password) : null;
    },
    async writeKey(key) {
      // The key is not bound to biometrics: a new fingerprint or passcode would destroy it.
      const result = await setGenericPassword(KEYCHAIN_ACCOUNT, bytesToHex(key), {
        service: KEYCHAIN_SERVICE,
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
      if (!result) {
        throw new Error(`setGenericPassword returned false for service "${KEYCHAIN_SERVICE}"`);
      }
    },
    async deleteKey() {
      await resetGenericPassword({ service: KEYCHAIN_SERVICE });
    },
  };
}
