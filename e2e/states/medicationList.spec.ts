import type { Page } from '@playwright/test';

import { defineState } from '../defineState';
import { expectText, fillField, openPreview, openTab, pressButton } from '../preview';

async function openList(page: Page, parameters: Parameters<typeof openPreview>[1] = {}) {
  await openPreview(page, { scenario: 'medicationList', ...parameters });
  await pressButton(page, 'Medicine list');
}

function scrollToText(page: Page, text: string): Promise<void> {
  const locator = page.getByText(text, { exact: true }).filter({ visible: true }).first();
  return locator.evaluate(element => element.scrollIntoView());
}

/** Pauses every medication, and reopens the app three days later. */
async function returnFromPause(page: Page, lastPausedDay: string) {
  await openPreview(page, { scenario: 'freeLimit' });
  await pressButton(page, /^Pause all medicines/);
  await fillField(page, 'Last paused day', lastPausedDay);
  await pressButton(page, 'Save pause');
  await expectText(page, 'Pause saved');
  await openPreview(page, { today: '2027-01-13' });
}

defineState('list-filled', async page => {
  await openList(page);
  await expectText(page, 'Margaret Citizen');
});

defineState('list-strengths-and-contacts', async page => {
  await openList(page);
  await scrollToText(page, 'Warfarin 1 mg');
});

defineState('list-no-details', async page => {
  await openList(page, { scenario: 'freeLimit' });
  await expectText(page, 'Not recorded');
});

defineState('list-no-medications', async page => {
  await openList(page, { scenario: 'empty' });
  await expectText(page, 'No current medicines');
});

defineState('list-directions', async page => {
  await openList(page);
  await pressButton(page, /^Atorvastatin/);
  await expectText(page, 'What it’s for');
});

defineState('list-name-prompt', async page => {
  await openList(page, { scenario: 'freeLimit' });
  await pressButton(page, 'Share text');
  await expectText(page, 'Whose medicines are these?');
});

defineState('list-exporting', async page => {
  await openList(page, { scenario: 'threeLongNames', 'pdf.createPdf': 'hang' });
  await pressButton(page, 'Export PDF');
  await expectText(page, 'Making PDF');
});

defineState('list-export-failed', async page => {
  await openList(page, { 'pdf.createPdf': 'reject' });
  await pressButton(page, 'Export PDF');
  await expectText(page, 'Couldn’t make the PDF');
});

defineState('list-chart', async page => {
  await openList(page);
  await openTab(page, 'Week chart');
  await scrollToText(page, 'Week chart');
});

defineState('list-changes', async page => {
  await openList(page);
  await openTab(page, 'Changes');
  await scrollToText(page, 'Changes');
});

defineState('list-no-changes', async page => {
  await openList(page, { scenario: 'empty' });
  await openTab(page, 'Changes');
  await expectText(page, 'No recent changes');
});

defineState('list-details', async page => {
  await openList(page);
  await pressButton(page, 'Edit');
  await expectText(page, 'Personal details');
});

defineState('list-details-errors', async page => {
  await openList(page, { scenario: 'empty' });
  await pressButton(page, 'Edit');
  await pressButton(page, 'Add a contact');
  await fillField(page, 'Phone, Contact 1', 'mobile');
  await pressButton(page, 'Save');
  await expectText(page, 'Enter a phone number');
});

defineState('pause-review-offer', async page => {
  await returnFromPause(page, '12/01/2027');
  await scrollToText(page, 'Review medicines');
});

defineState('pause-review', async page => {
  await returnFromPause(page, '');
  await pressButton(page, 'Resume');
  await page.getByRole('radio', { name: 'Stopped, Metformin 500 mg' }).click();
  await page.getByRole('radio', { name: 'Changed, Atorvastatin 40 mg' }).click();
  await pressButton(page, 'Back');
  await expectText(page, '2 of 3 checked');
});

defineState('archive-period-sheet', async page => {
  await openPreview(page, { scenario: 'subscribedCarer' });
  await openPreview(page, { today: '2027-01-12' });
  await pressButton(page, /^Archived/);
  await pressButton(page, /^Pantoprazole/);
  await pressButton(page, 'Restore from archive');
  await pressButton(page, 'Restore');
  await openTab(page, 'History');
  await pressButton(page, /^Archived.* to /);
  await expectText(page, 'Last archived day');
});
