import type { Page } from '@playwright/test';

import { openBoxTab } from '../boxSteps';
import { defineState } from '../defineState';
import { chooseOption, openMedicationDetail } from '../medicationSteps';
import { expectText, fillField, openTab, pressButton } from '../preview';

async function openUpdate(page: Page): Promise<void> {
  await openBoxTab(page, { scenario: 'boxDoseRaised' });
  await pressButton(page, 'Update the box');
}

async function submitStrength(page: Page): Promise<void> {
  await pressButton(page, 'More actions');
  await pressButton(page, 'Edit medicine');
  await fillField(page, 'Strength', '10 mg');
  await pressButton(page, 'Save');
}

async function editStrength(page: Page): Promise<void> {
  await openMedicationDetail(page, 'boxDoseRaised', 'Perindopril');
  await submitStrength(page);
}

async function chooseNewStrength(page: Page): Promise<void> {
  await editStrength(page);
  await page.getByRole('radio', { name: /^It’s a new strength/ }).click();
}

async function saveNewStrength(page: Page): Promise<void> {
  await chooseNewStrength(page);
  await fillField(page, 'Stock of 10 mg', '60');
  await pressButton(page, 'Save new strength');
  await openTab(page, 'History');
}

defineState('box-update-card', async page => {
  await openMedicationDetail(page, 'boxDoseRaised', 'Perindopril');
  await expectText(page, /^The box is missing some tablets, and/);
});

defineState('box-update-move-offer', async page => {
  await openUpdate(page);
  await expectText(page, 'Move tablets forward');
});

defineState('box-update-move-step', async page => {
  await openUpdate(page);
  await pressButton(page, 'Start');
  await expectText(page, 'Moving 8 tablets forward');
});

defineState('box-skipped', async page => {
  await openBoxTab(page, { scenario: 'boxShortfall' });
  await pressButton(page, /^Fill day is tomorrow/);
  await pressButton(page, 'Skip this fill');
  await expectText(page, 'Fill skipped');
  await openBoxTab(page, { today: '2027-01-12' });
  await expectText(page, 'Fill the remaining days');
});

defineState('box-pack-size', async page => {
  await openBoxTab(page, { scenario: 'boxDoseRaised' });
  await pressButton(page, /^Next fill/);
  await expectText(page, 'Add the pack size');
});

defineState('strength-question', async page => {
  await editStrength(page);
  await expectText(page, 'It corrects a mistake');
});

defineState('strength-count', async page => {
  await chooseNewStrength(page);
  await expectText(page, 'Stock of 10 mg');
});

defineState('strength-supplies', async page => {
  await openMedicationDetail(page, 'boxShortfall', 'Atorvastatin');
  await pressButton(page, 'More actions');
  await pressButton(page, 'Add owing');
  await fillField(page, 'The pharmacy owes you', '20');
  await pressButton(page, 'Save');
  await pressButton(page, 'Dismiss');
  await submitStrength(page);
  await chooseOption(page, 'It’s a new strength');
  await expectText(page, 'Tick any that are already for 10 mg');
});

defineState('strength-history', async page => {
  await saveNewStrength(page);
  await expectText(page, 'Strength changed');
});

defineState('strength-count-removal', async page => {
  await saveNewStrength(page);
  await pressButton(page, 'Dismiss');
  await pressButton(page, /^Counted.*60/);
  await page.getByText(/^Removing this count goes back to/).scrollIntoViewIfNeeded();
});

defineState('strength-cell', async page => {
  await saveNewStrength(page);
  await openBoxTab(page, {});
  await pressButton(page, /^Monday 11 January, Morning/);
  await expectText(page, 'The old strength');
});

defineState('box-use-by-grid', async page => {
  await openBoxTab(page, { scenario: 'boxUseBy' });
  await expectText(page, /is past its use-by date from Wed\s13\sJan/);
});

defineState('box-use-by-cell', async page => {
  await openBoxTab(page, { scenario: 'boxUseBy' });
  await pressButton(page, /^Wednesday 13 January, Morning/);
  await expectText(page, 'Past its use-by date on this day');
});

defineState('box-use-by-step', async page => {
  await openBoxTab(page, { scenario: 'boxUseBy' });
  await pressButton(page, 'Update the box');
  await pressButton(page, 'Start');
  await expectText(page, /^These would be past their use-by date/);
});
