import type { Page } from '@playwright/test';

import { expectText, fillField, openPreview, openTab, pressButton } from './preview';
import { SAMPLE_SYNC_KEY } from '../dev/samples/sampleSyncKey';

export async function openSyncScreen(
  page: Page,
  parameters: Record<string, string> = {},
): Promise<void> {
  await openPreview(page, { scenario: 'freeLimit', ...parameters });
  await openTab(page, 'Settings');
  await pressButton(page, /^Cloud sync/);
}

export async function openJoinStep(
  page: Page,
  parameters: Record<string, string> = {},
): Promise<void> {
  await openSyncScreen(page, { 'sync.otherDeviceFile': 'valid', ...parameters });
  await pressButton(page, 'Join my other device');
  await expectText(page, 'Your other device syncs here');
}

export async function openPeopleStep(page: Page): Promise<void> {
  await openJoinStep(page);
  await fillField(page, 'Sync key', SAMPLE_SYNC_KEY);
  await pressButton(page, 'Join');
  await expectText(page, 'Whose medicines are these?');
}

export async function joinSampleDevice(page: Page): Promise<void> {
  await openPeopleStep(page);
  await page.getByRole('radio', { name: /The same person/ }).click();
  await pressButton(page, 'Join');
  await expectText(page, /^1\sother device$/);
}

/** Does what another device's "Remove the cloud copy" does, then syncs. */
export async function simulateCloudCopyRemoval(page: Page): Promise<void> {
  await page.evaluate(() => {
    const { drive } = window.preview.services.sync;
    drive.listFileNames().forEach(fileName => drive.deleteFile(fileName));
  });
  await pressButton(page, 'Sync now');
  await expectText(page, 'Upload again');
}

export async function relaunchWithSync(
  page: Page,
  parameters: Record<string, string>,
): Promise<void> {
  await openSyncScreen(page);
  await pressButton(page, 'Choose a folder');
  await page.waitForFunction(async () => {
    const rows = await window.preview.services.sql.selectRows('SELECT id FROM syncConfigurations');
    return rows.length > 0;
  });
  await openPreview(page, parameters);
}
