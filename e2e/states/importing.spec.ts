import type { Page } from '@playwright/test';

import { createSampleCode } from '../../dev/samples/createSampleCode';
import { createSampleMessage, SAMPLE_TEXTS } from '../../dev/samples/sampleLinks';
import { defineState } from '../defineState';
import { expectText, openPreview, pressButton } from '../preview';

type FakeOptions = Record<string, string>;

async function openAdd(page: Page, options: FakeOptions = {}): Promise<void> {
  await openPreview(page, { scenario: 'freeLimit', ...options });
  await pressButton(page, 'Add medicine');
}

async function pasteLink(page: Page, options: FakeOptions): Promise<void> {
  await openAdd(page, options);
  await pressButton(page, /^Paste an eScript link/);
  await pressButton(page, 'Paste');
}

async function openScan(page: Page, options: FakeOptions): Promise<void> {
  await openAdd(page, { 'camera.permission': 'granted', ...options });
  await pressButton(page, /^Scan a paper repeat/);
}

defineState('add', async page => {
  await openAdd(page);
  await expectText(page, 'Add a medicine');
});

defineState('link-empty', async page => {
  await openAdd(page);
  await pressButton(page, /^Paste an eScript link/);
  await expectText(page, 'How it works');
});

const LINK_STATES: [name: string, options: FakeOptions, expectedText: string][] = [
  ['invalid', { 'clipboard.sampleName': 'unrelatedMessage' }, 'No eScript link found'],
  ['reading', { 'scriptPages.fetchPage': 'hang' }, 'Reading the script'],
  ['offline', { 'connectivity.isConnected': 'false' }, 'Needs a connection'],
  ['timed-out', { 'scriptPages.failure': 'timeout' }, 'eRx took too long'],
  [
    'already-saved',
    { 'clipboard.text': createSampleMessage(createSampleCode(1)) },
    'Already saved',
  ],
  ['already-dispensed', { 'scriptPages.page': 'dispensed' }, 'Already dispensed'],
];

for (const [name, options, expectedText] of LINK_STATES) {
  defineState(`link-${name}`, async page => {
    await pasteLink(page, options);
    await expectText(page, expectedText);
  });
}

defineState('link-several', async page => {
  await openPreview(page, { scenario: 'subscribedCarer' });
  await page.evaluate(
    text => window.preview.services.incomingShares.shareText(text),
    SAMPLE_TEXTS.severalMessages,
  );
  await expectText(page, 'Read 3 scripts');
});

defineState('home-link-draft', async page => {
  await pasteLink(page, { 'connectivity.isConnected': 'false' });
  await expectText(page, 'Needs a connection');
  await openPreview(page);
  await expectText(page, '1 script waiting');
});

const CAMERA_STATES: [name: string, options: FakeOptions, expectedText: string][] = [
  ['permission', { 'camera.permission': 'undetermined' }, 'Scan with your camera'],
  ['denied', { 'camera.permission': 'denied' }, 'Camera access is off'],
  ['no-camera', { 'camera.hasCamera': 'false' }, 'The camera isn’t available'],
  ['viewfinder', {}, 'Fit the whole form in the frame'],
];

for (const [name, options, expectedText] of CAMERA_STATES) {
  defineState(`scan-${name}`, async page => {
    await openScan(page, options);
    await expectText(page, expectedText);
  });
}

defineState('scan-reading', async page => {
  await openScan(page, { 'recognition.recognizePhoto': 'hang' });
  await pressButton(page, 'Turn torch on');
  await pressButton(page, 'Take photo');
  await expectText(page, 'Reading the photo');
});

defineState('scan-nothing-found', async page => {
  await openScan(page, { 'recognition.sampleName': 'shoppingList' });
  await pressButton(page, 'Take photo');
  await expectText(page, 'No script found');
});
