import { SAMPLE_TEXTS } from '../../dev/samples/sampleLinks';
import { defineState } from '../defineState';
import {
  chooseDosageForm,
  chooseFrequency,
  chooseOption,
  fillTypicalMedication,
  openBlankReview,
  openMedicationDetail,
  scrollToHeading,
} from '../medicationSteps';
import { expectText, fillField, openPreview, openTab, pressButton } from '../preview';

defineState('review-blank', openBlankReview);

defineState('review-filled', async page => {
  await openBlankReview(page);
  await fillTypicalMedication(page);
  await scrollToHeading(page, 'Dose');
});

defineState('review-field-errors', async page => {
  await openBlankReview(page);
  await pressButton(page, 'Save');
  await expectText(page, 'Check the marked fields.');
});

defineState('review-weekdays', async page => {
  await openBlankReview(page);
  await chooseFrequency(page, 'Certain days');
  await page.getByRole('checkbox', { name: 'Tuesday' }).click();
  await fillField(page, 'Morning', '2');
  await scrollToHeading(page, 'Dose');
});

defineState('review-inhaler-stock', async page => {
  await openBlankReview(page);
  await chooseDosageForm(page, 'Inhaler');
  await fillField(page, 'Morning', '4');
  await fillField(page, 'Each inhaler holds', '120');
  await fillField(page, 'Unopened', '1');
  await fillField(page, 'Left in the open one', '40');
  await pressButton(page, 'More stock options');
  await scrollToHeading(page, 'Stock');
});

defineState('review-taper', async page => {
  await openBlankReview(page);
  await fillTypicalMedication(page);
  await pressButton(page, 'Short course or taper');
  await pressButton(page, 'Add a dose change');
  await fillField(page, 'Change 1 starts', '15/1/27');
  await page.getByRole('textbox', { name: 'Morning' }).last().fill('1');
  await fillField(page, 'Last day', '19/1/27');
  await scrollToHeading(page, 'Dose change 1');
});

defineState('review-repeat-match', async page => {
  await openPreview(page, { scenario: 'freeLimit' });
  await pressButton(page, 'Add medicine');
  await pressButton(page, /^Type it in/);
  await fillField(page, 'Name', 'metformin');
  await fillField(page, 'Strength', '500mg');
  await chooseOption(page, 'Update existing card (repeat)');
});

defineState('review-script', async page => {
  await openMedicationDetail(page, 'freeLimit', 'Atorvastatin');
  await openTab(page, 'Scripts');
  await pressButton(page, 'Edit script');
});

defineState('review-pickup-offer', async page => {
  await openMedicationDetail(page, 'freeLimit', 'Atorvastatin');
  await openTab(page, 'Scripts');
  await pressButton(page, 'Add a script');
  await pressButton(page, /^Type it in/);
  await fillField(page, 'Code', '1TEST0QRTVWXY12344');
  await pressButton(page, 'Save');
  await expectText(page, 'Did you pick up the last supply?');
});

defineState('review-save-failure', async page => {
  await openBlankReview(page);
  await fillTypicalMedication(page);
  await page.evaluate(() => {
    window.preview.services.sql.executeTransaction = () => Promise.reject(new Error('disk full'));
  });
  await pressButton(page, 'Save');
  await expectText(page, 'Couldn’t save');
});

defineState('review-leaving-with-edits', async page => {
  await openBlankReview(page);
  await fillField(page, 'Name', 'Metformin');
  await pressButton(page, 'Back');
  await expectText(page, 'Leave without saving?');
});

for (const [state, pageName] of Object.entries({
  prefilled: 'active',
  'parse-failure': 'unreadable',
})) {
  defineState(`review-${state}`, async page => {
    await openPreview(page, { scenario: 'freeLimit', 'scriptPages.page': pageName });
    await pressButton(page, 'Add medicine');
    await pressButton(page, /^Paste an eScript link/);
    await fillField(page, 'Link, message or code', SAMPLE_TEXTS.originalMessage);
    await pressButton(page, 'Read script');
    await expectText(page, 'Check the details');
  });
}
