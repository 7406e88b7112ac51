import { screen } from '@testing-library/react-native';

import { fillSampleBox, setUpSampleBox } from '../../dev/samples/boxThunks';
import { launchMedicationDetail } from '../launchMedicationDetail';
import { fillField, pressButton, pressControl } from '../renderApp';

async function editStrength(strength: string, isBoxed = false): Promise<void> {
  await launchMedicationDetail({ strength: '5 mg', script: {} }, async device => {
    if (isBoxed) {
      await device.dispatch(setUpSampleBox());
      await device.dispatch(fillSampleBox());
    }
  });
  await pressButton('More actions');
  await pressButton('Edit medicine');
  await fillField('Strength', strength);
  await pressButton('Save');
}

async function saveNewStrength(countText: string, retainedSupplyName?: RegExp): Promise<void> {
  await pressControl('radio', /^It’s a new strength/);
  if (retainedSupplyName) {
    await pressControl('checkbox', retainedSupplyName);
  }
  await fillField('Stock of 10 mg', countText);
  await pressButton('Save new strength');
}

describe('editing a strength', () => {
  it('asks nothing about another spelling', async () => {
    await editStrength('5mg');

    expect(await screen.findByRole('tab', { name: 'History' })).toBeOnTheScreen();
  });

  it('keeps the stock after a correction', async () => {
    await editStrength('10 mg');

    await pressControl('radio', /^It corrects a mistake/);
    await pressButton('Save correction');
    await pressControl('tab', 'History');

    expect(screen.getByText('Counted 30 on 11 Jan = 30')).toBeOnTheScreen();
    expect(screen.queryByText('Strength changed')).toBeNull();
  });

  it('requires a count of a new strength', async () => {
    await editStrength('10 mg');

    await saveNewStrength('');

    expect(screen.getByRole('button', { name: 'Save new strength' })).toBeOnTheScreen();
  });

  it('shows a new strength in History', async () => {
    await editStrength('10 mg');

    await saveNewStrength('12');
    await pressControl('tab', 'History');

    expect(screen.getByText('Mon 11 Jan · 5 mg to 10 mg')).toBeOnTheScreen();
  });

  it('stops showing the repeats of the previous strength', async () => {
    await editStrength('10 mg');

    await saveNewStrength('12');

    expect(screen.queryByText(/5 repeats left/)).toBeNull();
  });

  it('keeps the repeats of a ticked script', async () => {
    await editStrength('10 mg');

    await saveNewStrength('12', /^Script of/);

    expect(screen.getByText(/5 repeats left/)).toBeOnTheScreen();
  });

  it('shows the previous repeats again once the count of a new strength is removed', async () => {
    await editStrength('10 mg');
    await saveNewStrength('12');
    await pressControl('tab', 'History');
    await pressButton('12');

    await pressButton('Remove this entry');
    await pressControl('tab', 'Scripts');

    expect(screen.getByText(/5 repeats left/)).toBeOnTheScreen();
  });

  it('leaves the boxed tablets out of the count of a new strength', async () => {
    await editStrength('10 mg', true);

    await saveNewStrength('12');
    await pressControl('tab', 'History');

    expect(screen.getByText('Counted 12 on 11 Jan = 12')).toBeOnTheScreen();
  });
});
