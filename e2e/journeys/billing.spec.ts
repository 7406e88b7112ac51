import { expect } from '@playwright/test';

import { expectText, fillField, openPreview, openTab, pressButton, test } from '../preview';

test('a user at the free limit subscribes and keeps the fourth medication', async ({ page }) => {
  await openPreview(page, { scenario: 'freeLimit' });
  await pressButton(page, 'Add medicine');
  await pressButton(page, /^Type it in/);
  await fillField(page, 'Name', 'Aspirin');
  await fillField(page, 'Morning', '1');
  await fillField(page, 'Current stock', '28');

  await pressButton(page, 'Save');
  await pressButton(page, 'Start free month');
  await expect(page.getByRole('button', { name: /^Aspirin/ })).toBeVisible();

  await openPreview(page, { 'billing.isStoreReachable': 'false' });
  await openTab(page, 'Settings');
  await expectText(page, 'Free month · manage or cancel');
});

test('a new carer subscribes, adds a profile and switches back', async ({ page }) => {
  await openPreview(page, { scenario: 'freeLimit' });
  await pressButton(page, /Switch profile/);
  await pressButton(page, 'Manage profiles');

  await pressButton(page, 'Add a profile');
  await pressButton(page, 'Start free month');
  await fillField(page, 'Name', 'Mum');
  await pressButton(page, 'Save');
  await pressButton(page, 'Back');
  await expectText(page, 'Add your first medicine');

  await pressButton(page, /Switch profile/);
  await page.getByRole('radio', { name: /^Me 2 need attention/ }).click();
  await expectText(page, 'Atorvastatin');
});
