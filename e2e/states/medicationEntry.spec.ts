import type { Page } from '@playwright/test';

import { defineState } from '../defineState';
import {
  chooseDosageForm,
  chooseOption,
  chooseSuggestion,
  openBlankReview,
} from '../medicationSteps';
import { expectText, fillField, openPreview, pressButton } from '../preview';

async function fillListedMedication(page: Page): Promise<void> {
  await chooseSuggestion(page, 'lip', 'Lipitor');
  await chooseOption(page, '40 mg');
  await pressButton(page, 'Increase Bedtime');
  await fillField(page, 'Current stock', '24');
}

function scrollToButton(page: Page, name: RegExp): Promise<void> {
  return page.getByRole('button', { name }).evaluate(button => button.scrollIntoView());
}

defineState('entry-suggestions', async page => {
  await openBlankReview(page);
  await fillField(page, 'Name', 'lip');
});

defineState('entry-unlisted-name', async page => {
  await openBlankReview(page);
  await fillField(page, 'Name', 'Samplex compounded mixture from the hospital pharmacy');
});

defineState('entry-listed-medication', async page => {
  await openBlankReview(page);
  await fillListedMedication(page);
});

defineState('entry-unlisted-strength', async page => {
  await openBlankReview(page);
  await chooseSuggestion(page, 'nors', 'Norspan');
  await chooseOption(page, 'Other');
});

defineState('entry-collapsed-strengths', async page => {
  await openBlankReview(page);
  await chooseSuggestion(page, 'nors', 'Norspan');
  await chooseOption(page, '10 mcg/hour');
});

defineState('entry-dosage-form', async page => {
  await openBlankReview(page);
  await chooseDosageForm(page, 'Pen');
});

defineState('entry-script', async page => {
  await openPreview(page, { scenario: 'subscribedCarer' });
  await pressButton(page, 'Add medicine');
  await pressButton(page, /^Type it in/);
  await pressButton(page, /^Script details/);
  await pressButton(page, 'Same doctor and date as the last');
  await fillField(page, 'Repeats left', '5');
  await chooseOption(page, 'At the pharmacy');
  await scrollToButton(page, /^Script details/);
});

defineState('entry-repeats-required', async page => {
  await openBlankReview(page);
  await fillListedMedication(page);
  await pressButton(page, /^Script details/);
  await fillField(page, 'Quantity per supply', '30');
  await pressButton(page, 'Save');
  await expectText(page, 'Enter the repeats left, or 0 if there are none.');
});

defineState('entry-details', async page => {
  await openBlankReview(page);
  await fillListedMedication(page);
  await pressButton(page, /^More details/);
  await scrollToButton(page, /^More details/);
});

defineState('entry-another-strength', async page => {
  await openBlankReview(page);
  await fillListedMedication(page);
  await pressButton(page, /^Add another strength/);
  await expectText(page, 'Lipitor saved');
});
