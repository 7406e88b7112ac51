import { act, fireEvent, screen } from '@testing-library/react-native';

import type { FakeBillingService } from '../../dev/billing.fake';
import type { FakeServices } from '../../dev/createFakeServices';
import { createTestServices } from '../createTestDevice';
import { flushPromises, pressButton, pressControl, renderApp } from '../renderApp';

const PAYWALL_TITLE = 'Subscribe to Daysworth';

let services: FakeServices;
let billing: FakeBillingService;

beforeEach(async () => {
  services = await createTestServices();
  billing = services.billing;
});

async function openSettings(): Promise<void> {
  await renderApp(services);
  await pressControl('tab', 'Settings');
}

async function openPaywall(): Promise<void> {
  await openSettings();
  await pressButton(/^Subscription/);
}

describe('Paywall', () => {
  it('offers an eligible user the free month with the price after it', async () => {
    await openPaywall();

    expect(screen.getByText('Free for 1 month, then $39.99 a year')).toBeVisible();
  });

  it('does not mention the free month to an ineligible user', async () => {
    billing.isTrialEligible = false;

    await openPaywall();

    expect(screen.getByRole('button', { name: 'Subscribe' })).toBeVisible();
    expect(screen.queryAllByText(/free/i)).toHaveLength(0);
  });

  it('purchases the selected plan', async () => {
    await openPaywall();

    await pressControl('radio', /^Monthly/);
    await pressButton('Start free month');

    expect(billing.purchasedPlanIds).toEqual(['monthly']);
  });

  it('purchases once on a double tap', async () => {
    await openPaywall();
    const purchaseButton = screen.getByRole('button', { name: 'Start free month' });

    fireEvent.press(purchaseButton);
    fireEvent.press(purchaseButton);
    await flushPromises();

    expect(billing.purchasedPlanIds).toEqual(['yearly']);
  });

  it('closes with a confirmation after a purchase', async () => {
    await openPaywall();

    await pressButton('Start free month');

    expect(screen.queryByText(PAYWALL_TITLE)).toBeNull();
    expect(screen.getByText('Your free month has started.')).toBeOnTheScreen();
  });

  it.each([
    { outcome: 'cancelled', message: /That was cancelled/ },
    { outcome: 'unavailable', message: /Couldn’t reach the app store/ },
    { outcome: 'failed', message: /couldn’t finish that/ },
    { outcome: 'pending', message: /Waiting for approval/ },
  ] as const)('stays open with a message for outcome $outcome', async ({ outcome, message }) => {
    billing.purchaseOutcome = outcome;
    await openPaywall();

    await pressButton('Start free month');

    expect(screen.getByText(message)).toBeVisible();
  });

  it('closes when a pending purchase is approved', async () => {
    billing.purchaseOutcome = 'pending';
    await openPaywall();
    await pressButton('Start free month');

    await act(async () => billing.emitEntitlement('subscribed'));

    expect(screen.queryByText(PAYWALL_TITLE)).toBeNull();
    expect(screen.getByText('Your subscription has started.')).toBeOnTheScreen();
  });

  it('shows an error when the store has not answered for 20 s', async () => {
    jest.spyOn(billing, 'purchase').mockReturnValue(new Promise(() => {}));
    await openPaywall();
    await pressButton('Start free month');

    await act(() => jest.advanceTimersByTimeAsync(20_000));

    expect(screen.getByRole('alert')).toHaveTextContent(/The app store is taking too long/);
  });

  it('can be closed while a purchase is unanswered', async () => {
    jest.spyOn(billing, 'purchase').mockReturnValue(new Promise(() => {}));
    await openPaywall();
    await pressButton('Start free month');

    await pressButton('Close');

    expect(screen.getByText('Free plan · 0 of 3 medicines')).toBeVisible();
  });

  it('loads the plans on retry once the store is reachable', async () => {
    billing.isStoreReachable = false;
    await openPaywall();
    billing.isStoreReachable = true;

    await pressButton('Try again');

    expect(screen.getByRole('radio', { name: /^Yearly/ })).toBeChecked();
  });

  it('closes after restoring a subscription', async () => {
    billing.hasRestorablePurchase = true;
    await openPaywall();

    await pressButton('Restore');

    expect(screen.getByText('Subscribed · manage or cancel')).toBeVisible();
  });
});

describe('subscription settings', () => {
  it('reports that there is nothing to restore', async () => {
    await openSettings();

    await pressButton('Restore purchases');

    expect(screen.getByText(/No active subscription found/)).toBeOnTheScreen();
  });

  it('opens the management page for a subscriber', async () => {
    billing.setEntitlement('subscribed');
    await openSettings();

    await pressButton(/^Subscription/);

    expect(billing.managementOpenCount).toBe(1);
  });

  it('shows an error when the management page cannot open', async () => {
    billing.setEntitlement('subscribed');
    await openSettings();
    billing.isStoreReachable = false;

    await pressButton(/^Subscription/);

    expect(screen.getByText(/Couldn’t reach the app store/)).toBeOnTheScreen();
  });
});
