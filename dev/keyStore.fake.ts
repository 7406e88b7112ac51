import { type FakeStorage, readBytes, writeBytes } from './fakeStorage';
import type { KeyStoreService } from '../src/services/KeyStoreService';

const STORAGE_KEY = 'databaseKey';

export class FakeKeyStoreService implements KeyStoreService {
  constructor(private readonly storage: FakeStorage) {}

  async readKey() {
    return readBytes(this.storage, STORAGE_KEY);
  }

  async writeKey(key: Uint8Array) {
    writeBytes(this.storage, STORAGE_KEY, key);
  }

  async deleteKey() {
    this.storage.removeItem(STORAGE_KEY);
  }
}
