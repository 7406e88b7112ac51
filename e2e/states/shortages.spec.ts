import type { Page } from '@playwright/test';

import { defineState } from '../defineState';
import { chooseOption, openMedicationDetail, scrollToHeading } from '../medicationSteps';
import { expectText, fillField, openPreview, openTab, pressButton } from '../preview';

async function openDoseQuestion(page: Page): Promise<void> {
  await openMedicationDetail(page, 'shortages', 'Denosumab');
  await pressButton(page, 'Confirm this dose');
  await expectText(page, 'When was it, or will it be, taken?');
}

defineState('shortage-home', async page => {
  await openPreview(page, { scenario: 'shortages' });
  await scrollToHeading(page, 'Needs attention');
});

defineState('shortage-home-missed-dose', async page => {
  await openPreview(page, { scenario: 'shortages' });
  await page.getByRole('button', { name: /^Confirm this dose/ }).scrollIntoViewIfNeeded();
});

defineState('shortage-dose-overdue', async page => {
  await openMedicationDetail(page, 'shortages', 'Adalimumab');
  await expectText(page, 'By our count, there wasn’t enough');
});

defineState('shortage-ran-out', async page => {
  await openMedicationDetail(page, 'shortages', 'Perindopril');
  await expectText(page, 'If you have collected more since');
});

defineState('shortage-use-by', async page => {
  await openMedicationDetail(page, 'shortages', 'Adrenaline');
  await expectText(page, 'Use by Sun 31 Jan');
});

defineState('shortage-question-after-pickup', async page => {
  await openPreview(page, { scenario: 'shortages' });
  await pressButton(page, "I've collected it, Adalimumab");
  await fillField(page, 'Pickup date', '10/01/2027');
  await pressButton(page, 'Save pickup');
  await expectText(page, 'When was it, or will it be, taken?');
});

defineState('shortage-question-answered', async page => {
  await openDoseQuestion(page);
  await chooseOption(page, 'Another day');
  await fillField(page, 'Date of the dose', '5/1/2027');
  await expectText(page, 'It came from this stock');
});

defineState('shortage-answer-in-history', async page => {
  await openDoseQuestion(page);
  await chooseOption(page, 'Today');
  await pressButton(page, 'Save');
  await pressButton(page, 'Dismiss');
  await openTab(page, 'History');
  await pressButton(page, /^Dose taken/);
  await expectText(page, 'Remove this answer');
});

defineState('shortage-pack-size', async page => {
  await openPreview(page, { scenario: 'shortages' });
  await openTab(page, 'Visit Prep');
  await expectText(page, 'How much Sertraline is in each repeat?');
});
