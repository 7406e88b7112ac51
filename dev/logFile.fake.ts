import type { FakeStorage } from './fakeStorage';
import type { LogFileService } from '../src/services/LogFileService';

const STORAGE_KEY = 'errorLog';

export class FakeLogFileService implements LogFileService {
  constructor(private readonly storage: FakeStorage) {}

  async readText() {
    const text = this.storage.getItem(STORAGE_KEY);
    if (text === null) {
      throw new Error('log file does not exist');
    }
    return text;
  }

  async writeText(text: string) {
    this.storage.setItem(STORAGE_KEY, text);
  }

  async deleteFile() {
    this.storage.removeItem(STORAGE_KEY);
  }
}
