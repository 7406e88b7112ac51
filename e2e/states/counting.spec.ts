import type { Page } from '@playwright/test';

import { defineState } from '../defineState';
import {
  chooseOption,
  fillTypicalMedication,
  openBlankReview,
  openMedicationDetail,
  scrollToHeading,
} from '../medicationSteps';
import { expectText, fillField, openPreview, openTab, pressButton } from '../preview';

function markTaken(page: Page, name: string): Promise<void> {
  return page.getByRole('checkbox', { name, exact: true }).click();
}

/** By 14 February, Atorvastatin and Metformin have run out. */
async function openAfterRunOut(page: Page): Promise<void> {
  await openPreview(page, { scenario: 'freeLimit' });
  await openPreview(page, { today: '2027-02-14' });
}

defineState('count-all', async page => {
  await openPreview(page, { scenario: 'subscribedCarer' });
  await pressButton(page, /^Count all medicines/);
});

defineState('count-all-answered', async page => {
  await openPreview(page, { scenario: 'freeLimit' });
  await pressButton(page, /^Count all medicines/);
  await markTaken(page, 'Morning');
  await fillField(page, 'Metformin 500 mg', '27');
});

defineState('count-in-review', async page => {
  await openBlankReview(page);
  await fillTypicalMedication(page);
  await markTaken(page, 'Morning');
  await scrollToHeading(page, 'Dose');
});

defineState('count-use-by', async page => {
  await openMedicationDetail(page, 'subscribedCarer', 'Insulin');
  await pressButton(page, /^In stock/);
  await fillField(page, 'Use by', '05/27');
});

defineState('pickup-at-zero', async page => {
  await openAfterRunOut(page);
  await pressButton(page, /^Atorvastatin/);
  await pressButton(page, 'Record pickup');
});

defineState('pickup-at-zero-owing', async page => {
  await openAfterRunOut(page);
  await pressButton(page, /^Metformin/);
  await pressButton(page, 'Mark collected');
});

defineState('pickup-at-zero-counter', async page => {
  await openAfterRunOut(page);
  await pressButton(page, /pharmacy run/);
  await pressButton(page, 'Already collected');
  await expectText(page, 'When did you collect it?');
});

defineState('pickup-recent-in-containers', async page => {
  await openMedicationDetail(page, 'subscribedCarer', 'Budesonide');
  await pressButton(page, 'Record pickup');
  await pressButton(page, 'Save pickup');
  await pressButton(page, 'Dismiss');
  await pressButton(page, 'Record pickup');
  await pressButton(page, /Enter Took home today in inhalers/);
  await expectText(page, 'A pickup is already recorded');
});

defineState('pickup-moved-before-count', async page => {
  await openMedicationDetail(page, 'freeLimit', 'Metformin');
  await openTab(page, 'History');
  await pressButton(page, /^Picked up/);
  await fillField(page, 'Date', '28/12/2026');
  await chooseOption(page, 'No, it didn’t');
});

async function countWithClockAhead(page: Page): Promise<void> {
  await openPreview(page, { scenario: 'freeLimit' });
  await openPreview(page, { today: '2028-01-10' });
  await pressButton(page, /^Count all medicines/);
  await fillField(page, 'Atorvastatin 40 mg', '30');
  await fillField(page, 'Metformin 500 mg', '27');
  await pressButton(page, 'Save 2 counts');
  await expectText(page, '2 medicines counted');
  await openPreview(page);
  await pressButton(page, '2 entries are dated after today');
  await expectText(page, 'Move them to today');
}

defineState('home-future-entries', countWithClockAhead);

defineState('home-future-entries-arrived', async page => {
  await countWithClockAhead(page);
  await openPreview(page, { today: '2028-01-12' });
  await pressButton(page, '2 entries may have the wrong date');
  await expectText(page, 'Keep these dates');
});
