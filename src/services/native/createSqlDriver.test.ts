import { mkdir, moveFile } from 'react-native-fs';
import { open } from 'react-native-nitro-sqlite';

import { createSqlDriver } from './createSqlDriver';

const mockConnection = {
  close: jest.fn(),
  execute: jest.fn(),
  executeAsync: jest.fn(),
  executeBatchAsync: jest.fn(),
};

const DATABASE_PATH = '/Library/Application Support/database';
/** The path at which each existing directory was created, by its current path. */
const mockDirectories = new Map<string, string | undefined>();

jest.mock('react-native-fs', () => ({
  LibraryDirectoryPath: '/Library',
  exists: async (path: string) => mockDirectories.has(path),
  mkdir: jest.fn(async (path: string) =>
    mockDirectories.set(path, mockDirectories.get(path) ?? path),
  ),
  moveFile: jest.fn(async (sourcePath: string, destinationPath: string) => {
    if (mockDirectories.has(destinationPath)) {
      throw new Error(`${destinationPath} exists`);
    }
    mockDirectories.set(destinationPath, mockDirectories.get(sourcePath));
    mockDirectories.delete(sourcePath);
  }),
  unlink: async (path: string) => mockDirectories.delete(path),
}));
jest.mock('react-native-nitro-sqlite', () => ({ open: jest.fn(() => mockConnection) }));

beforeEach(() => {
  jest.clearAllMocks();
  mockDirectories.clear();
  mockConnection.executeAsync.mockResolvedValue({ rows: { _array: [] } });
});

describe('the connection', () => {
  it('opens once for concurrent calls', async () => {
    const driver = createSqlDriver();

    await Promise.all([driver.selectRows('SELECT 1'), driver.selectRows('SELECT 2')]);

    expect(open).toHaveBeenCalledTimes(1);
  });

  it('opens in a directory that iOS does not back up', async () => {
    await createSqlDriver().selectRows('SELECT 1');

    expect(open).toHaveBeenCalledWith({ name: 'daysworth.sqlite', location: 'database' });
    expect(mkdir).toHaveBeenCalledWith('/Library/Application Support/database', {
      NSURLIsExcludedFromBackupKey: true,
    });
  });

  it('has secure_delete on', async () => {
    await createSqlDriver().selectRows('SELECT 1');

    expect(mockConnection.execute).toHaveBeenCalledWith('PRAGMA secure_delete = ON');
  });

  it('opens on the next call after a failure', async () => {
    const driver = createSqlDriver();
    jest.mocked(mkdir).mockRejectedValueOnce(new Error('ENOSPC'));
    await expect(driver.selectRows('SELECT 1')).rejects.toThrow('ENOSPC');

    await expect(driver.selectRows('SELECT 1')).resolves.toEqual([]);
  });

  it('opens again after deleteDatabase', async () => {
    const driver = createSqlDriver();
    await driver.selectRows('SELECT 1');
    await driver.deleteDatabase();

    await driver.selectRows('SELECT 1');

    expect(mockConnection.close).toHaveBeenCalledTimes(1);
    expect(open).toHaveBeenCalledTimes(2);
  });
});

describe('replaceDatabase', () => {
  const STATEMENTS = [{ sql: 'CREATE TABLE device (id TEXT)' }];
  const REPLACED_DIRECTORIES = new Map([[DATABASE_PATH, `${DATABASE_PATH}-partial`]]);
  const relaunchDriver = () => createSqlDriver().selectRows('SELECT 1');

  beforeEach(relaunchDriver);

  it('leaves only the new file', async () => {
    await createSqlDriver().replaceDatabase(STATEMENTS);
    await relaunchDriver();

    expect(mockDirectories).toEqual(REPLACED_DIRECTORIES);
  });

  it.each([
    ['the transaction', mockConnection.executeBatchAsync],
    ['the rename', moveFile as jest.Mock],
  ])('keeps the old file when %s fails', async (_step, mockStep) => {
    mockStep.mockRejectedValueOnce(new Error('ENOSPC'));

    await expect(createSqlDriver().replaceDatabase(STATEMENTS)).rejects.toThrow('ENOSPC');
    await relaunchDriver();

    expect(mockDirectories.get(DATABASE_PATH)).toBe(DATABASE_PATH);
  });

  it('completes after a kill that followed the deletion of the old file', async () => {
    await createSqlDriver().replaceDatabase(STATEMENTS);
    mockDirectories.delete(DATABASE_PATH);

    await relaunchDriver();

    expect(mockDirectories).toEqual(REPLACED_DIRECTORIES);
  });

  it('leaves no file after deleteDatabase', async () => {
    const driver = createSqlDriver();
    await driver.replaceDatabase(STATEMENTS);

    await driver.deleteDatabase();

    expect(mockDirectories.size).toBe(0);
  });
});

it('returns a blob as a Uint8Array', async () => {
  const payload = Uint8Array.of(1, 2);
  mockConnection.executeAsync.mockResolvedValue({
    rows: { _array: [{ id: 'a', payload: payload.buffer }] },
  });

  await expect(createSqlDriver().selectRows('SELECT 1')).resolves.toEqual([{ id: 'a', payload }]);
});

describe('executeTransaction', () => {
  it('binds a view as an ArrayBuffer of only its own bytes', async () => {
    const view = Uint8Array.of(1, 2, 3, 4).subarray(1, 3);

    await createSqlDriver().executeTransaction([{ sql: 'SELECT ?', parameters: [view] }]);

    const [[{ params }]] = mockConnection.executeBatchAsync.mock.lastCall;
    expect(params).toStrictEqual([Uint8Array.of(2, 3).buffer]);
  });

  it('omits empty params, which the library could read as zero executions', async () => {
    await createSqlDriver().executeTransaction([{ sql: 'SELECT 1', parameters: [] }]);

    expect(mockConnection.executeBatchAsync).toHaveBeenCalledWith([{ query: 'SELECT 1' }]);
  });

  it('sends no batch for zero statements', async () => {
    await createSqlDriver().executeTransaction([]);

    expect(mockConnection.executeBatchAsync).not.toHaveBeenCalled();
  });
});
