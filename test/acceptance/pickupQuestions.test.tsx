import { screen } from '@testing-library/react-native';

import type { MedicationOptions } from '../../dev/samples/drafts';
import { addSampleMedication, recordSamplePickup } from '../../dev/samples/sampleThunks';
import { toQuantity } from '../../src/domain/quantity/quantity';
import { addOwing } from '../../src/features/stock/stockThunks';
import { formatDateInput } from '../../src/shared/format/formatDate';
import { getDay } from '../dates';
import { launchMedicationDetail } from '../launchMedicationDetail';
import { fillField, pressButton, pressControl, renderApp } from '../renderApp';
import { createSyncedPair, syncInOrder } from '../sync/syncDevices';

const INHALER: MedicationOptions = { form: 'inhaler', unit: 'puff', usesPerUnit: toQuantity(200) };
const DATE_REQUIRED = 'Choose the day you collected it.';

const expectText = (text: string | RegExp) => expect(screen.getByText(text)).toBeOnTheScreen();

describe('a pickup on day 24, when a stock of 10 ran out on day 10', () => {
  const launchAtZero = (owedUnits = 0) =>
    launchMedicationDetail({ stockUnits: 10, script: {} }, async ({ dispatch, setDate }, id) => {
      if (owedUnits > 0) {
        await dispatch(addOwing(id, toQuantity(owedUnits)));
      }
      setDate(getDay(24));
    });

  it('is not saved without a date', async () => {
    await launchAtZero();
    await pressButton('Record pickup');

    await pressButton('Save pickup');

    expectText(DATE_REQUIRED);
  });

  it('supplies the doses since its date', async () => {
    await launchAtZero();
    await pressButton('Record pickup');
    await fillField('Pickup date', formatDateInput(getDay(3)));

    await pressButton('Save pickup');

    expectText('Pickup recorded · 16 tablets in stock');
  });

  it('omits "today" from the quantity label beside a past date', async () => {
    await launchAtZero();
    await pressButton('Record pickup');

    await fillField('Pickup date', formatDateInput(getDay(3)));

    expect(screen.getByLabelText('Took home')).toBeOnTheScreen();
  });

  it('previews a run-out that is still in the past', async () => {
    await launchAtZero();
    await pressButton('Record pickup');
    await fillField('Pickup date', formatDateInput(getDay(3)));

    await fillField('Took home', '5');

    expectText('Ran out 26 Jan, by our count · reorder now');
  });

  it('asks for the date of a collected owing', async () => {
    await launchAtZero(20);
    await pressButton('Mark collected');
    await pressControl('radio', 'Yesterday');

    await pressButton('Save');

    expectText('Collected 20 tablets · 19 tablets in stock');
  });

  it('asks for the date at the counter', async () => {
    await launchAtZero();
    await pressButton('Back');
    await pressButton(/pharmacy run/);
    await pressButton('Collect 1 item');
    await pressButton('Next');

    await pressButton('Record 1 pickup');

    expectText(DATE_REQUIRED);
  });
});

describe('Record Pickup', () => {
  it('names a pickup that another device recorded two days ago', async () => {
    const { phone, tablet } = await createSyncedPair();
    await tablet.dispatch(recordSamplePickup(await tablet.dispatch(addSampleMedication())));
    await syncInOrder(tablet, phone);
    phone.setDate(getDay(2));
    await renderApp(phone.services);
    await pressButton(/^Metformin/);

    await pressButton('Record pickup');

    expectText(/^30 tablets on Mon 11 Jan/);
  });

  it('takes a number of containers after the unit is switched', async () => {
    await launchMedicationDetail(INHALER);
    await pressButton('Record pickup');
    await pressButton(/Enter Took home today in inhalers/);
    await fillField('Took home today', '2');

    await pressButton('Save pickup');

    expectText('Pickup recorded · 430 puffs in stock');
  });
});

describe('an owing', () => {
  it('rejects less than one inhaler', async () => {
    await launchMedicationDetail(INHALER);
    await pressButton('More actions');
    await pressButton('Add owing');
    await fillField('The pharmacy owes you', '1');

    await pressButton('Save');

    expectText('Enter the number of puffs: 1 inhaler = 200 puffs.');
  });

  it('rejects collecting more than is owed', async () => {
    await launchMedicationDetail(INHALER, ({ dispatch }, id) =>
      dispatch(addOwing(id, toQuantity(200))),
    );
    await pressButton(/^Owing since/);
    await fillField('Collected today', '1,200');

    await pressButton('Save');

    expectText(/^Only 1 inhaler = 200 puffs can be collected/);
  });
});

describe('moving a pickup of 30 to before a recount of 3', () => {
  beforeEach(async () => {
    await launchMedicationDetail({ stockUnits: 3 }, ({ dispatch }, id) =>
      dispatch(recordSamplePickup(id)),
    );
    await pressControl('tab', 'History');
    await pressButton(/^Picked up/);
    await fillField('Date', formatDateInput(getDay(-1)));
  });

  it('is not saved without an answer', async () => {
    await pressButton('Save');

    expectText('Choose whether that count included this.');
  });

  it.each([
    ['Yes, it did', 3],
    ['No, it didn’t', 33],
  ])('with the answer "%s" leaves %i', async (answer, expectedUnits) => {
    await pressControl('radio', answer);

    await pressButton('Save');

    expectText(`Entry corrected · ${expectedUnits} tablets in stock`);
  });
});
