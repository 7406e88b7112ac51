import { expect, type Page } from '@playwright/test';

import { emulatePhone, STANDARD_PHONE } from '../emulatePhone';
import { openPreview, test } from '../preview';

/** Opens a carer's Home with the pharmacy run, and on the day before a fill for a second task. */
async function openHome(page: Page, taskCount: number, fontScale: string): Promise<void> {
  await emulatePhone(page, STANDARD_PHONE);
  await openPreview(page, { scenario: 'subscribedCarer' });
  await openPreview(page, {
    fontScale,
    today: taskCount === 1 ? '2027-01-10' : '2027-01-14',
  });
  await expect(page.getByTestId('task-row')).toHaveCount(taskCount);
}

async function countWholeMedications(page: Page): Promise<number> {
  const tabBar = await page.getByRole('tablist').boundingBox();
  return page
    .getByTestId('medication-row')
    .evaluateAll(
      (rows, maxBottom) =>
        rows.filter(row => row.getBoundingClientRect().bottom <= maxBottom).length,
      tabBar!.y,
    );
}

for (const { taskCount, fontScale, expectedCount } of [
  { taskCount: 1, fontScale: '1', expectedCount: 4 },
  { taskCount: 2, fontScale: '1', expectedCount: 3 },
  { taskCount: 1, fontScale: '1.5', expectedCount: 2 },
]) {
  test(`Home fits ${expectedCount} medications below ${taskCount} tasks at font scale ${fontScale}`, async ({
    page,
  }) => {
    await openHome(page, taskCount, fontScale);

    await expect.poll(() => countWholeMedications(page)).toBeGreaterThanOrEqual(expectedCount);
  });
}

test('Home fits inside the safe areas that the browser reports', async ({ page }) => {
  await openHome(page, 1, '1');

  const switcher = await page.getByRole('button', { name: /Switch profile/ }).boundingBox();
  const tabBar = await page.getByRole('tablist').boundingBox();

  expect(switcher!.y).toBe(STANDARD_PHONE.insets.top);
  expect(tabBar!.y + tabBar!.height).toBe(STANDARD_PHONE.height - STANDARD_PHONE.insets.bottom);
});
