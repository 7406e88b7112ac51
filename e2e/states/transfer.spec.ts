import type { Page } from '@playwright/test';

import { FIXTURE_BACKUP_PATH, pickBackupFile } from '../backupFiles';
import { defineState } from '../defineState';
import { expectText, openPreview, openTab, pressButton } from '../preview';
import { openPeopleStep } from '../sync';

async function openNewPhoneSheet(page: Page) {
  await openPreview(page, { scenario: 'empty' });
  await pressButton(page, /^Moving from another phone\?/);
}

async function openRestoreQuestions(page: Page) {
  await openPreview(page, { scenario: 'freeLimit' });
  await openTab(page, 'Settings');
  await pickBackupFile(page, FIXTURE_BACKUP_PATH);
  await pressButton(page, 'Restore backup');
  await expectText(page, 'Whose medicines are these?');
}

function chooseNewPerson(page: Page): Promise<void> {
  return page
    .getByRole('radio', { name: /^Someone new/ })
    .first()
    .click();
}

defineState('transfer-options', async page => {
  await openNewPhoneSheet(page);
  await expectText(page, 'two ways to bring them');
});

defineState('transfer-join-intro', async page => {
  await openNewPhoneSheet(page);
  await pressButton(page, /^Join my other device/);
  await expectText(page, /^Cloud sync$/);
});

defineState('transfer-lock-offer', async page => {
  await openNewPhoneSheet(page);
  await pickBackupFile(page, FIXTURE_BACKUP_PATH);
  await pressButton(page, 'Restore backup');
  await expectText(page, 'Turn on the lock');
});

defineState('transfer-backup-offer', async page => {
  await openPreview(page, { scenario: 'freeLimit' });
  await openPreview(page, { today: '2027-04-20' });
  await expectText(page, 'Keep a copy of your medicines');
});

defineState('transfer-last-backup', async page => {
  await openPreview(page, { scenario: 'freeLimit' });
  await openTab(page, 'Settings');
  await pressButton(page, /^Export all/);
  await pressButton(page, 'Save backup file');
  await expectText(page, 'Last backup: Sun 10 Jan');
});

defineState('transfer-restore-people', openRestoreQuestions);

defineState('transfer-restore-errors', async page => {
  await openRestoreQuestions(page);
  await chooseNewPerson(page);
  await pressButton(page, 'Restore backup');
  await expectText(page, 'Choose who this is.');
});

defineState('transfer-join-people', async page => {
  await openPeopleStep(page);
  await chooseNewPerson(page);
  await expectText(page, 'Your name');
});
