import { recoverFromBackup, recoverWithEmptyDatabase } from './recoveryThunks';
import type { FakeServices } from '../../../dev/createFakeServices';
import { addSampleMedication } from '../../../dev/samples/sampleThunks';
import { exportBackupText } from '../../../test/backups';
import { createTestDevice, type TestDevice } from '../../../test/createTestDevice';
import type { Backup } from '../../domain/backup/backup';
import { parseBackup } from '../../domain/backup/parseBackup';
import { selectAllSummaries } from '../medications/medicationSelectors';
import type { CommitThunk } from '../records/commitChanges';
import { selectDatabaseStatus } from '../runtime/runtimeSelectors';

const WRITE_STEPS = [
  ['keyStore', 'readKey'],
  ['keyStore', 'writeKey'],
  ['keyStore', 'deleteKey'],
  ['sql', 'replaceDatabase'],
] as const;

let services: FakeServices;
let backup: Backup;

beforeAll(async () => {
  const device = await createTestDevice();
  await device.dispatch(addSampleMedication({ name: 'From backup' }));
  backup = parseBackup(await exportBackupText(device));
});

beforeEach(async () => {
  const device = await createTestDevice();
  await device.dispatch(addSampleMedication({ name: 'Original' }));
  services = device.services;
});

async function launchIntoRecovery(): Promise<TestDevice> {
  jest.spyOn(services.keyStore, 'readKey').mockRejectedValueOnce(new Error('keychain is locked'));
  return createTestDevice(services);
}

async function listNamesAfterRestart(): Promise<string[]> {
  const { getState } = await createTestDevice(services);
  expect(selectDatabaseStatus(getState())).toBe('ready');
  return selectAllSummaries(getState()).map(summary => summary.medication.name);
}

/** Runs `thunk` as if the process were killed after `callCount` calls. Resolves with whether it succeeded. */
async function runUntilKilled(thunk: CommitThunk, callCount: number): Promise<boolean> {
  const { dispatch } = await launchIntoRecovery();
  let remainingCount = callCount;
  for (const [serviceName, methodName] of WRITE_STEPS) {
    const service = services[serviceName];
    const method = Reflect.get(service, methodName);
    Reflect.set(service, methodName, (...parameters: unknown[]) =>
      remainingCount-- > 0
        ? Reflect.apply(method, service, parameters)
        : Promise.reject(new Error('killed')),
    );
  }
  const [result] = await Promise.allSettled([dispatch(thunk)]);
  remainingCount = Infinity;
  return result.status === 'fulfilled';
}

describe.each([
  ['recoverFromBackup', () => recoverFromBackup(backup), ['From backup']],
  ['recoverWithEmptyDatabase', recoverWithEmptyDatabase, []],
])('%s', (_name, createThunk, expectedNames) => {
  // The calls are: read the staged key, write it, commit the file, write the current key, delete the staged key.
  it.each([0, 1, 2])('keeps the old data when killed after %i calls', async callCount => {
    expect(await runUntilKilled(createThunk(), callCount)).toBe(false);
    expect(await listNamesAfterRestart()).toEqual(['Original']);
  });

  it.each([3, 4, 5])('keeps the new data when killed after %i calls', async callCount => {
    expect(await runUntilKilled(createThunk(), callCount)).toBe(true);
    expect(await listNamesAfterRestart()).toEqual(expectedNames);
  });

  it('keeps the old data on a full disk', async () => {
    const { dispatch } = await launchIntoRecovery();
    services.sql.isDiskFull = true;

    await expect(dispatch(createThunk())).rejects.toThrow('disk is full');

    expect(await listNamesAfterRestart()).toEqual(['Original']);
  });

  it('replaces a file that is not a database', async () => {
    services.sql.importFile(new Uint8Array(4096).fill(7));

    await (await createTestDevice(services)).dispatch(createThunk());

    expect(await listNamesAfterRestart()).toEqual(expectedNames);
  });
});

it('keeps a recovered database whose key is still staged when a second recovery fails', async () => {
  await runUntilKilled(recoverFromBackup(backup), 3);
  const { dispatch } = await launchIntoRecovery();
  services.sql.isDiskFull = true;

  await expect(dispatch(recoverWithEmptyDatabase())).rejects.toThrow('disk is full');

  expect(await listNamesAfterRestart()).toEqual(['From backup']);
});
