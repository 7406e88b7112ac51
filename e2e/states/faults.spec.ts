import type { Page } from '@playwright/test';

import { defineState } from '../defineState';
import { expectText, fillField, openPreview, openTab, pressButton } from '../preview';
import { relaunchWithSync } from '../sync';

/** Overwrites the payload of the first live row of each of `tables`, then relaunches the app. */
async function relaunchWithDamage(page: Page, tables: string[]) {
  await openPreview(page, { scenario: 'freeLimit' });
  const statements = tables.map(table => ({
    sql: `UPDATE ${table} SET payload = x'00' WHERE rowid = (SELECT min(rowid) FROM ${table} WHERE NOT is_deleted)`,
  }));
  await page.evaluate(items => window.preview.services.sql.executeTransaction(items), statements);
  await openPreview(page);
}

async function confirmDeleteAll(page: Page) {
  await openTab(page, 'Settings');
  await pressButton(page, /^Delete all/);
  await fillField(page, 'Type DELETE to confirm', 'DELETE');
  await pressButton(page, 'Delete everything');
}

defineState('damage-home', async page => {
  await relaunchWithDamage(page, ['medications']);
  await expectText(page, 'Unreadable medicine');
});

defineState('damage-checklist', async page => {
  await relaunchWithDamage(page, ['schedules', 'profiles']);
  await pressButton(page, /^Some saved data/);
  await expectText(page, 'What to check');
});

defineState('damage-medication', async page => {
  await relaunchWithDamage(page, ['schedules']);
  await pressButton(page, /^Atorvastatin/);
  await expectText(page, 'Check this medicine');
});

defineState('damage-code', async page => {
  await relaunchWithDamage(page, ['stockEvents']);
  await pressButton(page, /^Atorvastatin/);
  await pressButton(page, 'Show code');
  await expectText(page, 'This code may have been used');
});

defineState('code-sync-failing', async page => {
  await relaunchWithSync(page, { 'sync.driveState': 'unavailable' });
  await pressButton(page, /^Atorvastatin/);
  await pressButton(page, 'Show code');
  await expectText(page, 'Sync has been failing');
});

defineState('deletion-waiting', async page => {
  await relaunchWithSync(page, { 'sync.listFileNames': 'hang' });
  await confirmDeleteAll(page);
  await expectText(page, 'Removing the cloud copy');
});

defineState('deletion-cloud-copy-remains', async page => {
  await relaunchWithSync(page, { 'sync.driveState': 'unavailable' });
  await confirmDeleteAll(page);
  await expectText(page, 'The cloud copy is still there');
  await openPreview(page, { 'sync.driveState': 'accessRevoked' });
  await pressButton(page, 'The cloud copy is still there');
  await pressButton(page, 'Try again');
  await expectText(page, 'Choose the folder again');
});

defineState('error-log-empty', async page => {
  await openPreview(page, { scenario: 'empty' });
  await openTab(page, 'Settings');
  await pressButton(page, 'Error log');
  await expectText(page, 'No errors');
});

defineState('error-log-entries', async page => {
  await openPreview(page, { scenario: 'empty', 'keyStore.writeKey': 'reject' });
  await pressButton(page, 'Try again');
  await openPreview(page, { 'sql.isDiskFull': 'true' });
  await expectText(page, 'Your phone is full');
  await openPreview(page);
  await openTab(page, 'Settings');
  await pressButton(page, 'Error log');
  await expectText(page, 'Share the log');
});

defineState('recovery-disk-full', async page => {
  await openPreview(page, { scenario: 'empty', 'sql.isDiskFull': 'true' });
  await expectText(page, 'Your phone is full');
});
