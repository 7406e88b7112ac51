import type { Page } from '@playwright/test';

import { defineState } from '../defineState';
import { expectText, openPreview, pressButton } from '../preview';

/** Runs `injectFault` in the page against a filled database, then relaunches the app. */
async function relaunchWithFault(page: Page, injectFault: () => Promise<void>) {
  await openPreview(page, { scenario: 'freeLimit' });
  await page.evaluate(injectFault);
  await openPreview(page);
}

const deleteKey = () => window.preview.services.keyStore.deleteKey();

defineState('recovery-key-missing', async page => {
  await relaunchWithFault(page, deleteKey);
  await expectText(page, 'Your data can’t be unlocked');
});

defineState('recovery-start-again', async page => {
  await relaunchWithFault(page, deleteKey);
  await pressButton(page, 'Start again');
  await expectText(page, 'Erase and start again?');
});

defineState('recovery-undecryptable', async page => {
  await relaunchWithFault(page, () =>
    window.preview.services.keyStore.writeKey(new Uint8Array(32)),
  );
  await expectText(page, 'Your data can’t be read');
});

defineState('recovery-newer-version', async page => {
  await relaunchWithFault(page, () =>
    window.preview.services.sql.executeTransaction([{ sql: 'PRAGMA user_version = 99' }]),
  );
  await expectText(page, 'Update Daysworth');
});

defineState('recovery-keychain-unavailable', async page => {
  await openPreview(page, { scenario: 'freeLimit', 'keyStore.readKey': 'reject' });
  await expectText(page, 'Couldn’t unlock your data');
});

defineState('recovery-storage-unavailable', async page => {
  await openPreview(page, { scenario: 'empty', 'sql.selectRows': 'reject' });
  await pressButton(page, 'Still not opening?');
  await expectText(page, 'Start again');
});
