import { expect } from '@playwright/test';

import { expectText, fillField, openPreview, pressButton, test } from '../preview';

test('a pharmacy run opened from its widget records a short supply and an owing', async ({
  page,
}) => {
  await openPreview(page, { scenario: 'freeLimit' });
  await expectText(page, '1 to reorder · 1 owing');
  await page.evaluate(() =>
    window.preview.services.linking.openDeepLink('daysworth://pharmacy-run'),
  );

  await pressButton(page, 'Collect 2 items');
  await expect(page.getByRole('img', { name: 'QR code for Atorvastatin 40 mg' })).toBeVisible();
  await page.getByRole('button', { name: 'Next', exact: true }).dblclick({ delay: 80 });
  await expectText(page, 'The pharmacy owes you 10 tablets');
  await pressButton(page, 'Next');

  await pressButton(page, /^Change amount/);
  await fillField(page, 'Still owed', '10');
  await pressButton(page, 'I took home 20');
  await pressButton(page, 'Done');
  await pressButton(page, 'Record 2 pickups');
  await pressButton(page, 'Not now');

  await expect(
    page.getByRole('button', { name: /^Atorvastatin 40 mg, 25 days left, 10 owing/ }),
  ).toBeVisible();
});

test('each ticket opens scrolled to its top', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openPreview(page, { scenario: 'subscribedCarer' });
  await pressButton(page, /pharmacy run/);
  await pressButton(page, /^Collect \d/);
  await page.getByText('Screen brightened for scanning').scrollIntoViewIfNeeded();

  await pressButton(page, 'Next');

  await expect(page.getByText(/^2\sof \d$/)).toBeInViewport();
});
