import { defineState } from '../defineState';
import { openMedicationDetail } from '../medicationSteps';
import { fillField, pressButton } from '../preview';

const CODE_STATES = {
  ready: 'Atorvastatin',
  'paper-repeat': 'Methotrexate',
  waiting: 'Latanoprost',
  'nothing-left': 'Perindopril',
};

for (const [state, name] of Object.entries(CODE_STATES)) {
  defineState(`code-${state}`, async page => {
    await openMedicationDetail(page, 'subscribedCarer', name);
    await pressButton(page, 'Show code');
  });
}

const LOCATION_STATES = {
  paper: 'Pantoprazole',
  pharmacy: 'Perindopril',
  'active-script-list': 'Sertraline',
};

for (const [state, name] of Object.entries(LOCATION_STATES)) {
  defineState(`code-location-${state}`, async page => {
    await openMedicationDetail(page, 'scriptLocations', name);
    await pressButton(page, 'Show code');
  });
}

defineState('code-expired', async page => {
  await openMedicationDetail(page, 'freeLimit', 'Atorvastatin');
  await page.evaluate(() => {
    const { clock, lifecycle } = window.preview.services;
    clock.setNow(new Date('2027-08-05T09:00'));
    lifecycle.setState('active');
  });
  await pressButton(page, 'Show code');
});

defineState('pickup-with-owing', async page => {
  await openMedicationDetail(page, 'freeLimit', 'Atorvastatin');
  await pressButton(page, 'Record pickup');
  await fillField(page, 'Still owed', '10');
});

defineState('pickup-last-repeat', async page => {
  await openMedicationDetail(page, 'subscribedCarer', 'Latanoprost');
  await pressButton(page, 'Record pickup');
});

defineState('pickup-no-script', async page => {
  await openMedicationDetail(page, 'subscribedCarer', 'Perindopril');
  await pressButton(page, 'Record pickup');
});
