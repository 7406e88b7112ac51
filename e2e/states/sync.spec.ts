import type { Page } from '@playwright/test';

import type { FakeSyncService } from '../../dev/sync.fake';
import { defineState } from '../defineState';
import { expectText, fillField, openTab, pressButton } from '../preview';
import { joinSampleDevice, openJoinStep, openSyncScreen, simulateCloudCopyRemoval } from '../sync';

async function joinAndSetFake(
  page: Page,
  fields: Partial<Pick<FakeSyncService, 'driveState' | 'otherDeviceFile'>>,
): Promise<void> {
  await joinSampleDevice(page);
  await page.evaluate(values => {
    Object.assign(window.preview.services.sync, values);
  }, fields);
}

defineState('sync-intro', async page => {
  await openSyncScreen(page);
  await expectText(page, 'Choose a folder');
});

defineState('sync-old-copy-confirmation', async page => {
  await openSyncScreen(page);
  await pressButton(page, 'Remove an old cloud copy');
  await expectText(page, 'Choose the folder that you used');
});

defineState('sync-old-copy-removed', async page => {
  await openSyncScreen(page, { 'sync.otherDeviceFile': 'valid' });
  await pressButton(page, 'Remove an old cloud copy');
  await pressButton(page, 'Choose folder and remove');
  await expectText(page, 'The cloud copy in “Daysworth” is removed');
});

defineState('sync-directory-empty', async page => {
  await openSyncScreen(page);
  await pressButton(page, 'Join my other device');
  await expectText(page, 'no Daysworth files yet');
});

defineState('sync-directory-local', async page => {
  await openSyncScreen(page, { 'sync.isDirectoryLocal': 'true' });
  await pressButton(page, 'Choose a folder');
  await expectText(page, 'That folder is only on this phone');
});

defineState('sync-on-local', async page => {
  await openSyncScreen(page, { 'sync.isDirectoryLocal': 'true' });
  await pressButton(page, 'Choose a folder');
  await pressButton(page, /^Use this folder anyway/);
  await expectText(page, 'This is not a backup');
});

defineState('sync-key', async page => {
  await openSyncScreen(page);
  await pressButton(page, 'Choose a folder');
  await expectText(page, 'Your sync key');
});

defineState('sync-join-typo', async page => {
  await openJoinStep(page);
  await fillField(page, 'Sync key', 'TEST TEST TEST TEST TEST TEST TEST TEST');
  await pressButton(page, 'Join');
  await expectText(page, 'There is a typing mistake');
});

defineState('sync-join-reset', async page => {
  await openJoinStep(page);
  await pressButton(page, 'I no longer have the key');
  await expectText(page, 'Start again in this folder?');
});

defineState('sync-scan', async page => {
  await openJoinStep(page, { 'camera.permission': 'granted' });
  await pressButton(page, 'Scan the key');
  await expectText(page, 'Point the camera');
});

defineState('sync-on', joinSampleDevice);

defineState('sync-disable', async page => {
  await joinSampleDevice(page);
  await pressButton(page, 'Turn off sync');
  await expectText(page, 'Remove the cloud copy');
});

defineState('sync-access-revoked', async page => {
  await joinAndSetFake(page, { driveState: 'accessRevoked' });
  await pressButton(page, 'Sync now');
  await expectText(page, 'The folder was moved');
});

defineState('sync-file-damaged', async page => {
  await joinAndSetFake(page, { otherDeviceFile: 'truncated' });
  await pressButton(page, 'Sync now');
  await expectText(page, 'Remove that file');
});

defineState('sync-cloud-copy-missing', async page => {
  await joinSampleDevice(page);
  await simulateCloudCopyRemoval(page);
});

defineState('sync-home-banner', async page => {
  await joinSampleDevice(page);
  await simulateCloudCopyRemoval(page);
  await pressButton(page, 'Back');
  await openTab(page, 'Home');
  await expectText(page, 'Sync needs your attention');
});
