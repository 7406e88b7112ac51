import { mkdir } from 'react-native-fs';
import { open } from 'react-native-nitro-sqlite';

import { createSqlDriver } from './createSqlDriver';

const mockConnection = {
  delete: jest.fn(),
  execute: jest.fn(),
  executeAsync: jest.fn(),
  executeBatchAsync: jest.fn(),
};

jest.mock('react-native-fs', () => ({ LibraryDirectoryPath: '/Library', mkdir: jest.fn() }));
jest.mock('react-native-nitro-sqlite', () => ({ open: jest.fn(() => mockConnection) }));

beforeEach(() => {
  jest.clearAllMocks();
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
    await driver.deleteDatabase();

    await driver.selectRows('SELECT 1');

    expect(mockConnection.delete).toHaveBeenCalledTimes(1);
    expect(open).toHaveBeenCalledTimes(2);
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
