import type { Page } from '@playwright/test';

import { defineState } from '../defineState';
import { expectText, openPreview, openTab, pressButton } from '../preview';

async function openChoice(page: Page) {
  await openPreview(page, { scenario: 'duplicates' });
  await pressButton(page, /^2 medicines are listed twice/);
  await expectText(page, 'Which one is right?');
}

defineState('duplicates-task', async page => {
  await openPreview(page, { scenario: 'duplicates' });
  await expectText(page, '2 medicines are listed twice');
});

defineState('duplicates-box', async page => {
  await openPreview(page, { scenario: 'duplicates' });
  await openTab(page, 'Box');
  await expectText(page, '2 medicines are listed twice');
});

defineState('duplicates-choice-required', async page => {
  await openChoice(page);
  await pressButton(page, 'Confirm');
  await expectText(page, 'Choose one, or keep both.');
});

defineState('duplicates-chosen', async page => {
  await openChoice(page);
  await page.getByRole('radio', { name: /^Atorvastatin/ }).click();
  await expectText(page, 'Its script moves to the one you keep.');
});

defineState('duplicates-fill', async page => {
  await openPreview(page, { scenario: 'duplicates' });
  await openTab(page, 'Box');
  await pressButton(page, 'Update the box');
  await expectText(page, 'Which one is right?');
});
