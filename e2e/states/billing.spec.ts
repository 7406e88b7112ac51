import type { Page } from '@playwright/test';

import { defineState } from '../defineState';
import { expectText, openPreview, openTab, pressButton } from '../preview';

async function openPaywall(page: Page, fakeOptions: Record<string, string> = {}): Promise<void> {
  await openPreview(page, { scenario: 'empty', ...fakeOptions });
  await openTab(page, 'Settings');
  await pressButton(page, /^Subscription/);
}

defineState('paywall-trial', async page => {
  await openPaywall(page);
  await expectText(page, 'Start free month');
});

defineState('paywall-no-trial', async page => {
  await openPaywall(page, { 'billing.isTrialEligible': 'false' });
  await expectText(page, '$39.99 a year');
});

defineState('paywall-loading', async page => {
  await openPaywall(page, { 'billing.getPlans': 'hang' });
  await expectText(page, 'Loading plans');
});

defineState('paywall-store-unreachable', async page => {
  await openPaywall(page, { 'billing.isStoreReachable': 'false' });
  await expectText(page, 'Couldn’t load the plans');
});

defineState('paywall-purchasing', async page => {
  await openPaywall(page, { 'billing.purchase': 'hang' });
  await pressButton(page, 'Start free month');
  await expectText(page, 'Waiting for the app store');
});

defineState('paywall-pending', async page => {
  await openPaywall(page, { 'billing.purchaseOutcome': 'pending' });
  await pressButton(page, 'Start free month');
  await expectText(page, 'Waiting for approval');
});

defineState('paywall-purchase-failed', async page => {
  await openPaywall(page, { 'billing.purchaseOutcome': 'failed' });
  await pressButton(page, 'Start free month');
  await expectText(page, 'couldn’t finish that');
});

defineState('paywall-restored', async page => {
  await openPaywall(page, { 'billing.hasRestorablePurchase': 'true' });
  await pressButton(page, 'Restore');
  await expectText(page, 'Your subscription is restored');
});

defineState('terms', async page => {
  await openPaywall(page);
  await pressButton(page, 'Terms');
  await expectText(page, 'Payment and renewal');
});
