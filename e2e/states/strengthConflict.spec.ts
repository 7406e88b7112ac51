import { readFileSync, writeFileSync } from 'node:fs';

import { pickBackupFile } from '../backupFiles';
import { defineState } from '../defineState';
import { expectText, openPreview, openTab, pressButton } from '../preview';

defineState('strength-conflict', async page => {
  await openPreview(page, { scenario: 'freeLimit' });
  await openTab(page, 'Settings');
  await pressButton(page, /^Export all/);
  const download = page.waitForEvent('download', file =>
    file.suggestedFilename().endsWith('.json'),
  );
  await pressButton(page, 'Save backup file');
  const path = await (await download).path();
  // Only a schedule has `standbyIds`.
  writeFileSync(
    path,
    readFileSync(path, 'utf8').replaceAll('"standbyIds"', '"hasStrengthConflict":true,$&'),
  );
  await openPreview(page, { scenario: 'empty' });
  await pressButton(page, /^Moving from another phone/);
  await pickBackupFile(page, path);
  await pressButton(page, 'Restore backup');
  await expectText(page, 'Backup restored');
  await openPreview(page);
  await pressButton(page, /^Atorvastatin/);
  await expectText(page, 'Check that this dose is for 40 mg');
});
