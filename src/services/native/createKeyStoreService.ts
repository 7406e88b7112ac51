import { bytesToHex, hexToBytes } from '@noble/ciphers/utils.js';
import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

import type { KeyName, KeyStoreService } from '../KeyStoreService';

const KEYCHAIN_SERVICES: Record<KeyName, string> = {
  current: 'au.daysworth.app.databaseKey',
  staged: 'au.daysworth.app.stagedDatabaseKey',
};
const KEYCHAIN_ACCOUNT = 'database';

export function createKeyStoreService(): KeyStoreService {
  return {
    async readKey(name = 'current') {
      const credentials = await getGenericPassword({ service: KEYCHAIN_SERVICES[name] });
      return credentials ? hexToBytes(credentials.password) : null;
    },
    async writeKey(key, name = 'current') {
      // The key is not bound to biometrics: a new fingerprint or passcode would destroy it.
      const result = await setGenericPassword(KEYCHAIN_ACCOUNT, bytesToHex(key), {
        service: KEYCHAIN_SERVICES[name],
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
      if (!result) {
        throw new Error(`setGenericPassword returned false for key "${name}"`);
      }
    },
    async deleteKey(name = 'current') {
      await resetGenericPassword({ service: KEYCHAIN_SERVICES[name] });
    },
  };
}
