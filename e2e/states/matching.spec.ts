import type { Page } from '@playwright/test';

import type { ScenarioName } from '../../dev/scenarios/loadScenario';
import { defineState } from '../defineState';
import { chooseOption, openMedicationDetail, scrollToHeading } from '../medicationSteps';
import { expectText, fillField, openPreview, openTab, pressButton } from '../preview';

async function pasteRepeat(page: Page, description: string): Promise<void> {
  await page.evaluate(text => {
    window.preview.services.scriptPages.description = text;
  }, description);
  await pressButton(page, /^Paste an eScript link/);
  await pressButton(page, 'Paste');
}

async function addRepeat(page: Page, scenario: ScenarioName, description: string): Promise<void> {
  await openPreview(page, { scenario });
  await pressButton(page, 'Add medicine');
  await pasteRepeat(page, description);
}

defineState('match-other-profile-and-brand', async page => {
  await addRepeat(page, 'subscribedCarer', 'ELIQUIS TABLETS 5MG (APIXABAN)');
  await pressButton(page, /^Edit details/);
  await expectText(page, 'Check the details');
});

defineState('match-likely', async page => {
  await addRepeat(page, 'subscribedCarer', 'SAMPLEX TABLETS 5MG');
  await scrollToHeading(page, 'Is Samplex one of these?');
});

defineState('match-names-differ', async page => {
  await openMedicationDetail(page, 'freeLimit', 'Atorvastatin');
  await openTab(page, 'Scripts');
  await pressButton(page, 'Add a script');
  await pasteRepeat(page, 'atenolol 50 mg tablet, 30');
  await expectText(page, 'The names differ');
});

defineState('match-typed-values', async page => {
  await openPreview(page, { scenario: 'freeLimit' });
  await pressButton(page, 'Add medicine');
  await pressButton(page, /^Type it in/);
  await fillField(page, 'Name', 'metformin');
  await fillField(page, 'Strength', '500');
  await fillField(page, 'Morning', '2');
  await fillField(page, 'Current stock', '90');
  await chooseOption(page, 'Update existing card (repeat)');
  await scrollToHeading(page, 'Metformin 500 mg');
});

defineState('match-other-names', async page => {
  await addRepeat(page, 'freeLimit', 'LORSTAT TABLETS 40MG (ATORVASTATIN)');
  await pressButton(page, 'Save repeat');
  await pressButton(page, /^Atorvastatin/);
  await pressButton(page, 'More actions');
  await pressButton(page, /^Edit/);
  await page.getByText('A script with one of these names').scrollIntoViewIfNeeded();
});
