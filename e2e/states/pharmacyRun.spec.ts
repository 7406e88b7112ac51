import type { Page } from '@playwright/test';

import type { ScenarioName } from '../../dev/scenarios/loadScenario';
import { defineState } from '../defineState';
import { expectText, fillField, openPreview, pressButton } from '../preview';

async function openPharmacyRun(page: Page, scenario: ScenarioName): Promise<void> {
  await openPreview(page, { scenario });
  await pressButton(page, /pharmacy run/);
}

async function openReview(page: Page): Promise<void> {
  await pressButton(page, 'Already collected');
  await expectText(page, 'What came home?');
}

defineState('pharmacy-run', async page => {
  await openPharmacyRun(page, 'subscribedCarer');
  await expectText(page, 'Due now');
});

defineState('pharmacy-run-upcoming', async page => {
  await openPharmacyRun(page, 'subscribedCarer');
  await page.getByRole('checkbox').last().click();
});

defineState('pharmacy-run-nothing-due', async page => {
  await openPharmacyRun(page, 'freeLimit');
  await openReview(page);
  await pressButton(page, 'Record 2 pickups');
  await pressButton(page, 'Dismiss');
  await pressButton(page, 'Not now');
  await pressButton(page, /pharmacy run/);
  await expectText(page, 'Nothing to collect this week');
});

defineState('pharmacy-counter-code', async page => {
  await openPharmacyRun(page, 'subscribedCarer');
  await pressButton(page, /^Collect \d/);
  await expectText(page, 'Repeats left');
});

defineState('pharmacy-counter-owing', async page => {
  await openPharmacyRun(page, 'freeLimit');
  await pressButton(page, /^Collect \d/);
  await pressButton(page, 'Next');
  await expectText(page, 'The pharmacy owes you 10 tablets');
});

defineState('pharmacy-counter-review', async page => {
  await openPharmacyRun(page, 'lapsedSubscription');
  await openReview(page);
});

defineState('pharmacy-counter-quantities', async page => {
  await openPharmacyRun(page, 'freeLimit');
  await openReview(page);
  await pressButton(page, /^Change amount/);
  await fillField(page, 'Still owed', '10');
  await expectText(page, 'I took home 20');
});

defineState('pharmacy-run-locations', async page => {
  await openPharmacyRun(page, 'scriptLocations');
  await expectText(page, 'Kept at the pharmacy');
});

defineState('pharmacy-run-order', async page => {
  await openPharmacyRun(page, 'scriptLocations');
  await page.getByRole('button', { name: /^Ordered, or not/ }).scrollIntoViewIfNeeded();
});

defineState('pharmacy-run-text', async page => {
  await openPharmacyRun(page, 'scriptLocations');
  await pressButton(page, /^Text /);
  await page.getByRole('switch', { name: /^Include eScript links/ }).click();
});

defineState('pharmacy-run-pharmacy-form', async page => {
  await openPharmacyRun(page, 'freeLimit');
  await pressButton(page, /^Add a pharmacy/);
  await fillField(page, 'Phone number', '5550');
  await pressButton(page, 'Save');
});

defineState('pharmacy-run-snooze-form', async page => {
  await openPharmacyRun(page, 'freeLimit');
  await pressButton(page, /^Ordered, or not/);
});

defineState('pharmacy-run-snoozed', async page => {
  await openPharmacyRun(page, 'freeLimit');
  await pressButton(page, /^Ordered, or not/);
  await page
    .getByRole('dialog')
    .getByRole('checkbox', { name: /^Atorvastatin/ })
    .click();
  await pressButton(page, 'Quieten reminders');
  await pressButton(page, 'Dismiss');
});

defineState('pharmacy-counter-request-list', async page => {
  await openPharmacyRun(page, 'scriptLocations');
  await pressButton(page, /^Collect \d/);
  await pressButton(page, 'Next');
  await expectText(page, 'Ask for these');
});

defineState('pharmacy-counter-next-codes', async page => {
  await openPharmacyRun(page, 'freeLimit');
  await openReview(page);
  await pressButton(page, 'Record 2 pickups');
  await pressButton(page, 'Dismiss');
});
