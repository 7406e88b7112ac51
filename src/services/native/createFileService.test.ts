import { createFileService } from './createFileService';

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
  saveDocuments: jest.fn(),
}));
jest.mock('react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  exists: jest.fn(),
  mkdir: jest.fn(),
  moveFile: jest.fn(),
  readFile: jest.fn(),
  stat: jest.fn(),
  unlink: jest.fn(),
  writeFile: jest.fn(),
}));

const picker = jest.requireMock('@react-native-documents/picker');
const fileSystem = jest.requireMock('react-native-fs');
const files = createFileService();

beforeEach(() => jest.resetAllMocks());

it('writes an export as UTF-8 in the export directory', async () => {
  await files.writeExportFile('backup.json', '½');

  expect(fileSystem.writeFile).toHaveBeenCalledWith('/cache/exports/backup.json', 'wr0=', 'base64');
});

it('keeps a file name with a slash inside the export directory', async () => {
  await expect(files.writeExportFile('../a.json', '')).resolves.toBe('/cache/exports/..-a.json');
});

it('reads the bytes of a file', async () => {
  fileSystem.readFile.mockResolvedValue('wr0=');

  expect([...(await files.readFile('/cache/a'))]).toEqual([0xc2, 0xbd]);
});

it('deletes the whole export directory', async () => {
  fileSystem.exists.mockResolvedValue(true);

  await files.deleteExportFiles();

  expect(fileSystem.unlink).toHaveBeenCalledWith('/cache/exports');
});

it('resolves deleteFile for a missing file', async () => {
  fileSystem.exists.mockResolvedValue(false);
  fileSystem.unlink.mockRejectedValue({ code: 'ENOENT' });

  await expect(files.deleteFile('/cache/missing')).resolves.toBeUndefined();
});

describe('pickFile', () => {
  beforeEach(() => {
    picker.pick.mockResolvedValue([{ uri: 'content://drive/1', name: 'backup.json', size: null }]);
  });

  it('describes a copy in the export directory', async () => {
    picker.keepLocalCopy.mockResolvedValue([{ status: 'success', localUri: 'file:///cache/1/a' }]);
    fileSystem.stat.mockResolvedValue({ size: 42 });

    await expect(files.pickFile()).resolves.toEqual({
      path: '/cache/exports/picked-file',
      name: 'backup.json',
      sizeBytes: 42,
    });
  });

  it('rejects when the copy fails', async () => {
    picker.keepLocalCopy.mockResolvedValue([{ status: 'error', copyError: 'ENOSPC' }]);

    await expect(files.pickFile()).rejects.toThrow('ENOSPC');
  });

  it('resolves null when the user cancels', async () => {
    picker.pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

    await expect(files.pickFile()).resolves.toBeNull();
  });

  it('rejects with any other picker error', async () => {
    picker.pick.mockRejectedValue({ code: 'NULL_PRESENTER' });

    await expect(files.pickFile()).rejects.toEqual({ code: 'NULL_PRESENTER' });
  });
});

describe('saveJsonFile', () => {
  const saveBackup = () => files.saveJsonFile('/cache/exports/a b.json', 'a b.json');

  it('resolves with true once the picker has copied the file', async () => {
    picker.saveDocuments.mockResolvedValue([{ uri: 'content://a', name: 'a b.json', error: null }]);

    await expect(saveBackup()).resolves.toBe(true);
    expect(picker.saveDocuments).toHaveBeenCalledWith({
      sourceUris: ['file:///cache/exports/a%20b.json'],
      fileName: 'a b.json',
      mimeType: 'application/json',
      copy: true,
    });
  });

  it('resolves with false when the user cancels', async () => {
    picker.saveDocuments.mockRejectedValue(
      Object.assign(new Error('cancelled'), { code: 'OPERATION_CANCELED' }),
    );

    await expect(saveBackup()).resolves.toBe(false);
  });

  it('rejects when the picker resolves with an error', async () => {
    picker.saveDocuments.mockResolvedValue([{ uri: 'content://a', name: null, error: 'No data' }]);

    await expect(saveBackup()).rejects.toThrow('No data');
  });
});
