import type { Page } from '@playwright/test';

import { defineState } from '../defineState';
import { chooseOption } from '../medicationSteps';
import { expectText, openPreview, pressButton } from '../preview';

async function openSavedTrip(page: Page, name: RegExp) {
  await openPreview(page, { scenario: 'trips' });
  await pressButton(page, name);
}

async function scrollToText(page: Page, text: string) {
  await page
    .getByText(text)
    .last()
    .evaluate(element => element.scrollIntoView());
}

defineState('trip-no-dates', async page => {
  await openPreview(page, { scenario: 'freeLimit' });
  await pressButton(page, /^Plan a trip/);
});

defineState('trip-short', async page => {
  await openPreview(page, { scenario: 'subscribedCarer' });
  await pressButton(page, /^Plan a trip/);
  await pressButton(page, /^Leaving/);
  await chooseOption(page, 'Monday 25 January');
  await pressButton(page, /^Back home/);
  await pressButton(page, 'Next month');
  await chooseOption(page, 'Sunday 7 February');
  await expectText(page, 'will be short');
});

defineState('trip-steps', async page => {
  await openSavedTrip(page, /^Trip, .* Jan to/);
  await scrollToText(page, 'Needs a new script first');
});

defineState('trip-distant', async page => {
  await openSavedTrip(page, /^Trip, .* Apr to/);
  await scrollToText(page, 'Collect before you go');
});

defineState('trip-travellers', async page => {
  await openSavedTrip(page, /^Trip, .* Jan to/);
  await pressButton(page, /^Who’s going/);
});

defineState('trip-on-home', async page => {
  await openPreview(page, { scenario: 'trips' });
  await scrollToText(page, 'Plan a trip');
});

defineState('trip-past', async page => {
  await openPreview(page, { scenario: 'trips' });
  await pressButton(page, /^Plan a trip/);
  await scrollToText(page, 'Past trips');
});
