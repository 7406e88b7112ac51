import type { Page } from '@playwright/test';

import type { ScenarioName } from '../../dev/scenarios/loadScenario';
import { defineState } from '../defineState';
import { expectText, fillField, openPreview, pressButton } from '../preview';

const LONG_NAME =
  'Great-aunt Wilhelmina Alexandra Featherstonehaugh-Cholmondeley of Upper Ferntree';

async function openProfiles(page: Page, scenario: ScenarioName): Promise<void> {
  await openPreview(page, { scenario });
  await pressButton(page, /Switch profile/);
  await pressButton(page, 'Manage profiles');
  await expectText(page, 'of 5 profiles');
}

async function addProfile(page: Page, name: string): Promise<void> {
  await pressButton(page, 'Add a profile');
  await fillField(page, 'Name', name);
  await pressButton(page, 'Save');
  await pressButton(page, 'Dismiss');
}

defineState('profile-switcher', async page => {
  await openPreview(page, { scenario: 'subscribedCarer' });
  await pressButton(page, /Switch profile/);
  await expectText(page, 'Whose medicines?');
});

defineState('profile-switcher-long-name', async page => {
  await openProfiles(page, 'subscribedCarer');
  await addProfile(page, LONG_NAME);
  await pressButton(page, 'Back');
  await expectText(page, 'Add your first medicine');
});

defineState('home-read-only', async page => {
  await openPreview(page, { scenario: 'lapsedSubscription' });
  await pressButton(page, /Switch profile/);
  await page.getByRole('radio', { name: /^Mum/ }).click();
  await expectText(page, 'This profile is read-only');
});

defineState('profiles-free', page => openProfiles(page, 'freeLimit'));

defineState('profiles-filled', page => openProfiles(page, 'subscribedCarer'));

defineState('profiles-limit', async page => {
  await openProfiles(page, 'subscribedCarer');
  await addProfile(page, 'Nan');
  await addProfile(page, LONG_NAME);
  await pressButton(page, 'Add a profile');
  await expectText(page, 'You can have up to 5 profiles');
});

defineState('profiles-name-error', async page => {
  await openProfiles(page, 'subscribedCarer');
  await pressButton(page, 'Add a profile');
  await pressButton(page, 'Save');
  await expectText(page, 'Enter a name');
});

defineState('profiles-edit', async page => {
  await openProfiles(page, 'subscribedCarer');
  await pressButton(page, /^Mum/);
  await expectText(page, 'Edit profile');
});

defineState('profiles-edit-read-only', async page => {
  await openProfiles(page, 'lapsedSubscription');
  await pressButton(page, /^Mum/);
  await expectText(page, 'This profile is read-only');
});

defineState('profiles-delete', async page => {
  await openProfiles(page, 'subscribedCarer');
  await pressButton(page, /^Mum/);
  await pressButton(page, 'Delete profile');
  await expectText(page, 'Delete Mum’s profile?');
});
