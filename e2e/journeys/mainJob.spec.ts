import { expect } from '@playwright/test';
import jsQR from 'jsqr';
import { PNG } from 'pngjs';

import { fillTypicalMedication, openBlankReview } from '../medicationSteps';
import { fillField, openPreview, pressButton, test } from '../preview';

const CODE = '2TEST0BCDFGHJKMNP2';

test('a saved medication counts down across a reload ten days later', async ({ page }) => {
  const medicationRow = page.getByRole('button', { name: /^Metformin/ });
  await openBlankReview(page);
  await fillTypicalMedication(page);
  await pressButton(page, 'Save');
  await expect(medicationRow).toHaveAccessibleName(
    / 18 days left, Runs out 28 Jan, Reorder 21 Jan/,
  );

  await openPreview(page, { today: '2027-01-20' });

  await expect(medicationRow).toHaveAccessibleName(/ 8 days left, Runs out 28 Jan, Reorder 21 Jan/);
});

for (const colorScheme of ['light', 'dark'] as const) {
  test(`the QR code in a ${colorScheme} screenshot decodes to the saved code`, async ({ page }) => {
    await page.emulateMedia({ colorScheme });
    await openBlankReview(page);
    await fillTypicalMedication(page);
    await pressButton(page, /^Script details/);
    await fillField(page, 'Code', CODE);
    await fillField(page, 'Repeats left', '5');
    await pressButton(page, 'Save');
    await pressButton(page, /^Metformin/);
    await pressButton(page, 'Show code');
    await page.getByRole('img', { name: /^QR code/ }).waitFor();

    const { data, width, height } = PNG.sync.read(await page.screenshot());

    expect(jsQR(new Uint8ClampedArray(data), width, height)?.data).toBe(CODE);
  });
}
