import type { Page } from '@playwright/test';

import { pressButton } from './preview';

export const FIXTURE_BACKUP_PATH = 'test/fixtures/backupVersion1.json';

/** Opens the restore sheet and picks the file at `path`. */
export async function pickBackupFile(page: Page, path: string): Promise<void> {
  await pressButton(page, /^Restore from a backup/);
  const fileChooserPromise = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose file');
  await (await fileChooserPromise).setFiles(path);
}
