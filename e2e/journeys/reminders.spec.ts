import { expect, type Page } from '@playwright/test';

import { openPreview, pressButton, test } from '../preview';
import { addFirstMedication } from '../reminderSteps';

function expectFirstReminderAt(page: Page, instant: string): Promise<void> {
  return expect
    .poll(() => page.evaluate(() => window.preview.services.reminders.scheduledItems[0]?.fireAt))
    .toBe(Date.parse(instant));
}

test('reminders move to the local 08:00 after a change of time zone', async ({ browser, page }) => {
  await addFirstMedication(page);
  await pressButton(page, /^Turn on reminders/);
  await expectFirstReminderAt(page, '2027-01-21T08:00+11:00');

  const perthPage = await browser.newPage({
    timezoneId: 'Australia/Perth',
    storageState: await page.context().storageState(),
  });
  await openPreview(perthPage);

  await expectFirstReminderAt(perthPage, '2027-01-21T08:00+08:00');
  await perthPage.close();
});
