import { screen } from '@testing-library/react-native';

import { createDoses } from '../../dev/samples/drafts';
import { recordSamplePickup } from '../../dev/samples/sampleThunks';
import { toQuantity } from '../../src/domain/quantity/quantity';
import { getDay } from '../dates';
import { launchMedicationDetail } from '../launchMedicationDetail';
import { fillField, pressButton, pressControl } from '../renderApp';

async function expectHomeRow(name: RegExp) {
  expect(await screen.findByRole('button', { name: /^Metformin/ })).toHaveAccessibleName(name);
}

async function chooseAction(name: string | RegExp) {
  await pressButton('More actions');
  await pressButton(name);
}

describe('a medication of 30 tablets, ten days after it was saved', () => {
  beforeEach(() => launchMedicationDetail({}, device => device.setDate(getDay(10))));

  it('takes a new count', async () => {
    await pressButton(/^In stock/);
    await fillField('Current stock', '25');
    await pressButton('Save');
    await pressButton('Back');

    await expectHomeRow(/ 25 days left/);
  });

  it('starts an edited dose today', async () => {
    await chooseAction('Edit medicine');
    await fillField('Morning', '2');
    await pressButton('Save');
    await pressButton('Back');

    await expectHomeRow(/ 10 days left/);
  });

  it('gives back the doses of a backdated pause', async () => {
    await chooseAction(/^Pause/);
    await fillField('First paused day', '11/1/27');
    await pressButton('Save pause');
    await pressButton('Resume');
    await pressButton('Back');

    await expectHomeRow(/ 30 days left/);
  });

  it('takes an owing', async () => {
    await chooseAction('Add owing');
    await fillField('The pharmacy owes you', '14');
    await pressButton('Save');
    await pressButton('Back');

    await expectHomeRow(/14 owing/);
  });

  it('returns to Home when archiving is undone', async () => {
    await chooseAction(/^Archive/);
    await screen.findByText('Add your first medicine');

    await pressButton('Undo');

    await expectHomeRow(/ 20 days left/);
  });

  it('is deleted after confirmation', async () => {
    await chooseAction('Delete');

    await pressButton('Delete');

    expect(await screen.findByText('Add your first medicine')).toBeVisible();
  });

  it('prefills its dose and stock when the same medication is typed in again', async () => {
    await pressButton('Back');
    await pressButton('Add medicine');
    await pressButton(/^Type it in/);
    await fillField('Name', 'METFORMIN');
    await fillField('Strength', '500mg');

    await pressControl('radio', /^Update existing card \(repeat\)/);

    expect(screen.getByLabelText('Morning')).toHaveDisplayValue('1');
    expect(screen.getByLabelText('Current stock')).toHaveDisplayValue('20');
  });
});

describe('History', () => {
  it('explains today’s count', async () => {
    await launchMedicationDetail(
      { stockUnits: 28, doses: createDoses({ morning: 0.5, evening: 1 }) },
      (device, id) => {
        device.setDate(getDay(10));
        return device.dispatch(recordSamplePickup(id));
      },
    );

    await pressControl('tab', 'History');

    expect(
      screen.getByText('Counted 28 on 11 Jan, + 30 picked up, − 15 used in doses = 43'),
    ).toBeVisible();
  });
});

describe('an as-needed medication', () => {
  it('needs attention once "Used one" reaches its low-stock level', async () => {
    await launchMedicationDetail({ doses: [], stockUnits: 6, lowStockLevel: toQuantity(5) });

    await pressButton('Used one Metformin');

    expect(await screen.findByText('Running low')).toBeVisible();
  });
});
