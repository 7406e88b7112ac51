import { screen } from '@testing-library/react-native';

import { createSampleCode } from '../../dev/samples/createSampleCode';
import type { MedicationOptions } from '../../dev/samples/drafts';
import { addSampleMedication, addSampleScript } from '../../dev/samples/sampleThunks';
import type { MedicationSummary } from '../../src/domain/medications/summarizeMedication';
import { toQuantity } from '../../src/domain/quantity/quantity';
import { addOwing } from '../../src/features/stock/stockThunks';
import { createTestDevice, type TestDevice } from '../createTestDevice';
import { getDay } from '../dates';
import { fillField, pressButton, pressControl, renderApp } from '../renderApp';

const CODE = createSampleCode(1);
const NEXT_CODE = createSampleCode(2);

let device: TestDevice;
let medicationId: string;

/** Five tablets, so the reorder is due. */
async function addMedication(options: MedicationOptions): Promise<void> {
  device = await createTestDevice();
  medicationId = await device.dispatch(addSampleMedication({ stockUnits: 5, ...options }));
}

async function openCounter(): Promise<void> {
  await renderApp(device.services);
  await pressButton(/pharmacy run/);
  await pressButton('Collect 1 item');
}

async function openReview(): Promise<void> {
  await openCounter();
  await pressButton('Next');
}

async function openPickupForm(): Promise<void> {
  await addMedication({ script: { code: CODE } });
  await openReview();
  await pressButton(/^Change amount/);
}

async function recordRun(): Promise<MedicationSummary> {
  await pressButton('Record 1 pickup');
  return (await createTestDevice(device.services)).getSummary(medicationId);
}

describe('the list of items with no code', () => {
  it.each<[string, MedicationOptions]>([
    ['No code saved', { script: {} }],
    ['Kept at the pharmacy', { script: { location: 'pharmacy' } }],
    ['No script needed', { isPrescription: false }],
  ])('says "%s" for %j', async (expectedText, options) => {
    await addMedication(options);
    await openCounter();

    expect(screen.getByText(expectedText)).toBeVisible();
  });

  it('is one step for all of them', async () => {
    await addMedication({ script: { location: 'pharmacy' } });
    await device.dispatch(
      addSampleMedication({ name: 'Sertraline', stockUnits: 5, script: { location: 'paper' } }),
    );
    await renderApp(device.services);
    await pressButton(/pharmacy run/);
    await pressButton('Collect 2 items');
    await pressButton('Next');

    expect(screen.getByRole('heading', { name: 'What came home?' })).toBeVisible();
  });

  it('hides an expired code', async () => {
    await addMedication({ script: { code: CODE, expiryDate: getDay(-1) } });
    await renderApp(device.services);
    await pressButton(/pharmacy run/);
    await pressControl('checkbox', /^Metformin/);
    await pressButton('Collect 1 item');

    expect(screen.getByText('Needs a new script')).toBeVisible();
    expect(screen.queryByText(CODE)).toBeNull();
  });
});

describe('recording at the counter', () => {
  it('creates an owing from corrected quantities', async () => {
    await openPickupForm();
    await fillField('Took home today', '20');
    await fillField('Still owed', '10');
    await pressButton('Done');

    expect(await recordRun()).toMatchObject({
      totalQuantity: toQuantity(25),
      openOwings: [{ quantity: toQuantity(10) }],
    });
  });

  it('keeps a correction when its form is opened again', async () => {
    await openPickupForm();
    await fillField('Took home today', '28');
    await pressButton('Done');
    await pressButton(/^Change amount/);

    expect(screen.getByLabelText('Took home today')).toHaveDisplayValue('28');
  });

  it('uses one repeat for each supply', async () => {
    await openPickupForm();
    await pressButton(/several supplies/);
    await pressButton('Increase Supplies');
    await pressButton('Done');

    expect(await recordRun()).toMatchObject({
      totalQuantity: toQuantity(65),
      currentScript: { repeatsLeft: 3 },
    });
  });

  it('collects an owing without using a repeat', async () => {
    await addMedication({ stockUnits: 60, script: { code: CODE } });
    await device.dispatch(addOwing(medicationId, toQuantity(10)));
    await openReview();

    expect(await recordRun()).toMatchObject({
      totalQuantity: toQuantity(70),
      currentScript: { code: CODE, state: 'active' },
    });
  });

  it.each<[string, MedicationOptions]>([
    ['the script has none', { script: { quantity: null } }],
    ['no script is needed', { isPrescription: false }],
  ])('asks for the quantity when %s', async (_condition, options) => {
    await addMedication(options);
    await openReview();
    await pressButton('Record 1 pickup');
    await fillField('Took home today', '28');
    await pressButton('Done');

    expect((await recordRun()).totalQuantity).toBe(toQuantity(33));
  });

  it('asks which code was used when the next one was saved first', async () => {
    await addMedication({ script: { code: CODE } });
    await device.dispatch(addSampleScript(medicationId, { code: NEXT_CODE, repeatsLeft: 4 }));
    await openReview();
    await pressButton('Record 1 pickup');
    await pressControl('radio', /^The previous code/);
    await pressButton('Done');

    expect((await recordRun()).scripts).toMatchObject([
      { code: NEXT_CODE, state: 'active' },
      { code: CODE, state: 'dispensed' },
    ]);
  });
});
