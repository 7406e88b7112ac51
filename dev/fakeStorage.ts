import { Buffer } from 'buffer';

/** Where a fake keeps what must survive a restart: `localStorage` in the preview, memory in tests. */
export type FakeStorage = Pick<Storage, 'getItem' | 'setItem' | 'removeItem'>;

export function createMemoryStorage(): FakeStorage {
  const items = new Map<string, string>();
  return {
    getItem: key => items.get(key) ?? null,
    setItem: (key, value) => items.set(key, value),
    removeItem: key => items.delete(key),
  };
}

export function readBytes(storage: FakeStorage, key: string): Uint8Array | null {
  const base64 = storage.getItem(key);
  return base64 === null ? null : new Uint8Array(Buffer.from(base64, 'base64'));
}

export function writeBytes(storage: FakeStorage, key: string, bytes: Uint8Array): void {
  storage.setItem(key, Buffer.from(bytes).toString('base64'));
}
