import type { Page } from '@playwright/test';

import { SAMPLE_SCRIPTS } from '../../dev/samples/sampleLinks';
import { defineState } from '../defineState';
import { expectText, openPreview, pressButton } from '../preview';

async function pasteMessages(page: Page, options: Record<string, string> = {}): Promise<void> {
  await openPreview(page, { scenario: 'repeatsDue', ...options });
  await pressButton(page, 'Add medicine');
  await pressButton(page, /^Paste an eScript link/);
  await pressButton(page, 'Paste');
}

const SIX_LINKS = { 'clipboard.sampleName': 'nextRepeats' };
const THREE_LINKS = { 'clipboard.sampleName': 'severalMessages' };

const PASTED_STATES: [name: string, options: Record<string, string>, expectedText: string][] = [
  ['one', { scenario: 'freeLimit' }, 'Save repeat'],
  ['several', SIX_LINKS, 'Save 6 repeats'],
  ['reading', { ...SIX_LINKS, 'scriptPages.fetchPage': 'hang' }, 'Reading 1 of 6'],
  ['earlier-supply', { 'clipboard.sampleName': 'originalMessage' }, 'looks like an older repeat'],
  ['no-match', { ...THREE_LINKS, 'scriptPages.description': 'SAMPLEX TABLETS 50MG' }, 'Close'],
  ['all-dispensed', { ...THREE_LINKS, 'scriptPages.page': 'dispensed' }, 'No new repeats'],
  [
    'archived',
    {
      ...THREE_LINKS,
      scenario: 'subscribedCarer',
      'scriptPages.description': 'pantoprazole 20 mg tablet',
    },
    'Close',
  ],
];

for (const [name, options, expectedText] of PASTED_STATES) {
  defineState(`repeats-${name}`, async page => {
    await pasteMessages(page, options);
    await expectText(page, expectedText);
  });
}

defineState('repeats-one-failed', async page => {
  await pasteMessages(page, {
    ...THREE_LINKS,
    scenario: 'freeLimit',
    'scriptPages.failure': 'timeout',
    'scriptPages.failingCode': SAMPLE_SCRIPTS.sertralineOriginal.code,
  });
  await pressButton(page, /^Collected today/);
  await expectText(page, 'Save repeat');
});

defineState('repeats-two-pickups', async page => {
  await pasteMessages(page, { 'scriptPages.repeatsLeft': '1' });
  await pressButton(page, /^Collected today/);
  await expectText(page, 'One more pickup isn’t recorded.');
});

defineState('repeats-pickup-counted', async page => {
  await pasteMessages(page, { scenario: 'boxShortfall' });
  await pressButton(page, /^Collected today/);
  await pressButton(page, 'Save repeat');
  await expectText(page, 'Finish the pickup');
});
