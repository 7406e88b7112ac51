import { expect, type Locator } from '@playwright/test';

import { emulatePhone, SMALL_PHONE } from '../emulatePhone';
import { openPreview, pressButton, test } from '../preview';

function countWordLines(text: Locator, word: string): Promise<number> {
  return text.evaluate((element, searchText) => {
    const startIndex = element.textContent.indexOf(searchText);
    const range = document.createRange();
    range.setStart(element.firstChild!, startIndex);
    range.setEnd(element.firstChild!, startIndex + searchText.length);
    return range.getClientRects().length;
  }, word);
}

for (const fontScale of ['1', '2']) {
  test(`a row title wraps between words at font scale ${fontScale}`, async ({ page }) => {
    await emulatePhone(page, SMALL_PHONE);
    await openPreview(page, { scenario: 'threeLongNames', fontScale });

    await page.getByRole('tab', { name: 'Visit Prep' }).click();

    const title = page.getByRole('button', { name: /Book by/ }).getByText('hydrochlorothiazide');
    await expect.poll(() => countWordLines(title, 'hydrochlorothiazide')).toBe(1);
  });
}

test('a toast message wraps at the full width at font scale 2', async ({ page }) => {
  await emulatePhone(page, SMALL_PHONE);
  await openPreview(page, { scenario: 'threeLongNames', fontScale: '2' });

  await pressButton(page, /^Not now/);

  const message = await page.getByRole('status').getByText('will be back').boundingBox();
  expect(message!.width).toBeGreaterThan(SMALL_PHONE.width * 0.8);
});
