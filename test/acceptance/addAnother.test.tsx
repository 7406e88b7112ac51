import { fireEvent, screen } from '@testing-library/react-native';
import { sortBy } from 'es-toolkit/array';

import type { FakeServices } from '../../dev/createFakeServices';
import { loadScenario } from '../../dev/scenarios/loadScenario';
import { selectAllSummaries } from '../../src/features/medications/medicationSelectors';
import { createTestDevice, createTestServices } from '../createTestDevice';
import { fillField, pressButton, pressControl, renderApp } from '../renderApp';

let services: FakeServices;

async function listSummaries() {
  return selectAllSummaries((await createTestDevice(services)).getState());
}

async function fillMedication(name: string) {
  await fillField('Name', name);
  await fillField('Strength', '1 mg');
  await fillField('Evening', '2');
  await fillField('Current stock', '48');
}

describe('after a medication with a script', () => {
  beforeEach(async () => {
    services = await createTestServices();
    await renderApp(services);
    await pressButton(/^Type it in/);
    await fillMedication('Warfarin');
    await pressButton(/^Script details/);
    await fillField('Doctor', 'Dr Sample');
    await fillField('Script date', '1/12/26');
    await fillField('Repeats left', '2');
  });

  it('"Save, add another" asks for blank repeats', async () => {
    await fillField('Repeats left', '');

    await pressButton('Save, add another');

    expect(await screen.findByText(/^Enter the repeats left/)).toBeVisible();
  });

  it('"Save, add another" opens a blank form', async () => {
    await pressButton('Save, add another');

    expect(await screen.findByText('Warfarin saved')).toBeVisible();
    expect(screen.getByLabelText('Name')).toBeVisible();
    expect(screen.queryByDisplayValue(/./)).toBeNull();
  });

  it('"Save, add another" saves once after a double tap', async () => {
    const button = screen.getByRole('button', { name: 'Save, add another' });
    fireEvent.press(button);
    fireEvent.press(button);
    await screen.findByText('Warfarin saved');

    expect(await listSummaries()).toMatchObject([{ scripts: [{ prescriber: 'Dr Sample' }] }]);
  });

  it('"Same doctor and date as the last" fills both fields', async () => {
    await pressButton('Save, add another');
    await pressButton(/^Script details/);

    await pressButton('Same doctor and date as the last');

    expect(screen.getByLabelText('Doctor')).toHaveDisplayValue('Dr Sample');
    expect(screen.getByLabelText('Script date')).toHaveDisplayValue(/^0?1\/12\/2026$/);
  });

  it('a chip fills its prescriber', async () => {
    await pressButton('Save, add another');
    await pressButton(/^Script details/);

    await pressControl('radio', 'Dr Sample');

    expect(screen.getByLabelText('Doctor')).toHaveDisplayValue('Dr Sample');
  });

  describe('"Add another strength"', () => {
    beforeEach(async () => {
      await pressButton(/^Add another strength/);
      await fillField('Morning', '1');
      await fillField('Current stock', '40');
    });

    it('names the second strength in its toast', async () => {
      await pressControl('radio', '3 mg');
      await pressButton('Save');

      expect(await screen.findByText('Warfarin 3 mg saved')).toBeVisible();
    });

    it('saves a second medication with its own dose and stock, and no script', async () => {
      await pressControl('radio', '3 mg');
      await pressButton('Save');

      expect(
        sortBy(await listSummaries(), [({ medication }) => medication.strength]),
      ).toMatchObject([
        { medication: { name: 'Warfarin', strength: '1 mg' }, forecast: { daysLeft: 24 } },
        {
          medication: { name: 'Warfarin', strength: '3 mg' },
          forecast: { daysLeft: 40 },
          scripts: [],
        },
      ]);
    });

    it('asks for the strength instead of offering a repeat', async () => {
      await pressButton('Save');

      expect(await screen.findByText('Choose or type the other strength.')).toBeVisible();
      expect(screen.queryByText('Update existing card (repeat)')).toBeNull();
    });
  });
});

describe('after a medication for another profile', () => {
  it('"Save, add another" stays with that profile', async () => {
    services = await createTestServices();
    await loadScenario('subscribedCarer', services);
    await renderApp(services);
    await pressButton('Add medicine');
    await pressButton(/^Type it in/);
    await fillMedication('Samplex');
    await pressControl('radio', 'Mum');

    await pressButton('Save, add another');

    expect(await screen.findByText('Samplex saved under Mum')).toBeVisible();
    expect(screen.getByRole('radio', { name: 'Mum' })).toBeChecked();
  });
});
