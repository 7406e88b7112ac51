import { expectText, openPreview, openTab, pressButton, test } from '../preview';
import { joinSampleDevice, simulateCloudCopyRemoval } from '../sync';

test('a device joins another, and still syncs with it after a relaunch', async ({ page }) => {
  await joinSampleDevice(page);

  await openPreview(page);

  await expectText(page, 'Rosuvastatin');
  await openTab(page, 'Settings');
  await expectText(page, /^Last synced today at .* · 1\sother device$/);
});

test('a device that finds the cloud copy gone asks before it uploads again', async ({ page }) => {
  await joinSampleDevice(page);
  await simulateCloudCopyRemoval(page);

  await openPreview(page);
  await pressButton(page, /^Sync needs your attention/);
  await pressButton(page, 'Upload again');

  await expectText(page, 'Sync is on');
});
