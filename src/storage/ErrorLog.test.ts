import { ErrorLog, MAX_LOG_ENTRY_COUNT } from './ErrorLog';
import type { FakeServices } from '../../dev/createFakeServices';
import { createTestServices } from '../../test/createTestDevice';

const ERROR = new TypeError('failed');

let services: FakeServices;
let errorLog: ErrorLog;

beforeEach(async () => {
  services = await createTestServices();
  errorLog = new ErrorLog(services);
});

async function listOperations(log: ErrorLog): Promise<string[]> {
  return (await log.listEntries()).map(entry => entry.operation);
}

describe('ErrorLog', () => {
  it('keeps its entries across a restart, newest first', async () => {
    errorLog.recordError('sync', ERROR);
    errorLog.recordError('render', ERROR);
    await errorLog.listEntries();

    expect(await listOperations(new ErrorLog(services))).toEqual(['render', 'sync']);
  });

  it('drops the oldest entry at its limit', async () => {
    for (let index = 0; index <= MAX_LOG_ENTRY_COUNT; index++) {
      errorLog.recordError(`operation${index}`, ERROR);
    }

    expect((await listOperations(errorLog)).at(-1)).toBe('operation1');
  });

  it('counts a repeated failure in one entry', async () => {
    errorLog.recordError('sync', ERROR);
    errorLog.recordError('sync', ERROR);

    expect(await errorLog.listEntries()).toMatchObject([{ occurrenceCount: 2 }]);
  });

  it('keeps an entry that cannot be written', async () => {
    jest.spyOn(services.logFile, 'writeText').mockRejectedValue(new Error('ENOSPC'));

    errorLog.recordError('sync', ERROR);

    expect(await listOperations(errorLog)).toEqual(['sync']);
  });

  it('replaces a damaged file', async () => {
    await services.logFile.writeText('[{"timest');

    errorLog.recordError('sync', ERROR);

    expect(await listOperations(errorLog)).toEqual(['sync']);
  });
});
