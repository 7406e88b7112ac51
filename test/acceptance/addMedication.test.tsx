import { fireEvent, screen } from '@testing-library/react-native';

import type { FakeServices } from '../../dev/createFakeServices';
import { selectAllSummaries } from '../../src/features/medications/medicationSelectors';
import { chooseFrequency } from '../chooseFrequency';
import { createTestDevice, createTestServices } from '../createTestDevice';
import { fillField, pressButton, pressControl, renderApp } from '../renderApp';

let services: FakeServices;

async function fillTypicalValues() {
  await fillField('Morning', '½');
  await fillField('Evening', '1');
  await fillField('Current stock', '28');
}

async function chooseDosageForm(name: string) {
  await pressButton(/, Form$/);
  await pressControl('radio', name);
}

async function expectSavedMedication(name: RegExp) {
  await pressButton('Save');
  expect(await screen.findByRole('button', { name: /^Metformin/ })).toHaveAccessibleName(name);
}

async function countStoredMedications() {
  return selectAllSummaries((await createTestDevice(services)).getState()).length;
}

beforeEach(async () => {
  services = await createTestServices();
  await renderApp(services);
  await pressButton(/^Type it in/);
  await fillField('Name', 'Metformin');
});

describe('adding a medication by hand', () => {
  it('shows 18 days left, the run-out and the reorder date for 28 tablets at ½ + 1', async () => {
    await fillTypicalValues();

    await expectSavedMedication(/ 18 days left, Runs out 29 Jan, Reorder 22 Jan/);
  });

  it('shows the forecast before saving', async () => {
    await fillTypicalValues();

    expect(screen.getByText('Lasts 18 days · reorder Fri 22 Jan')).toBeVisible();
  });

  it('counts an inhaler as unopened ones plus the open one', async () => {
    await chooseDosageForm('Inhaler');
    await fillField('Morning', '4');
    await fillField('Each inhaler holds', '120');
    await fillField('Unopened', '1');
    await fillField('Left in the open one', '40');

    await expectSavedMedication(/ 40 days left/);
  });

  it('marks the forecast of drops as approximate', async () => {
    await chooseDosageForm('Drops');
    await fillField('Bedtime', '1');
    await fillField('Each bottle holds', '50');
    await fillField('Unopened', '1');

    await expectSavedMedication(/about 50 days left/);
  });

  it('saves different doses on different weekdays', async () => {
    await chooseFrequency('Certain days');
    await pressControl('checkbox', 'Monday');
    await fillField('Evening', '2');
    await pressButton('Different dose on other days');
    fireEvent.press(screen.getAllByRole('checkbox', { name: 'Thursday' })[1]!);
    fireEvent.changeText(screen.getAllByLabelText('Evening')[1]!, '1');
    await fillField('Current stock', '6');

    await expectSavedMedication(
      / 14 days left.*2 tablets on Monday evenings; 1 tablet on Thursday evenings/,
    );
  });

  it('saves a dose every few days', async () => {
    await chooseFrequency('Every few days');
    await fillField('Every', '3');
    await fillField('Date of a dose', '11/1/27');
    await fillField('Morning', '2');
    await fillField('Current stock', '80');

    await expectSavedMedication(/ 120 days left/);
  });

  it('shows no forecast for an as-needed medication', async () => {
    await chooseFrequency('As needed');
    await fillField('Current stock', '20');

    await expectSavedMedication(/^Metformin, 20 tablets left, No script added, As needed$/);
  });

  it('saves a taper with its last day', async () => {
    await fillField('Morning', '4');
    await fillField('Current stock', '60');
    await pressButton('Short course or taper');
    for (const stepNumber of [1, 2, 3]) {
      await pressButton('Add a dose change');
      fireEvent.changeText(
        screen.getAllByLabelText('Morning')[stepNumber]!,
        String(4 - stepNumber),
      );
      await fillField(`Change ${stepNumber} starts`, `${11 + 5 * stepNumber}/1/27`);
    }
    await fillField('Last day', '30/1/27');

    await expectSavedMedication(/Enough to finish, 10 spare/);
  });

  it('keeps the later dose change when an earlier one is removed', async () => {
    await fillTypicalValues();
    await pressButton('Short course or taper');
    await pressButton('Add a dose change');
    await pressButton('Add a dose change');
    fireEvent.changeText(screen.getAllByLabelText('Morning')[2]!, '1');
    await fillField('Change 2 starts', '21/1/27');

    await pressButton('Remove dose change 1');

    await expectSavedMedication(/ 23 days left/);
  });

  it('saves once after a double tap', async () => {
    await fillTypicalValues();
    fireEvent.press(screen.getByRole('button', { name: 'Save' }));
    fireEvent.press(screen.getByRole('button', { name: 'Save' }));
    await screen.findByText('Metformin saved');

    expect(await countStoredMedications()).toBe(1);
  });

  it('asks before discarding typed text', async () => {
    await pressButton('Back');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Metformin');
  });
});

describe('an invalid field', () => {
  it.each([
    ['Name', ' ', 'Enter the medicine’s name.'],
    ['Name', 'x'.repeat(121), 'Use 120 characters or fewer.'],
    ['Current stock', 'lots', 'Enter a number, such as 28 or 1.5.'],
    ['Current stock', '100001', 'Enter 100,000 or less.'],
    ['Repeats left', '100', 'Enter a whole number from 0 to 99.'],
    ['Script expires', '31/2/2027', 'Enter a date with the day first, such as 3/4/2027.'],
  ])('%s gets its own message and saves nothing (case %#)', async (label, text, message) => {
    await fillTypicalValues();
    await pressButton(/^Script details/);
    await fillField(label, text);

    await pressButton('Save');

    expect(await screen.findByText(message)).toBeVisible();
    expect(await countStoredMedications()).toBe(0);
  });

  it('includes a non-daily dose without a day', async () => {
    await fillTypicalValues();
    await chooseFrequency('Certain days');

    await pressButton('Save');

    expect(await screen.findByText('Choose at least one day.')).toBeVisible();
  });
});

describe('a failed write', () => {
  it('keeps the form and changes nothing', async () => {
    await fillTypicalValues();
    jest.spyOn(services.sql, 'executeTransaction').mockRejectedValue(new Error('disk full'));

    await pressButton('Save');

    expect(await screen.findByText(/^Couldn’t save/)).toBeVisible();
    expect(screen.getByLabelText('Current stock')).toHaveDisplayValue('28');
    expect(await countStoredMedications()).toBe(0);
  });
});
