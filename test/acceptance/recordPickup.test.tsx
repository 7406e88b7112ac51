import { screen } from '@testing-library/react-native';

import { fillSampleBox, setUpSampleBox } from '../../dev/samples/boxThunks';
import { createSampleCode } from '../../dev/samples/createSampleCode';
import { addSampleScript } from '../../dev/samples/sampleThunks';
import { getDay } from '../dates';
import { launchMedicationDetail } from '../launchMedicationDetail';
import { fillField, pressButton, pressControl } from '../renderApp';

const script = { code: createSampleCode(1) };

function expectStock(text: string) {
  expect(screen.getByRole('button', { name: /^In stock/ })).toHaveTextContent(
    new RegExp(`today${text}`),
  );
}

describe('a pickup of 30 with 10 owed', () => {
  beforeEach(async () => {
    await launchMedicationDetail({ script });
    await pressButton('Record pickup');
    await fillField('Still owed', '10');
  });

  it('shows an owing badge until the owing is marked collected', async () => {
    await pressButton('Save pickup');
    expect(await screen.findByText('10 owing')).toBeVisible();

    await pressButton('Mark collected');

    expect(screen.queryByText('10 owing')).toBeNull();
    expectStock('70 tablets');
  });

  it('shows the remainder after part of the owing is collected', async () => {
    await pressButton('Save pickup');
    await pressButton(/^Owing since/);
    await fillField('Collected today', '4');

    await pressButton('Save');

    expect(await screen.findByText('6 owing')).toBeVisible();
  });

  it('offers the quantity that the script implies', async () => {
    await pressButton('I took home 20');

    expect(screen.getByLabelText('Took home today')).toHaveDisplayValue('20');
  });

  it('shows the resulting run-out before saving', () => {
    expect(screen.getByText('Lasts 60 days · runs out Fri 12 Mar')).toBeVisible();
  });

  it('adds no stock when that day’s count included it', async () => {
    await pressControl('switch', /already included/);

    await pressButton('Save pickup');

    expectStock('30 tablets');
  });

  it('keeps the repeats when it did not use the saved script', async () => {
    await pressControl('switch', /didn’t use the saved script/);

    await pressButton('Save pickup');
    await pressButton('Back');

    expect(await screen.findByRole('button', { name: /^Metformin/ })).toHaveAccessibleName(
      / 60 days left.*5 repeats/,
    );
  });

  it('is reverted by Undo', async () => {
    await pressButton('Save pickup');

    await pressButton('Undo');

    expectStock('30 tablets');
  });
});

describe('a new code that arrives before the pickup is recorded', () => {
  it('offers the pickup of the old code and keeps the new code’s repeats', async () => {
    await launchMedicationDetail({ script });
    await pressControl('tab', 'Scripts');
    await pressButton('Add a script');
    await pressButton(/^Type it in/);
    await fillField('Code', createSampleCode(2));
    await pressButton('Save');

    await pressButton('Record pickup');
    await pressButton('Save pickup');
    await pressButton('Back');

    expect(await screen.findByRole('button', { name: /^Metformin/ })).toHaveAccessibleName(
      / 60 days left.*4 repeats/,
    );
  });

  it('makes the next Record Pickup ask which code was used', async () => {
    await launchMedicationDetail({ script }, ({ dispatch }, id) =>
      dispatch(addSampleScript(id, { code: createSampleCode(2) })),
    );
    await pressButton('Record pickup');

    await pressButton('Save pickup');

    expect(await screen.findByText('Choose which code was used.')).toBeVisible();
  });
});

describe('a pickup of a boxed medication', () => {
  it('gives the stock as that of the packs', async () => {
    await launchMedicationDetail({ stockUnits: 7 }, async device => {
      await device.dispatch(setUpSampleBox());
      await device.dispatch(fillSampleBox());
    });

    await pressButton('Record pickup');

    expect(screen.getByText('0 tablets in the packs')).toBeOnTheScreen();
  });
});

describe('the last supply of a script', () => {
  const lastScript = { ...script, repeatsLeft: 1 };

  it('warns that a new script is needed', async () => {
    await launchMedicationDetail({ script: lastScript });

    await pressButton('Record pickup');

    expect(await screen.findByText(/You will need a new script/)).toBeVisible();
  });

  it('says that another script is saved when one is queued', async () => {
    const queuedScript = { code: createSampleCode(2), expiryDate: getDay(360) };
    await launchMedicationDetail({ script: lastScript }, ({ dispatch }, id) =>
      dispatch(addSampleScript(id, queuedScript, 'keepBoth')),
    );

    await pressButton('Record pickup');

    expect(await screen.findByText(/You have another script saved/)).toBeVisible();
  });
});
