import type { FakeStorage } from './fakeStorage';
import type { SyncService } from '../src/services/SyncService';

export class FakeSyncService implements SyncService {
  constructor(readonly storage: FakeStorage) {}

  async pickDirectory() {
    return null;
  }

  async listFileNames() {
    return [];
  }

  async readFile() {
    return new Uint8Array();
  }

  async writeFile() {}

  async deleteFile() {}

  async releaseDirectory() {}
}
