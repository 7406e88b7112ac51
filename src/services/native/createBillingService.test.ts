import { NativeBilling } from 'daysworth-native';
import { Platform } from 'react-native';

import { createBillingService } from './createBillingService';

jest.mock('daysworth-native', () => ({
  NativeBilling: {
    loadPlans: jest.fn(),
    purchasePlan: jest.fn(),
    restorePurchases: jest.fn(),
    getEntitlement: jest.fn(),
    onEntitlementChange: jest.fn(),
  },
}));

const nativeBilling = jest.mocked(NativeBilling);
const billing = createBillingService();

beforeEach(() => {
  jest.resetAllMocks();
  nativeBilling.loadPlans.mockResolvedValue([]);
  nativeBilling.purchasePlan.mockResolvedValue('trial');
});

afterEach(() => jest.restoreAllMocks());

describe('restore', () => {
  beforeEach(() => {
    nativeBilling.restorePurchases.mockResolvedValue('free');
  });

  it('calls onSignInOpen before the App Store prompts', async () => {
    const onSignInOpen = jest.fn(() => nativeBilling.restorePurchases.mock.calls.length);

    await billing.restore(onSignInOpen);

    expect(onSignInOpen).toHaveReturnedWith(0);
  });

  it('does not call onSignInOpen when the App Store is unreachable', async () => {
    nativeBilling.loadPlans.mockRejectedValue({ code: 'unavailable' });
    const onSignInOpen = jest.fn();

    await expect(billing.restore(onSignInOpen)).rejects.toThrow('unavailable');
    expect(onSignInOpen).not.toHaveBeenCalled();
  });

  it('does not call onSignInOpen on Android', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    const onSignInOpen = jest.fn();

    await billing.restore(onSignInOpen);

    expect(onSignInOpen).not.toHaveBeenCalled();
  });
});

describe('purchase', () => {
  it('resolves with the entitlement of the purchased plan', async () => {
    await expect(billing.purchase('yearly')).resolves.toBe('trial');
    expect(nativeBilling.purchasePlan).toHaveBeenCalledWith('yearly');
  });

  it('calls onPaymentSheetOpen before it presents the payment sheet', async () => {
    const onPaymentSheetOpen = jest.fn(() => nativeBilling.purchasePlan.mock.calls.length);

    await billing.purchase('monthly', onPaymentSheetOpen);

    expect(onPaymentSheetOpen).toHaveReturnedWith(0);
  });

  it('does not call onPaymentSheetOpen when the plans fail to load', async () => {
    nativeBilling.loadPlans.mockRejectedValue({ code: 'unavailable' });
    const onPaymentSheetOpen = jest.fn();

    await expect(billing.purchase('monthly', onPaymentSheetOpen)).rejects.toThrow('unavailable');
    expect(onPaymentSheetOpen).not.toHaveBeenCalled();
  });

  it.each([
    ['cancelled', 'cancelled'],
    ['pending', 'pending'],
    ['unavailable', 'unavailable'],
    ['EUNSPECIFIED', 'failed'],
  ])('maps the native code %s to %s', async (nativeCode, code) => {
    nativeBilling.purchasePlan.mockRejectedValue({ code: nativeCode });

    await expect(billing.purchase('monthly')).rejects.toMatchObject({ name: 'BillingError', code });
  });
});

it('rejects restore with a BillingError when the user cancels the sign-in', async () => {
  nativeBilling.restorePurchases.mockRejectedValue({ code: 'cancelled' });

  await expect(billing.restore()).rejects.toMatchObject({
    name: 'BillingError',
    code: 'cancelled',
  });
});

it('rejects currentEntitlement when the store is unreachable', async () => {
  nativeBilling.getEntitlement.mockRejectedValue({ code: 'unavailable' });

  await expect(billing.currentEntitlement()).rejects.toThrow('unavailable');
});

it('passes the entitlement of a native event to the listener', () => {
  const listener = jest.fn();
  billing.subscribeToEntitlement(listener);

  nativeBilling.onEntitlementChange.mock.lastCall?.[0]({ entitlement: 'subscribed' });

  expect(listener).toHaveBeenCalledWith('subscribed');
});
