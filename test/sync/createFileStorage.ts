import { existsSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import type { FakeStorage } from '../../dev/fakeStorage';

/** Stores each item as a file in `directoryPath`. */
export function createFileStorage(directoryPath: string): FakeStorage {
  const getPath = (key: string) => join(directoryPath, key);
  return {
    getItem: key => (existsSync(getPath(key)) ? readFileSync(getPath(key), 'utf8') : null),
    setItem: (key, value) => writeFileSync(getPath(key), value),
    removeItem: key => rmSync(getPath(key), { force: true }),
  };
}
