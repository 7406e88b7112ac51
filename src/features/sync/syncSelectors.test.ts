import { selectSyncStaleness } from './syncSelectors';
import { createTestDevice } from '../../../test/createTestDevice';
import { getDay } from '../../../test/dates';
import { enableTestSync, syncInOrder } from '../../../test/sync/syncDevices';

describe('selectSyncStaleness', () => {
  it('is null while sync is off', async () => {
    expect(selectSyncStaleness((await createTestDevice()).getState())).toBeNull();
  });

  it('is outdated until the first sync of the day has finished', async () => {
    const device = await createTestDevice();
    await enableTestSync(device);

    device.setDate(getDay(1));
    expect(selectSyncStaleness(device.getState())).toBe('outdated');
    await syncInOrder(device);

    expect(selectSyncStaleness(device.getState())).toBeNull();
  });
});
