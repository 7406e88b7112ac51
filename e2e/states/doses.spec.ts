import type { Page } from '@playwright/test';

import { defineState } from '../defineState';
import {
  chooseOption,
  openBlankReview,
  openMedicationDetail,
  chooseFrequency,
} from '../medicationSteps';
import { expectText, openPreview, openTab, pressButton, fillField } from '../preview';

async function openDose(page: Page) {
  await openMedicationDetail(page, 'freeLimit', 'Metformin');
  await pressButton(page, /^Dose/);
}

/** Saves a taper of 10 to 19 January, and opens it on 1 February. */
async function openFinishedTaper(page: Page) {
  await openBlankReview(page);
  await fillField(page, 'Name', 'Prednisolone');
  await fillField(page, 'Morning', '2');
  await fillField(page, 'Current stock', '20');
  await pressButton(page, 'Short course or taper');
  await pressButton(page, 'Add a dose change');
  await fillField(page, 'Change 1 starts', '15/1/27');
  await page.getByRole('textbox', { name: 'Morning' }).last().fill('1');
  await fillField(page, 'Last day', '19/1/27');
  await pressButton(page, 'Save');
  await expectText(page, 'Prednisolone saved');
  await openPreview(page, { today: '2027-02-01' });
  await pressButton(page, /^Prednisolone/);
}

defineState('dose-past-change', async page => {
  await openDose(page);
  await fillField(page, 'Morning', '1');
  await fillField(page, 'New dose starts', '6/1/27');
});

defineState('dose-frequency', async page => {
  await openDose(page);
  await pressButton(page, /How often$/);
});

defineState('dose-alternating', async page => {
  await openDose(page);
  await chooseFrequency(page, 'Alternating amounts');
  await page.getByRole('textbox', { name: 'Evening' }).last().fill('2');
});

defineState('dose-cycle-errors', async page => {
  await openDose(page);
  await chooseFrequency(page, 'Days on, days off');
  await fillField(page, 'Days on', '21');
  await pressButton(page, 'Save');
  await expectText(page, 'Check the marked fields.');
});

defineState('dose-months', async page => {
  await openMedicationDetail(page, 'freeLimit', 'Atorvastatin');
  await pressButton(page, /^Dose/);
  await chooseFrequency(page, 'Every few months');
  await fillField(page, 'Every', '1');
  await fillField(page, 'Date of the last dose', '9/1/27');
});

defineState('dose-past-due', async page => {
  await openBlankReview(page);
  await fillField(page, 'Name', 'Denosumab');
  await chooseFrequency(page, 'Every few months');
  await fillField(page, 'Morning', '1');
  await fillField(page, 'Current stock', '0');
  await fillField(page, 'Every', '6');
  await fillField(page, 'Date of a dose', '9/1/27');
  await chooseOption(page, 'Not yet');
});

defineState('dose-as-needed', async page => {
  await openMedicationDetail(page, 'subscribedCarer', 'Saline');
  await pressButton(page, /^Dose/);
});

defineState('dose-correction', async page => {
  await openDose(page);
  await pressButton(page, /How often$/);
  await page.getByRole('switch', { name: 'Also as needed' }).click();
  await fillField(page, 'Each extra dose', '1');
  await pressButton(page, 'Save');
  await pressButton(page, 'Dismiss');
  await openTab(page, 'History');
  await pressButton(page, /^Dose changed/);
});

defineState('dose-finished-course', openFinishedTaper);

defineState('dose-taper-history', async page => {
  await openFinishedTaper(page);
  await openTab(page, 'History');
});

defineState('dose-new-course', async page => {
  await openFinishedTaper(page);
  await pressButton(page, 'Start a new course');
});

defineState('dose-new-course-prompt', async page => {
  await openFinishedTaper(page);
  await pressButton(page, 'Record pickup');
  await fillField(page, 'Took home today', '30');
  await pressButton(page, 'Save pickup');
  await expectText(page, 'A new course of Prednisolone?');
});
