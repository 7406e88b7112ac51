import type { Page } from '@playwright/test';

import { fillField, openPreview, pressButton } from './preview';

/** On a fresh install, saves 18 tablets at 1 a day, which are due for reorder on 21 January. */
export async function addFirstMedication(page: Page): Promise<void> {
  await openPreview(page, { scenario: 'empty' });
  await pressButton(page, /^Type it in/);
  await fillField(page, 'Name', 'Metformin');
  await fillField(page, 'Morning', '1');
  await fillField(page, 'Current stock', '18');
  await pressButton(page, 'Save');
}
