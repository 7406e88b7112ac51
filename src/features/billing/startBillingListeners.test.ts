import { setImmediate as flushTasks } from 'node:timers/promises';

import { setEntitlement } from '../../../dev/samples/sampleThunks';
import { createTestDevice, type TestDevice } from '../../../test/createTestDevice';
import { databaseLoadStarted } from '../../store/runtimeSlice';
import { selectEntitlement } from '../settings/settingsSelectors';

describe('startBillingListeners', () => {
  let device: TestDevice;

  beforeEach(async () => {
    device = await createTestDevice();
    await device.dispatch(setEntitlement(device.services, 'trial'));
  });

  async function getSettledEntitlement() {
    await flushTasks();
    return selectEntitlement(device.getState());
  }

  it('refreshes the entitlement at start-up', async () => {
    device.services.billing.setEntitlement('free');

    await device.startListeners();

    expect(await getSettledEntitlement()).toBe('free');
  });

  it('refreshes the entitlement on foreground', async () => {
    await device.startListeners();
    await flushTasks();
    device.services.billing.setEntitlement('subscribed');

    device.services.lifecycle.setState('active');

    expect(await getSettledEntitlement()).toBe('subscribed');
  });

  it('keeps the last known entitlement when the store is unreachable', async () => {
    device.services.billing.setEntitlement('free');
    device.services.billing.isStoreReachable = false;

    await device.startListeners();

    expect(await getSettledEntitlement()).toBe('trial');
  });

  it('applies a refund that the store reports while the app is open', async () => {
    await device.startListeners();

    device.services.billing.emitEntitlement('free');

    expect(await getSettledEntitlement()).toBe('free');
  });

  it('ignores a change that the store reports while the database is loading', async () => {
    await device.startListeners();
    device.dispatch(databaseLoadStarted());

    device.services.billing.emitEntitlement('free');

    expect(await getSettledEntitlement()).toBe('trial');
  });
});
