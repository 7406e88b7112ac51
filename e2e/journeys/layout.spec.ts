import { expect, type Locator } from '@playwright/test';

import { openBoxTab } from '../boxSteps';
import { emulatePhone, SMALL_PHONE, STANDARD_PHONE } from '../emulatePhone';
import { openMedicationDetail } from '../medicationSteps';
import { expectText, openPreview, openTab, pressButton, test } from '../preview';

const MIN_LABEL_GAP = 6;

/** The narrowest horizontal gap between consecutive labels. It is negative if one has wrapped. */
function measureMinGap(labels: Locator): Promise<number> {
  return labels.evaluateAll(elements => {
    const boxes = elements.map(element => element.getBoundingClientRect());
    return Math.min(...boxes.slice(1).map((box, index) => box.left - boxes[index]!.right));
  });
}

test('a purchase problem leaves Restore in view', async ({ page }) => {
  await emulatePhone(page, STANDARD_PHONE);
  await openPreview(page, { scenario: 'empty', 'billing.purchaseOutcome': 'failed' });
  await openTab(page, 'Settings');
  await pressButton(page, /^Subscription/);

  await pressButton(page, 'Start free month');

  await expectText(page, 'couldn’t finish that');
  await expect(page.getByRole('button', { name: 'Restore', exact: true })).toBeInViewport({
    ratio: 1,
  });
});

test('a toast leaves the footer of a tab uncovered', async ({ page }) => {
  await emulatePhone(page, STANDARD_PHONE);
  await openBoxTab(page, { scenario: 'duplicates' });
  await pressButton(page, /^2 medicines are listed twice/);
  await page.getByRole('radio', { name: /^Keep both/ }).click();

  await pressButton(page, 'Confirm');

  const toast = await page.getByRole('status').filter({ hasText: 'Undo' }).boundingBox();
  const button = await page.getByRole('button', { name: 'Update the box' }).boundingBox();
  expect(toast!.y + toast!.height).toBeLessThanOrEqual(button!.y);
});

test.describe('on a small phone at font scale 2', () => {
  test.beforeEach(({ page }) => emulatePhone(page, SMALL_PHONE));

  test('the tab labels stay apart', async ({ page }) => {
    await openPreview(page, { scenario: 'empty', fontScale: '2' });

    const labels = page.getByRole('tablist').getByText(/\w/);
    await expect(labels).toHaveCount(4);
    expect(await measureMinGap(labels)).toBeGreaterThanOrEqual(MIN_LABEL_GAP);
  });

  test('the slot headings of the box stay apart', async ({ page }) => {
    await openBoxTab(page, { scenario: 'subscribedCarer', fontScale: '2' });

    const labels = page.getByText(/^(Morning|Midday|Evening|Bedtime)$/);
    await expect(labels).toHaveCount(4);
    expect(await measureMinGap(labels)).toBeGreaterThanOrEqual(MIN_LABEL_GAP);
  });

  test('the segments of a control share one row', async ({ page }) => {
    await openMedicationDetail(page, 'freeLimit', 'Metformin', { fontScale: '2' });

    const labels = page.getByRole('tab').getByText(/^(Forecast|Scripts|History)$/);
    await expect(labels).toHaveCount(3);
    expect(await measureMinGap(labels)).toBeGreaterThanOrEqual(MIN_LABEL_GAP);
  });

  test('a footer of two buttons takes at most a quarter of the height', async ({ page }) => {
    await openMedicationDetail(page, 'freeLimit', 'Metformin', { fontScale: '2' });

    const firstButton = await page.getByRole('button', { name: 'Record pickup' }).boundingBox();
    expect(firstButton!.y).toBeGreaterThanOrEqual(SMALL_PHONE.height * 0.75);
  });

  test('the first choice of the box setup is in view', async ({ page }) => {
    await openBoxTab(page, { scenario: 'freeLimit', fontScale: '2' });

    await pressButton(page, /^Set up/);

    await expect(page.getByRole('radio', { name: /^7 days/ })).toBeInViewport({ ratio: 1 });
  });

  test('a placeholder that would be clipped appears as a hint', async ({ page }) => {
    await openPreview(page, { scenario: 'empty', fontScale: '2' });

    await pressButton(page, /^Paste an eScript link/);

    await expectText(page, 'Paste one text message, or several');
    await expect(page.getByRole('textbox')).not.toHaveAttribute('placeholder');
  });

  test('a placeholder leaves the hint once its field has a value', async ({ page }) => {
    await openPreview(page, { scenario: 'empty', fontScale: '2' });
    await pressButton(page, /^Paste an eScript link/);

    await page.getByRole('textbox').fill('https://');

    await expect(page.getByText('Paste one text message, or several')).toBeHidden();
  });
});
