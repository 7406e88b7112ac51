import { type FakeStorage, readBytes, writeBytes } from './fakeStorage';
import type { KeyName, KeyStoreService } from '../src/services/KeyStoreService';

const STORAGE_KEYS: Record<KeyName, string> = { current: 'databaseKey', staged: 'stagedKey' };

export class FakeKeyStoreService implements KeyStoreService {
  constructor(private readonly storage: FakeStorage) {}

  async readKey(name: KeyName = 'current') {
    return readBytes(this.storage, STORAGE_KEYS[name]);
  }

  async writeKey(key: Uint8Array, name: KeyName = 'current') {
    writeBytes(this.storage, STORAGE_KEYS[name], key);
  }

  async deleteKey(name: KeyName = 'current') {
    this.storage.removeItem(STORAGE_KEYS[name]);
  }
}
