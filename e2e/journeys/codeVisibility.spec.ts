import { expect, type Page } from '@playwright/test';

import { emulatePhone, SMALL_PHONE } from '../emulatePhone';
import { openMedicationDetail } from '../medicationSteps';
import { openPreview, pressButton, test } from '../preview';
import { relaunchWithSync } from '../sync';

const LARGE_TEXT = { fontScale: '2' };

function expectWholeCode(page: Page): Promise<void> {
  return expect(page.getByRole('img', { name: /^QR code/ })).toBeInViewport({ ratio: 1 });
}

test.beforeEach(({ page }) => emulatePhone(page, SMALL_PHONE));

test('a small phone with large text shows the code and its name without scrolling', async ({
  page,
}) => {
  await openMedicationDetail(page, 'subscribedCarer', 'Atorvastatin', LARGE_TEXT);

  await pressButton(page, 'Show code');

  await expectWholeCode(page);
  await expect(page.getByRole('heading', { name: 'Atorvastatin 40 mg' })).toBeInViewport({
    ratio: 1,
  });
});

test('the paper repeat warning fits above the code', async ({ page }) => {
  await openMedicationDetail(page, 'subscribedCarer', 'Methotrexate', LARGE_TEXT);

  await pressButton(page, 'Show code');

  await expectWholeCode(page);
  await expect(page.getByText('Take the paper repeat')).toBeInViewport({ ratio: 1 });
});

test('the warning of a failing sync fits above the code', async ({ page }) => {
  await relaunchWithSync(page, { 'sync.driveState': 'unavailable', ...LARGE_TEXT });
  await pressButton(page, /^Atorvastatin/);

  await pressButton(page, 'Show code');

  await expectWholeCode(page);
  await expect(page.getByText('May already be used')).toBeInViewport({ ratio: 1 });
});

test('the code fits below the steps of a pharmacy run', async ({ page }) => {
  await openPreview(page, { scenario: 'subscribedCarer', ...LARGE_TEXT });
  await pressButton(page, /pharmacy run/);

  await pressButton(page, /^Collect \d/);

  await expectWholeCode(page);
});
