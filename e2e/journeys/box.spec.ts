import { confirmSteps, openBoxTab, startGuidedFill } from '../boxSteps';
import { expectText, fillField, openPreview, openTab, pressButton, test } from '../preview';

test('sets up a box, fills it and recounts', async ({ page }) => {
  await openBoxTab(page, { scenario: 'freeLimit' });
  await pressButton(page, 'Set up box');
  await confirmSteps(page, 2);
  await pressButton(page, 'Save box');

  await startGuidedFill(page);
  await confirmSteps(page, 3);
  await fillField(page, 'Vitamin D 1000 IU', '23');
  await pressButton(page, 'Save counts');
  await pressButton(page, 'Done');
  await expectText(page, 'Next fill Sun 17 Jan');

  await openTab(page, 'Home');
  await pressButton(page, /^Vitamin D/);
  await expectText(page, '23 in packs + 7 in the box');
});

test('resumes a fill after the app is relaunched', async ({ page }) => {
  await openBoxTab(page, { scenario: 'boxShortfall' });
  await startGuidedFill(page);
  await confirmSteps(page, 2);
  await expectText(page, '3 of 3');

  await openPreview(page);
  await pressButton(page, /^Fill in progress/);

  await expectText(page, 'Put 2 in Tue Morning');
});
