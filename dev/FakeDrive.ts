import { type FakeStorage, readBytes, writeBytes } from './fakeStorage';

const INDEX_KEY = 'syncFileNames';

/** The contents of one cloud drive directory. Devices that sync with each other share an instance. */
export class FakeDrive {
  constructor(private readonly storage: FakeStorage) {}

  listFileNames(): string[] {
    return JSON.parse(this.storage.getItem(INDEX_KEY) ?? '[]');
  }

  readFile(fileName: string): Uint8Array {
    const bytes = readBytes(this.storage, fileName);
    if (!bytes) {
      throw new Error(`drive has no file named ${fileName}`);
    }
    return bytes;
  }

  writeFile(fileName: string, bytes: Uint8Array): void {
    writeBytes(this.storage, fileName, bytes);
    this.writeIndex([...new Set([...this.listFileNames(), fileName])]);
  }

  deleteFile(fileName: string): void {
    this.storage.removeItem(fileName);
    this.writeIndex(this.listFileNames().filter(name => name !== fileName));
  }

  private writeIndex(fileNames: string[]): void {
    this.storage.setItem(INDEX_KEY, JSON.stringify(fileNames));
  }
}
