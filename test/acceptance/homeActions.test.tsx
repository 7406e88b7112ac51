import { screen } from '@testing-library/react-native';

import { createSampleCode } from '../../dev/samples/createSampleCode';
import type { MedicationOptions } from '../../dev/samples/drafts';
import {
  addSampleMedication,
  addSampleProfile,
  setEntitlement,
} from '../../dev/samples/sampleThunks';
import { toQuantity } from '../../src/domain/quantity/quantity';
import { addOwing } from '../../src/features/stock/stockThunks';
import { createTestDevice, type TestDevice } from '../createTestDevice';
import { pressButton, pressControl, renderApp } from '../renderApp';

let device: TestDevice;

async function launchWithMedication(options: MedicationOptions): Promise<void> {
  await device.dispatch(addSampleMedication(options));
  await renderApp(device.services);
}

beforeEach(async () => {
  device = await createTestDevice();
});

describe('a medication on Home', () => {
  it('opens its code when a reorder is due', async () => {
    await launchWithMedication({ stockUnits: 5, script: { code: createSampleCode(1) } });

    await pressButton('Show code, Metformin');

    expect(await screen.findByRole('button', { name: 'Record pickup' })).toBeVisible();
  });

  it('collects its owing in one tap', async () => {
    const medicationId = await device.dispatch(addSampleMedication());
    await device.dispatch(addOwing(medicationId, toQuantity(10)));
    await renderApp(device.services);

    await pressButton('Collected, Metformin');

    expect(await screen.findByRole('button', { name: / 40 days left, Runs out/ })).toBeVisible();
  });

  it('leaves "Needs attention" after "Not now"', async () => {
    await launchWithMedication({ stockUnits: 371, script: { repeatsLeft: 0 } });

    await pressButton('Not now, Metformin');

    expect(screen.queryByText('Needs attention')).toBeNull();
  });

  it('keeps the hue that the user chooses', async () => {
    await launchWithMedication({});
    await pressButton(/^Metformin/);
    await pressButton('More actions');
    await pressButton(/^Colour and shape/);

    await pressControl('radio', 'Brown');
    await pressButton('Save');

    await pressButton('More actions');
    await pressButton(/^Colour and shape/);
    expect(screen.getByRole('radio', { name: 'Brown' })).toBeChecked();
  });
});

describe('the pharmacy run task', () => {
  it('says that its counts cover every profile', async () => {
    await device.dispatch(addSampleMedication({ stockUnits: 5 }));
    await device.dispatch(setEntitlement(device.services, 'subscribed'));
    await device.dispatch(addSampleProfile('Mum', 'orange'));

    await renderApp(device.services);

    expect(await screen.findByText('For everyone · 1 to reorder')).toBeVisible();
  });
});

describe('a toast with Undo, once a sheet opens', () => {
  beforeEach(async () => {
    const medicationId = await device.dispatch(addSampleMedication());
    await device.dispatch(addOwing(medicationId, toQuantity(10)));
    await renderApp(device.services);
    await pressButton('Collected, Metformin');
    await screen.findByRole('button', { name: 'Undo' });
    await pressButton(/^Metformin/);
    await pressButton('More actions');
  });

  it('is not rendered', () => {
    expect(screen.queryByText('Undo', { includeHiddenElements: true })).toBeNull();
  });

  it('returns when the sheet closes', async () => {
    await pressButton('Close');

    expect(await screen.findByRole('button', { name: 'Undo' })).toBeVisible();
  });
});

describe('an error toast', () => {
  it('is rendered while a sheet is open', async () => {
    await launchWithMedication({});
    await pressButton(/^Metformin/);
    await pressButton('More actions');
    await pressButton(/^Colour and shape/);
    await pressControl('radio', 'Brown');
    jest
      .spyOn(device.services.sql, 'executeTransaction')
      .mockRejectedValueOnce(new Error('disk I/O error'));

    await pressButton('Save');

    expect(
      await screen.findByText(/^Couldn’t save/, { includeHiddenElements: true }),
    ).toBeOnTheScreen();
  });

  it('is dismissed by a retry that succeeds', async () => {
    await launchWithMedication({});
    jest
      .spyOn(device.services.sql, 'executeTransaction')
      .mockRejectedValueOnce(new Error('disk I/O error'));
    await pressButton('Not now');
    await screen.findByRole('button', { name: 'Dismiss' });

    await pressButton('Not now');

    expect(screen.queryByRole('button', { name: 'Dismiss' })).toBeNull();
  });
});

describe('Review for a read-only profile', () => {
  it('says so before the form is filled', async () => {
    await device.dispatch(setEntitlement(device.services, 'subscribed'));
    await device.dispatch(addSampleProfile('Mum', 'orange'));
    await device.dispatch(setEntitlement(device.services, 'free'));
    await renderApp(device.services);

    await pressButton(/^Type it in/);

    await screen.findByLabelText('Name');
    expect(screen.getByText('This profile is read-only')).toBeVisible();
  });
});
