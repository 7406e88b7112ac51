import type { Page } from '@playwright/test';

import { defineState } from '../defineState';
import { expectText, openPreview, openTab } from '../preview';

async function relaunchLocked(page: Page, fakeOptions: Record<string, string>): Promise<void> {
  await openPreview(page, { scenario: 'empty' });
  await openTab(page, 'Settings');
  await page.getByRole('switch', { name: /^Biometric lock/ }).click();
  await page.getByRole('switch', { name: /^Biometric lock/, checked: true }).waitFor();
  await openPreview(page, fakeOptions);
}

defineState('lock', async page => {
  await relaunchLocked(page, { 'biometrics.result': 'cancelled' });
  await expectText(page, 'Daysworth is locked');
});

defineState('lock-failed', async page => {
  await relaunchLocked(page, { 'biometrics.result': 'failed' });
  await expectText(page, 'Couldn’t confirm it’s you');
});

defineState('lock-biometrics-unavailable', async page => {
  await relaunchLocked(page, { 'biometrics.result': 'cancelled', 'biometrics.method': 'passcode' });
  await expectText(page, 'aren’t available');
});
