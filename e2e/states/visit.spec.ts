import type { Page } from '@playwright/test';

import { defineState } from '../defineState';
import { expectText, openPreview, openTab, pressButton } from '../preview';

async function openVisitPrep(page: Page, parameters: Parameters<typeof openPreview>[1]) {
  await openPreview(page, parameters);
  await openTab(page, 'Visit Prep');
}

defineState('visit-no-medicines', async page => {
  await openVisitPrep(page, { scenario: 'empty' });
  await expectText(page, 'No current medicines');
});

defineState('visit-no-date', async page => {
  await openVisitPrep(page, { scenario: 'subscribedCarer' });
  await expectText(page, 'Choose a date');
});

defineState('visit-calendar', async page => {
  await openVisitPrep(page, { scenario: 'freeLimit' });
  await pressButton(page, /^Appointment/);
  await expectText(page, 'Appointment date');
});

defineState('visit-filled', async page => {
  await openVisitPrep(page, { scenario: 'subscribedCarer' });
  await pressButton(page, /^Appointment/);
  await page.getByRole('dialog').getByText('30', { exact: true }).click();
  await expectText(page, 'scripts to ask for');
});

defineState('visit-nothing-to-renew', async page => {
  await openVisitPrep(page, { scenario: 'freeLimit' });
  await expectText(page, 'Nothing to renew');
});

defineState('visit-exporting', async page => {
  await openVisitPrep(page, { scenario: 'medicationList', 'pdf.createPdf': 'hang' });
  await pressButton(page, 'Export PDF');
  await expectText(page, 'Making PDF');
});

defineState('visit-export-failed', async page => {
  await openVisitPrep(page, { scenario: 'medicationList', 'pdf.createPdf': 'reject' });
  await pressButton(page, 'Export PDF');
  await expectText(page, 'Couldn’t make the PDF');
});

defineState('visit-overdue', async page => {
  await openPreview(page, { scenario: 'subscribedCarer' });
  await openVisitPrep(page, { today: '2027-02-05' });
  await expectText(page, 'Book now');
});

defineState('visit-trip', async page => {
  await openVisitPrep(page, { scenario: 'trips' });
  await expectText(page, /New script needed for the 17\sJan trip/);
});
