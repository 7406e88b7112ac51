import type { Page } from '@playwright/test';

import { confirmSteps, openBoxTab, startGuidedFill } from '../boxSteps';
import { defineState } from '../defineState';
import { expectText, fillField, pressButton } from '../preview';

async function openSetup(page: Page, nextCount: number): Promise<void> {
  await openBoxTab(page, { scenario: 'empty' });
  await pressButton(page, 'Set up box');
  await confirmSteps(page, nextCount);
}

async function openFillStep(page: Page, confirmedCount: number): Promise<void> {
  await openBoxTab(page, { scenario: 'boxShortfall' });
  await startGuidedFill(page);
  await confirmSteps(page, confirmedCount);
}

async function openOption(page: Page, name: RegExp): Promise<void> {
  await pressButton(page, 'Box options');
  await pressButton(page, name);
}

async function excludeBoxedMedication(page: Page): Promise<void> {
  await openBoxTab(page, { scenario: 'subscribedCarer' });
  await openOption(page, /^Choose medicines/);
  await page.getByRole('switch', { name: /^Metformin/ }).click();
  await pressButton(page, 'Close');
  await page.getByRole('dialog').waitFor({ state: 'detached' });
}

defineState('box-none', async page => {
  await openBoxTab(page, { scenario: 'empty' });
  await expectText(page, 'Set up your dosette box');
});

defineState('box-setup-length', async page => {
  await openSetup(page, 0);
  await page.getByRole('radio', { name: /^28 days/ }).click();
});

defineState('box-setup-slots', async page => {
  await openSetup(page, 1);
  await page.getByRole('checkbox', { name: 'Midday' }).click();
});

defineState('box-setup-start-date', async page => {
  await openSetup(page, 2);
  await expectText(page, 'Which day does it start on?');
});

defineState('box-nothing-to-box', async page => {
  await openSetup(page, 2);
  await pressButton(page, 'Save box');
  await expectText(page, 'Nothing to put in the box');
});

defineState('box-fill-due', async page => {
  await openBoxTab(page, { scenario: 'boxShortfall' });
  await expectText(page, 'Not filled yet');
});

defineState('box-filled', async page => {
  await openBoxTab(page, { scenario: 'subscribedCarer' });
  await expectText(page, /^Next fill/);
});

defineState('box-transposed', async page => {
  await openBoxTab(page, { scenario: 'subscribedCarer' });
  await pressButton(page, 'Turn the grid');
});

defineState('box-cell', async page => {
  await excludeBoxedMedication(page);
  await pressButton(page, /^Monday 11 January, Morning/);
  await expectText(page, 'Monday Morning');
});

defineState('box-options', async page => {
  await openBoxTab(page, { scenario: 'subscribedCarer' });
  await pressButton(page, 'Box options');
  await expectText(page, 'Remove box');
});

defineState('box-dose-changed', async page => {
  await excludeBoxedMedication(page);
  await expectText(page, 'The box needs updating');
});

defineState('box-update-step', async page => {
  await excludeBoxedMedication(page);
  await pressButton(page, 'Update the box');
  await pressButton(page, 'Start');
  await expectText(page, 'Take ½ out of Sun–Thu Morning');
});

defineState('box-readiness-short', async page => {
  await openBoxTab(page, { scenario: 'boxShortfall' });
  await pressButton(page, /^Fill day is tomorrow/);
  await expectText(page, 'Packs to gather');
});

defineState('box-readiness-ready', async page => {
  await openBoxTab(page, { scenario: 'boxShortfall' });
  await openOption(page, /^Choose medicines/);
  await page.getByRole('switch', { name: /^Atorvastatin/ }).click();
  await pressButton(page, 'Close');
  await pressButton(page, /^Fill day is tomorrow/);
  await expectText(page, 'Packs to gather');
});

defineState('box-preparation-early', async page => {
  await openBoxTab(page, { scenario: 'subscribedCarer' });
  await pressButton(page, /^Next fill/);
  await pressButton(page, 'Start guided fill early');
  await expectText(page, 'Before you start');
});

defineState('box-preparation-late', async page => {
  await openBoxTab(page, { scenario: 'boxShortfall' });
  await openBoxTab(page, { today: '2027-01-13' });
  await pressButton(page, 'Start guided fill');
  await expectText(page, 'Past days stay empty');
});

defineState('box-step-short', async page => {
  await openFillStep(page, 0);
  await expectText(page, 'Put 1 in Mon–Thu Bedtime');
});

defineState('box-step', async page => {
  await openFillStep(page, 1);
  await expectText(page, 'Put ½ in Mon–Sun Morning');
});

defineState('box-step-28-days', async page => {
  await openBoxTab(page, { scenario: 'boxShortfall' });
  await openOption(page, /^Edit box/);
  await page.getByRole('radio', { name: /^28 days/ }).click();
  await confirmSteps(page, 2);
  await pressButton(page, 'Save box');
  await startGuidedFill(page);
  await confirmSteps(page, 2);
  await expectText(page, 'Put 2 in Tue Morning');
});

defineState('box-fill-in-progress', async page => {
  await openFillStep(page, 2);
  await expectText(page, '3 of 3');
  await pressButton(page, 'Back');
  await expectText(page, 'Continue guided fill');
});

defineState('box-recount', async page => {
  await openFillStep(page, 3);
  await fillField(page, 'Metformin 500 mg', 'forty');
  await pressButton(page, 'Save counts');
  await expectText(page, /^Enter a number/);
});

defineState('box-summary', async page => {
  await openFillStep(page, 3);
  await pressButton(page, 'Skip recount');
  await expectText(page, 'Done, but it needs a top-up');
});
