import { setImmediate } from 'node:timers/promises';

import { createSyncedPair, listSyncedRecords, syncInOrder } from './syncDevices';
import { addSampleMedication } from '../../dev/samples/sampleThunks';
import { toQuantity } from '../../src/domain/quantity/quantity';
import { adjustStock } from '../../src/features/stock/stockThunks';
import { runSync } from '../../src/features/sync/runSync';
import { BATCH_RECORD_COUNT } from '../../src/storage/batches';
import type { TestDevice } from '../createTestDevice';

let phone: TestDevice;
let tablet: TestDevice;

/** Runs every pending promise callback and no timer. */
const flushPromises = () => setImmediate();

async function writeSeveralBatches(device: TestDevice): Promise<void> {
  const medicationId = await device.dispatch(addSampleMedication());
  for (let index = 0; index < BATCH_RECORD_COUNT; index++) {
    await device.dispatch(adjustStock(medicationId, toQuantity(1)));
  }
}

// No test advances the fake timers, as Android fires no timer in the background.
beforeEach(async () => {
  ({ phone, tablet } = await createSyncedPair());
  jest.useFakeTimers();
  await phone.startListeners();
  await flushPromises();
});

afterEach(() => jest.useRealTimers());

it('uploads several chunks when the app moves to the background', async () => {
  await writeSeveralBatches(phone);
  const writeFile = jest.spyOn(phone.services.sync, 'writeFile');

  phone.services.lifecycle.setState('background');
  await flushPromises();

  expect(writeFile).toHaveBeenCalledTimes(1);
});

it('uploads an edit that commits in the background', async () => {
  phone.services.lifecycle.setState('background');
  const writeFile = jest.spyOn(phone.services.sync, 'writeFile');

  await phone.dispatch(addSampleMedication());
  await flushPromises();

  expect(writeFile).toHaveBeenCalledTimes(1);
});

it('downloads and saves several chunks', async () => {
  await writeSeveralBatches(tablet);
  await syncInOrder(tablet);

  void phone.dispatch(runSync());
  await flushPromises();

  expect(listSyncedRecords(phone)).toEqual(listSyncedRecords(tablet));
});

it('holds a background task while the upload is pending', async () => {
  jest.spyOn(phone.services.sync, 'writeFile').mockReturnValue(new Promise(() => {}));
  await phone.dispatch(addSampleMedication());

  phone.services.lifecycle.setState('background');
  await flushPromises();

  expect(phone.services.scheduler.backgroundTaskCount).toBe(1);
});

it('ends the background task after a failed upload', async () => {
  phone.services.sync.driveState = 'driveFull';
  await phone.dispatch(addSampleMedication());

  phone.services.lifecycle.setState('background');
  await flushPromises();

  expect(phone.services.scheduler.backgroundTaskCount).toBe(0);
});
