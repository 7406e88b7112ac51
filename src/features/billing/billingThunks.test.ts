import { loadPlans, purchasePlan, refreshEntitlement, restorePurchases } from './billingThunks';
import { setEntitlement } from '../../../dev/samples/sampleThunks';
import { createTestDevice, type TestDevice } from '../../../test/createTestDevice';
import type { AppThunk } from '../../store/types';
import { TimeoutError } from '../../utils/withTimeout';
import { selectEntitlement } from '../settings/settingsSelectors';

let device: TestDevice;

beforeEach(async () => {
  device = await createTestDevice();
  jest.useFakeTimers();
});

afterEach(() => jest.useRealTimers());

const getEntitlement = () => selectEntitlement(device.getState());

function resolveAfter<Value>(delayMs: number, value: Value): Promise<Value> {
  return new Promise(resolve => setTimeout(() => resolve(value), delayMs));
}

/** Dispatches `thunk`, advances time, and returns the error that it has rejected with by then. */
async function getErrorAfter(elapsedMs: number, thunk: AppThunk<Promise<unknown>>) {
  const onError = jest.fn();
  device.dispatch(thunk).catch(onError);
  await jest.advanceTimersByTimeAsync(elapsedMs);
  return onError.mock.lastCall?.[0];
}

describe.each([
  { method: 'getPlans', thunk: loadPlans() },
  { method: 'purchase', thunk: purchasePlan('yearly') },
  { method: 'restore', thunk: restorePurchases() },
  { method: 'currentEntitlement', thunk: refreshEntitlement() },
] as const)('when $method never settles', ({ method, thunk }) => {
  beforeEach(() => {
    jest.spyOn(device.services.billing, method).mockReturnValue(new Promise<never>(() => {}));
  });

  it('is still pending just before 20 s', async () => {
    expect(await getErrorAfter(19_999, thunk)).toBeUndefined();
  });

  it('times out at 20 s', async () => {
    expect(await getErrorAfter(20_000, thunk)).toBeInstanceOf(TimeoutError);
  });
});

describe('loadPlans', () => {
  it('lists the yearly plan first', async () => {
    const plans = await device.dispatch(loadPlans());

    expect(plans.map(plan => plan.id)).toEqual(['yearly', 'monthly']);
  });

  it('rejects when the store has no products', async () => {
    jest.spyOn(device.services.billing, 'getPlans').mockResolvedValue([]);

    await expect(device.dispatch(loadPlans())).rejects.toMatchObject({ code: 'unavailable' });
  });
});

describe('purchasePlan', () => {
  it('stores the entitlement for the next launch', async () => {
    await device.dispatch(purchasePlan('monthly'));

    device = await createTestDevice(device.services);

    expect(getEntitlement()).toBe('trial');
  });

  it('does not time out while the payment sheet is open', async () => {
    jest.spyOn(device.services.billing, 'purchase').mockImplementation((_planId, onSheetOpen) => {
      onSheetOpen?.();
      return resolveAfter(300_000, 'subscribed');
    });

    expect(await getErrorAfter(300_000, purchasePlan('yearly'))).toBeUndefined();
    expect(getEntitlement()).toBe('subscribed');
  });

  it('applies a success that arrives after the timeout', async () => {
    jest.spyOn(device.services.billing, 'purchase').mockReturnValue(resolveAfter(25_000, 'trial'));

    expect(await getErrorAfter(25_000, purchasePlan('yearly'))).toBeInstanceOf(TimeoutError);
    expect(getEntitlement()).toBe('trial');
  });
});

describe('restorePurchases', () => {
  it('does not time out while the sign-in prompt is open', async () => {
    jest.spyOn(device.services.billing, 'restore').mockImplementation(onSignInOpen => {
      onSignInOpen?.();
      return resolveAfter(90_000, 'subscribed');
    });

    expect(await getErrorAfter(90_000, restorePurchases())).toBeUndefined();
    expect(getEntitlement()).toBe('subscribed');
  });

  it('applies a subscription that is found after the timeout', async () => {
    jest.spyOn(device.services.billing, 'restore').mockReturnValue(resolveAfter(25_000, 'trial'));

    expect(await getErrorAfter(25_000, restorePurchases())).toBeInstanceOf(TimeoutError);
    expect(getEntitlement()).toBe('trial');
  });

  it('keeps the last known entitlement when the store is unreachable', async () => {
    await device.dispatch(setEntitlement(device.services, 'subscribed'));
    device.services.billing.isStoreReachable = false;

    await expect(device.dispatch(restorePurchases())).rejects.toMatchObject({
      code: 'unavailable',
    });
    expect(getEntitlement()).toBe('subscribed');
  });
});

describe('refreshEntitlement', () => {
  it('discards an answer that predates a purchase', async () => {
    jest
      .spyOn(device.services.billing, 'currentEntitlement')
      .mockReturnValueOnce(resolveAfter(1000, 'free'));
    const refresh = device.dispatch(refreshEntitlement());

    await device.dispatch(purchasePlan('yearly'));
    await jest.advanceTimersByTimeAsync(1000);
    await refresh;

    expect(getEntitlement()).toBe('trial');
  });
});
