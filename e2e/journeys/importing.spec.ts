import { SAMPLE_TEXTS } from '../../dev/samples/sampleLinks';
import { PAPER_REPEAT_CODE } from '../../dev/samples/sampleScans';
import { expectText, fillField, openPreview, openTab, pressButton, test } from '../preview';

test('a link pasted offline survives a restart and then updates its medication', async ({
  page,
}) => {
  await openPreview(page, { scenario: 'freeLimit', 'connectivity.isConnected': 'false' });
  await pressButton(page, 'Add medicine');
  await pressButton(page, /^Paste an eScript link/);
  await pressButton(page, 'Paste');
  await expectText(page, 'Needs a connection to read this script; try again later');

  await openPreview(page);
  await pressButton(page, /^1 script waiting/);
  await pressButton(page, 'Read script');
  await pressButton(page, 'Save repeat');
  await pressButton(page, /^Atorvastatin/);
  await openTab(page, 'Scripts');

  await expectText(page, 'Superseded');
});

test('a scanned repeat becomes a medication with its code', async ({ page }) => {
  await openPreview(page, { scenario: 'empty' });
  await pressButton(page, /^Scan a paper repeat/);
  await pressButton(page, 'Continue');
  await pressButton(page, 'Take photo');
  await fillField(page, 'Morning', '1');
  await fillField(page, 'Current stock', '12');
  await pressButton(page, 'Save');
  await pressButton(page, /^Perindopril/);
  await pressButton(page, 'Show code');

  await expectText(page, PAPER_REPEAT_CODE);
});

test('a link shared over a sheet returns to that sheet', async ({ page }) => {
  await openPreview(page, { scenario: 'freeLimit' });
  await openTab(page, 'Settings');
  await pressButton(page, /^When to reorder/);
  await fillField(page, 'Days before', '11');

  await page.evaluate(
    text => window.preview.services.incomingShares.shareText(text),
    SAMPLE_TEXTS.repeatMessage,
  );
  await pressButton(page, 'Read script');
  await pressButton(page, 'Save repeat');
  await pressButton(page, 'Save');

  await expectText(page, '11 days');
});
