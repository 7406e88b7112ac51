import { KEY_BYTE_COUNT } from './cipher';
import { DatabaseOpenError } from './DatabaseOpenError';
import type { KeyName } from '../services/KeyStoreService';
import type { Services } from '../services/Services';
import { withTimeout } from '../utils/withTimeout';

type KeyServices = Pick<Services, 'keyStore' | 'random'>;

function awaitKeychainResult<Result>(operation: Promise<Result>): Promise<Result> {
  return withTimeout(operation).catch(cause => {
    throw new DatabaseOpenError('keychainUnavailable', { cause });
  });
}

export async function createKey(
  { keyStore, random }: KeyServices,
  name: KeyName,
): Promise<Uint8Array> {
  const key = random.getRandomBytes(KEY_BYTE_COUNT);
  await awaitKeychainResult(keyStore.writeKey(key, name));
  return key;
}

/** An existing staged key is reused, because the current database may still depend on it. */
export async function obtainStagedKey(services: KeyServices): Promise<Uint8Array> {
  const stagedKey = await awaitKeychainResult(services.keyStore.readKey('staged'));
  return stagedKey ?? createKey(services, 'staged');
}

/** Makes the staged `key` the current one. It never rejects. */
export async function promoteStagedKey({ keyStore }: KeyServices, key: Uint8Array): Promise<void> {
  try {
    await withTimeout(keyStore.writeKey(key));
    await withTimeout(keyStore.deleteKey('staged'));
  } catch {
    // The staged key remains, and `findDatabaseKey` tries again at the next launch.
  }
}

/** Resolves with the key of an existing database, and completes a replacement that was interrupted. */
export async function findDatabaseKey(
  services: KeyServices,
  isDatabaseKey: (key: Uint8Array) => boolean,
): Promise<Uint8Array> {
  const stagedKey = await awaitKeychainResult(services.keyStore.readKey('staged'));
  if (stagedKey && isDatabaseKey(stagedKey)) {
    await promoteStagedKey(services, stagedKey);
    return stagedKey;
  }
  const key = await awaitKeychainResult(services.keyStore.readKey());
  if (!key || !isDatabaseKey(key)) {
    throw new DatabaseOpenError(key ? 'undecryptable' : 'keyMissing');
  }
  return key;
}
