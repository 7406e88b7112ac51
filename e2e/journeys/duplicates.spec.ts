import { expect } from '@playwright/test';

import { expectText, openPreview, openTab, pressButton, test } from '../preview';

test('Home asks about each duplicate once', async ({ page }) => {
  await openPreview(page, { scenario: 'duplicates' });

  await pressButton(page, /^2 medicines are listed twice/);
  await page.getByRole('radio', { name: /^Atorvastatin/ }).click();
  await pressButton(page, 'Confirm');
  await expectText(page, 'Atorvastatin is now listed once');

  await pressButton(page, /^Metformin is listed twice/);
  await page.getByRole('radio', { name: /^Keep both/ }).click();
  await pressButton(page, 'Confirm');
  await expectText(page, 'Both are kept');

  await openPreview(page);
  await expectText(page, 'Atorvastatin');
  await expect(page.getByText(/listed twice|Lipitor/)).toHaveCount(0);
});

test('a fill asks about a duplicate before it starts', async ({ page }) => {
  await openPreview(page, { scenario: 'duplicates' });
  await openTab(page, 'Box');

  await pressButton(page, 'Update the box');

  await expectText(page, 'Which one is right?');
});
