import {
  pickDirectory,
  releaseLongTermAccess,
  releaseSecureAccess,
} from '@react-native-documents/picker';
import { NativeSyncDirectory } from 'daysworth-native';
import { Platform } from 'react-native';
import { fromByteArray, toByteArray } from 'react-native-quick-base64';

import {
  type SyncDirectory,
  type SyncService,
  SyncTransportError,
  type SyncTransportErrorCode,
} from '../SyncService';
import { catchPickerCancellation } from './catchPickerCancellation';
import { hasErrorCode } from './hasErrorCode';

const SPECIFIC_ERROR_CODES: SyncTransportErrorCode[] = [
  'accessRevoked',
  'driveFull',
  'fileTooLarge',
];

function throwTransportError(cause: unknown): never {
  const code = SPECIFIC_ERROR_CODES.find(candidate => hasErrorCode(cause, candidate));
  throw new SyncTransportError(code ?? 'unavailable', { cause });
}

async function pickSyncDirectory(): Promise<SyncDirectory | null> {
  const result = await catchPickerCancellation(pickDirectory({ requestLongTermAccess: true }));
  if (!result) {
    return null;
  }
  // The picker leaves an iOS security scope open. The native module opens its own for each call.
  await releaseSecureAccess([result.uri]);
  if (result.bookmarkStatus !== 'success') {
    throw new SyncTransportError('accessRevoked', { cause: result.bookmarkError });
  }
  const handle = Platform.OS === 'ios' ? result.bookmark : result.uri;
  return { handle, name: await NativeSyncDirectory.getDirectoryName(handle) };
}

export function createSyncService(): SyncService {
  return {
    pickDirectory: () => pickSyncDirectory().catch(throwTransportError),
    isLocalDirectory: ({ handle }) =>
      NativeSyncDirectory.isLocalDirectory(handle).catch(throwTransportError),
    listFileNames: ({ handle }) =>
      NativeSyncDirectory.listFileNames(handle).catch(throwTransportError),
    readFile: ({ handle }, fileName, maxBytes) =>
      NativeSyncDirectory.readFile(handle, fileName, maxBytes).then(
        toByteArray,
        throwTransportError,
      ),
    writeFile({ handle }, fileName, bytes) {
      const base64 = fromByteArray(bytes);
      return NativeSyncDirectory.writeFile(handle, fileName, base64).catch(throwTransportError);
    },
    deleteFile: ({ handle }, fileName) =>
      NativeSyncDirectory.deleteFile(handle, fileName).catch(throwTransportError),
    async releaseDirectory({ handle }) {
      await releaseLongTermAccess([handle]).catch(throwTransportError);
    },
  };
}
