import { defineState } from '../defineState';
import {
  chooseOption,
  fillTypicalMedication,
  openBlankReview,
  openMedicationDetail,
} from '../medicationSteps';
import { expectText, fillField, openPreview, openTab, pressButton } from '../preview';

const LONG_NAME =
  'Hydrochlorothiazide with olmesartan medoxomil and amlodipine besilate film-coated';

defineState('detail-forecast', page => openMedicationDetail(page, 'freeLimit', 'Metformin'));

defineState('detail-opened-pen', page => openMedicationDetail(page, 'subscribedCarer', 'Insulin'));

defineState('detail-as-needed', page => openMedicationDetail(page, 'subscribedCarer', 'Saline'));

defineState('detail-course', page =>
  openMedicationDetail(page, 'subscribedCarer', 'Hydrocortisone'),
);

defineState('detail-scripts', async page => {
  await openMedicationDetail(page, 'freeLimit', 'Metformin');
  await openTab(page, 'Scripts');
});

defineState('detail-no-script', async page => {
  await openMedicationDetail(page, 'subscribedCarer', 'Hydrocortisone');
  await openTab(page, 'Scripts');
});

defineState('detail-history', async page => {
  await openMedicationDetail(page, 'freeLimit', 'Metformin');
  await openTab(page, 'History');
});

defineState('detail-empty-history-long-name', async page => {
  await openBlankReview(page);
  await fillTypicalMedication(page);
  await fillField(page, 'Name', LONG_NAME);
  await pressButton(page, 'Save');
  await pressButton(page, 'Dismiss');
  await pressButton(page, /^Hydrochlorothiazide/);
  await openTab(page, 'History');
});

defineState('detail-correction', async page => {
  await openMedicationDetail(page, 'freeLimit', 'Metformin');
  await openTab(page, 'History');
  await pressButton(page, /^Picked up/);
});

defineState('detail-actions', async page => {
  await openMedicationDetail(page, 'freeLimit', 'Metformin');
  await pressButton(page, 'More actions');
});

defineState('detail-stock-sheet', async page => {
  await openMedicationDetail(page, 'freeLimit', 'Metformin');
  await pressButton(page, /^In stock/);
});

defineState('detail-undo', async page => {
  await openMedicationDetail(page, 'freeLimit', 'Metformin');
  await pressButton(page, 'Mark collected');
  await expectText(page, 'Undo');
});

defineState('detail-pause', async page => {
  await openMedicationDetail(page, 'freeLimit', 'Metformin');
  await pressButton(page, 'More actions');
  await pressButton(page, /^Pause/);
});

defineState('detail-archived', async page => {
  await openPreview(page, { scenario: 'subscribedCarer' });
  await pressButton(page, /^Archived/);
  await pressButton(page, /^Pantoprazole/);
});

defineState('detail-owing', async page => {
  await openMedicationDetail(page, 'freeLimit', 'Metformin');
  await pressButton(page, /^Owing since/);
});

defineState('detail-read-only', async page => {
  await openPreview(page, { scenario: 'lapsedSubscription' });
  await pressButton(page, /Switch profile/);
  await chooseOption(page, 'Mum');
  await pressButton(page, /^Apixaban/);
  await expectText(page, 'This profile is read-only');
});
