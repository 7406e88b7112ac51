import type { Page } from '@playwright/test';

import { SAMPLE_TEXTS } from '../../dev/samples/sampleLinks';
import { defineState } from '../defineState';
import { openMedicationDetail } from '../medicationSteps';
import { expectText, fillField, openTab, pressButton } from '../preview';

const CHECK_STATES = [
  ['active', { 'scriptPages.page': 'active' }, /^Active when checked/],
  ['offline', { 'connectivity.isConnected': 'false' }, /^Needs a connection/],
  ['refused', { 'scriptPages.failure': 'httpStatus' }, /its code may not work/],
  ['dispensed', { 'scriptPages.page': 'dispensed' }, /^Already dispensed/],
  ['cancelled', { 'scriptPages.page': 'cancelled' }, /this script was cancelled/],
] as const;

function scrollToText(page: Page, text: string | RegExp): Promise<void> {
  return page
    .getByText(text)
    .filter({ visible: true })
    .first()
    .evaluate(element => element.scrollIntoView({ block: 'center' }));
}

async function openScriptForm(page: Page, parameters: Record<string, string> = {}) {
  await openMedicationDetail(page, 'freeLimit', 'Atorvastatin', parameters);
  await openTab(page, 'Scripts');
  await pressButton(page, 'Add a script');
  await pressButton(page, /^Type it in/);
}

for (const [state, parameters, expectedText] of CHECK_STATES) {
  defineState(`script-check-${state}`, async page => {
    await openMedicationDetail(page, 'freeLimit', 'Atorvastatin', parameters);
    await pressButton(page, 'Show code');
    await pressButton(page, 'Check with eRx');
    await scrollToText(page, expectedText);
  });
}

defineState('script-invalid', async page => {
  await openMedicationDetail(page, 'freeLimit', 'Atorvastatin', { 'scriptPages.page': 'ceased' });
  await openTab(page, 'Scripts');
  await pressButton(page, 'Check with eRx');
  await expectText(page, 'No longer valid');
});

defineState('script-actions', async page => {
  await openMedicationDetail(page, 'freeLimit', 'Metformin');
  await openTab(page, 'Scripts');
  await pressButton(page, 'Move or delete');
  await expectText(page, 'Delete script');
});

defineState('script-move', async page => {
  await openMedicationDetail(page, 'subscribedCarer', 'Atorvastatin');
  await openTab(page, 'Scripts');
  await pressButton(page, 'Move or delete');
  await pressButton(page, /^Move to another medicine/);
  await expectText(page, 'Which medicine is it for?');
});

defineState('script-move-pickups', async page => {
  await openMedicationDetail(page, 'freeLimit', 'Atorvastatin');
  await pressButton(page, 'Record pickup');
  await pressButton(page, 'Save pickup');
  await pressButton(page, 'Dismiss');
  await openTab(page, 'Scripts');
  await pressButton(page, 'Move or delete');
  await pressButton(page, /^Move to another medicine/);
  await pressButton(page, /^Metformin/);
  await expectText(page, 'Move its pickup too?');
});

defineState('script-form-link', async page => {
  await openScriptForm(page);
  await fillField(page, 'Code', SAMPLE_TEXTS.repeatMessage);
  await scrollToText(page, /^This link is for/);
});

defineState('script-form-other-link', async page => {
  await openMedicationDetail(page, 'freeLimit', 'Atorvastatin', {
    'scriptPages.description': 'CHOLEXA TABLETS 40MG',
  });
  await openTab(page, 'Scripts');
  await pressButton(page, 'Edit script');
  await fillField(page, 'Code', SAMPLE_TEXTS.repeatMessage);
  await scrollToText(page, /^That link is for/);
});

defineState('script-form-dispensed', async page => {
  await openScriptForm(page, { 'scriptPages.page': 'dispensed' });
  await fillField(page, 'Code', SAMPLE_TEXTS.repeatMessage);
  await scrollToText(page, /has already been dispensed/);
});

defineState('script-form-date-without-year', async page => {
  await openScriptForm(page);
  await fillField(page, 'Script date', '14 Dec');
  await scrollToText(page, 'Mon 14 Dec 2026');
});

defineState('script-form-codeless', async page => {
  await openScriptForm(page);
  await scrollToText(page, 'Days between supplies');
});
