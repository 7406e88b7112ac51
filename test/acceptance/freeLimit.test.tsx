import { screen } from '@testing-library/react-native';

import type { FakeServices } from '../../dev/createFakeServices';
import { addSampleMedication, setEntitlement } from '../../dev/samples/sampleThunks';
import { loadScenario } from '../../dev/scenarios/loadScenario';
import { selectActiveSummaries } from '../../src/features/medications/medicationSelectors';
import { createTestDevice, createTestServices } from '../createTestDevice';
import { fillField, pressButton, renderApp } from '../renderApp';

let services: FakeServices;

beforeEach(async () => {
  services = await createTestServices();
});

async function listStoredNames(): Promise<string[]> {
  const { getState } = await createTestDevice(services);
  return selectActiveSummaries(getState()).map(summary => summary.medication.name);
}

describe('saving a fourth medication on the free tier', () => {
  beforeEach(async () => {
    await loadScenario('freeLimit', services);
    await renderApp(services);
    await pressButton('Add medicine');
    await pressButton(/^Type it in/);
    await fillField('Name', 'Aspirin');
    await fillField('Morning', '1');
    await fillField('Current stock', '28');
    await pressButton('Save');
  });

  it('opens the Paywall and saves nothing', async () => {
    expect(screen.getByText(/The free plan holds 3 active medicines/)).toBeVisible();
    expect(await listStoredNames()).toEqual(['Atorvastatin', 'Metformin', 'Vitamin D']);
  });

  it('keeps the form when the Paywall is closed', async () => {
    await pressButton('Close');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Aspirin');
  });

  it('completes the save after a purchase', async () => {
    await pressButton('Start free month');

    expect(await screen.findByRole('button', { name: 'Add medicine' })).toBeVisible();
    expect(await listStoredNames()).toContain('Aspirin');
  });
});

describe('undoing an archive above the free limit', () => {
  it('restores the medication without the Paywall', async () => {
    await loadScenario('freeLimit', services);
    const { dispatch } = await createTestDevice(services);
    await dispatch(setEntitlement(services, 'subscribed'));
    await dispatch(addSampleMedication({ name: 'Aspirin' }));
    await dispatch(setEntitlement(services, 'free'));
    await renderApp(services);
    await pressButton(/^Aspirin/);
    await pressButton('More actions');
    await pressButton('Archive');

    await pressButton('Undo');

    expect(await screen.findByRole('button', { name: /^Aspirin/ })).toBeVisible();
  });
});
