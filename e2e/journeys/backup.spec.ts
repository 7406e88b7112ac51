import { pickBackupFile } from '../backupFiles';
import { expectText, fillField, openPreview, openTab, pressButton, test } from '../preview';

test('an exported backup restores the medications after Delete all', async ({ page }) => {
  await openPreview(page, { scenario: 'freeLimit' });
  await openTab(page, 'Settings');
  await pressButton(page, /^Export all/);
  const downloadPromise = page.waitForEvent('download', download =>
    download.suggestedFilename().endsWith('.json'),
  );
  await pressButton(page, 'Save backup file');
  const backupPath = await (await downloadPromise).path();

  await pressButton(page, /^Delete all/);
  await fillField(page, 'Type DELETE to confirm', 'DELETE');
  await pressButton(page, 'Delete everything');
  await expectText(page, 'Add your first medicine');

  await openTab(page, 'Settings');
  await pickBackupFile(page, backupPath);
  await pressButton(page, 'Restore backup');
  await expectText(page, 'Backup restored');

  await openPreview(page);
  await expectText(page, 'Atorvastatin');
  await expectText(page, '10 owing');
});
