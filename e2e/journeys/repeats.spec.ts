import { expect, type Page } from '@playwright/test';

import { NEXT_REPEATS } from '../../dev/samples/sampleLinks';
import { expectText, openPreview, pressButton, test } from '../preview';

const MAX_TAP_COUNT = 15;

/** Counts the clicks that the page itself receives during `runSteps`. */
async function countTaps(page: Page, runSteps: () => Promise<void>): Promise<number> {
  const counter = await page.evaluateHandle(() => {
    const state = { tapCount: 0 };
    window.addEventListener('mousedown', () => state.tapCount++, { capture: true });
    return state;
  });
  await runSteps();
  return (await counter.jsonValue()).tapCount;
}

test('collecting six repeats and saving their next links takes at most 15 taps', async ({
  page,
}) => {
  await openPreview(page, { scenario: 'repeatsDue', 'clipboard.sampleName': 'nextRepeats' });

  const tapCount = await countTaps(page, async () => {
    await pressButton(page, /pharmacy run/i);
    await pressButton(page, 'Collect 6 items');
    for (let ticketNumber = 1; ticketNumber <= 6; ticketNumber++) {
      await expectText(page, `${ticketNumber} of 6`);
      await pressButton(page, 'Next');
    }
    await pressButton(page, 'Record 6 pickups');
    await pressButton(page, 'Paste the new messages');
    await pressButton(page, 'Save 6 repeats');
  });

  expect(tapCount).toBeLessThanOrEqual(MAX_TAP_COUNT);
  expect(tapCount).toBeGreaterThan(NEXT_REPEATS.length);
  await expectText(page, '6 repeats saved');
  await pressButton(page, /^Atorvastatin 40 mg, 35 days left/);
  await pressButton(page, 'Show code');
  await expectText(page, NEXT_REPEATS[0]!.code);
});

test('the toast of a recorded run is above the paste button', async ({ page }) => {
  await openPreview(page, { scenario: 'repeatsDue' });
  await pressButton(page, /pharmacy run/i);
  await pressButton(page, 'Already collected');
  await page.getByRole('radio', { name: 'Today' }).click();

  await pressButton(page, 'Record 6 pickups');

  await expect(async () => {
    const toastBox = await page.getByRole('status').boundingBox();
    const buttonBox = await page.getByRole('button', { name: /^Paste the new/ }).boundingBox();
    expect(toastBox!.y + toastBox!.height).toBeLessThanOrEqual(buttonBox!.y);
  }).toPass();
});
