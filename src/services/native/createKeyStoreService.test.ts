import { getGenericPassword, setGenericPassword, STORAGE_TYPE } from 'react-native-keychain';

import { createKeyStoreService } from './createKeyStoreService';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
  STORAGE_TYPE: { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' },
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

const KEY = Uint8Array.of(0, 15, 255);
const RESULT = { service: 'au.daysworth.app.databaseKey', storage: STORAGE_TYPE.AES_GCM_NO_AUTH };
const keyStore = createKeyStoreService();

describe('readKey', () => {
  it('decodes the stored key', async () => {
    jest
      .mocked(getGenericPassword)
      .mockResolvedValue({ ...RESULT, username: 'database', password: '000fff' });

    await expect(keyStore.readKey()).resolves.toEqual(KEY);
  });

  it('resolves null when there is no key', async () => {
    jest.mocked(getGenericPassword).mockResolvedValue(false);

    await expect(keyStore.readKey()).resolves.toBeNull();
  });

  it('rejects when the keychain fails', async () => {
    jest.mocked(getGenericPassword).mockRejectedValue(new Error('keychain is locked'));

    await expect(keyStore.readKey()).rejects.toThrow('keychain is locked');
  });
});

describe('writeKey', () => {
  it('stores the key for this device only, without authentication', async () => {
    jest.mocked(setGenericPassword).mockResolvedValue(RESULT);

    await keyStore.writeKey(KEY);

    expect(setGenericPassword).toHaveBeenCalledWith('database', '000fff', {
      service: 'au.daysworth.app.databaseKey',
      accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
      storage: 'KeystoreAESGCM_NoAuth',
    });
  });

  it('rejects when the key was not stored', async () => {
    jest.mocked(setGenericPassword).mockResolvedValue(false);

    await expect(keyStore.writeKey(KEY)).rejects.toThrow('returned false');
  });
});
