import type { Page } from '@playwright/test';

import type { ScenarioName } from '../../dev/scenarios/loadScenario';
import { FIXTURE_BACKUP_PATH, pickBackupFile } from '../backupFiles';
import { defineState } from '../defineState';
import { expectText, fillField, openPreview, openTab, pressButton } from '../preview';
import { joinSampleDevice } from '../sync';

async function openSettings(page: Page, scenario: ScenarioName = 'freeLimit') {
  await openPreview(page, { scenario });
  await openTab(page, 'Settings');
}

defineState('settings-top', async page => {
  await openSettings(page);
  await expectText(page, 'When to reorder');
});

defineState('settings-about', async page => {
  await openSettings(page);
  await page.getByText('personal organisation tool').scrollIntoViewIfNeeded();
});

defineState('settings-lead-days', async page => {
  await openSettings(page);
  await pressButton(page, /^When to reorder/);
  await expectText(page, 'Choose from 1 to 30');
});

defineState('settings-privacy', async page => {
  await openSettings(page);
  await pressButton(page, 'Privacy');
  await expectText(page, 'Kept on this phone');
});

defineState('settings-export', async page => {
  await openSettings(page);
  await pressButton(page, /^Export all/);
  await expectText(page, 'use its eScript codes');
});

defineState('settings-export-android', async page => {
  await openPreview(page, { scenario: 'freeLimit', 'shareSheet.isDeliveryReported': 'false' });
  await openTab(page, 'Settings');
  await pressButton(page, /^Export all/);
  await expectText(page, 'only saving counts');
});

defineState('settings-restore', async page => {
  await openSettings(page);
  await pressButton(page, /^Restore from a backup/);
  await expectText(page, 'Find your latest backup');
});

defineState('settings-restore-contents', async page => {
  await openSettings(page);
  await pickBackupFile(page, FIXTURE_BACKUP_PATH);
  await expectText(page, 'Backup made');
});

defineState('settings-restore-wrong-file', async page => {
  await openSettings(page);
  await pickBackupFile(page, 'app.json');
  await expectText(page, 'isn’t a Daysworth backup');
});

defineState('settings-delete-confirmation', async page => {
  await openSettings(page, 'subscribedCarer');
  await pressButton(page, /^Delete all/);
  await pressButton(page, 'Delete everything');
  await expectText(page, 'Type DELETE in capitals');
});

defineState('settings-deleted-with-cloud-copy', async page => {
  await joinSampleDevice(page);
  await openPreview(page);
  await openTab(page, 'Settings');
  await pressButton(page, /^Delete all/);
  await expectText(page, 'It also removes the cloud copy in “Daysworth”.');
  await fillField(page, 'Type DELETE to confirm', 'DELETE');
  await pressButton(page, 'Delete everything');
  await expectText(page, 'has been deleted, and the cloud copy in “Daysworth”.');
});
