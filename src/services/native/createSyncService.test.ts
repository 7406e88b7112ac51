import { NativeSyncDirectory } from 'daysworth-native';
import { Platform } from 'react-native';

import { createSyncService } from './createSyncService';

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  pickDirectory: jest.fn(),
  releaseSecureAccess: jest.fn(),
}));
jest.mock('react-native-quick-base64', () => ({
  fromByteArray: (bytes: Uint8Array) => Buffer.from(bytes).toString('base64'),
  toByteArray: (base64: string) => new Uint8Array(Buffer.from(base64, 'base64')),
}));
jest.mock('daysworth-native', () => ({
  NativeSyncDirectory: {
    getDirectoryName: async () => 'Daysworth',
    readFile: jest.fn(),
    writeFile: jest.fn(),
  },
}));

const picker = jest.requireMock('@react-native-documents/picker');
const nativeDirectory = jest.mocked(NativeSyncDirectory);
const sync = createSyncService();

const DIRECTORY = { handle: 'handle', name: 'Daysworth' };

afterEach(() => jest.restoreAllMocks());

describe('pickDirectory', () => {
  it.each([
    ['ios', 'bookmark'],
    ['android', 'uri'],
  ] as const)('on %s, uses the %s as the handle', async (platform, handle) => {
    jest.replaceProperty(Platform, 'OS', platform);
    picker.pickDirectory.mockResolvedValue({
      uri: 'uri',
      bookmarkStatus: 'success',
      bookmark: 'bookmark',
    });

    await expect(sync.pickDirectory()).resolves.toEqual({ handle, name: 'Daysworth' });
  });

  it('resolves null when the user cancels', async () => {
    picker.pickDirectory.mockRejectedValue({ code: 'OPERATION_CANCELED' });

    await expect(sync.pickDirectory()).resolves.toBeNull();
  });

  it('rejects when the provider refuses long-term access', async () => {
    picker.pickDirectory.mockResolvedValue({ uri: 'uri', bookmarkStatus: 'error' });

    await expect(sync.pickDirectory()).rejects.toMatchObject({ code: 'accessRevoked' });
  });
});

it('writes only the bytes of a view, as base64', async () => {
  nativeDirectory.writeFile.mockResolvedValue();

  await sync.writeFile(DIRECTORY, 'a.sync', Uint8Array.of(9, 0, 255).subarray(1));

  expect(nativeDirectory.writeFile).toHaveBeenCalledWith('handle', 'a.sync', 'AP8=');
});

it('decodes the base64 of a read', async () => {
  nativeDirectory.readFile.mockResolvedValue('AP8=');

  await expect(sync.readFile(DIRECTORY, 'a.sync', 10)).resolves.toEqual(Uint8Array.of(0, 255));
});

it.each([
  ['accessRevoked', 'accessRevoked'],
  ['driveFull', 'driveFull'],
  ['fileTooLarge', 'fileTooLarge'],
  ['EUNSPECIFIED', 'unavailable'],
])('maps the native code %s to %s', async (nativeCode, code) => {
  nativeDirectory.readFile.mockRejectedValue({ code: nativeCode });

  await expect(sync.readFile(DIRECTORY, 'a.sync', 10)).rejects.toMatchObject({
    name: 'SyncTransportError',
    code,
  });
});
