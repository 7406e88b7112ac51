import { screen } from '@testing-library/react-native';

import type { FakeServices } from '../../dev/createFakeServices';
import { fillSampleBox, setUpSampleBox } from '../../dev/samples/boxThunks';
import { addSampleMedication } from '../../dev/samples/sampleThunks';
import { createTestDevice } from '../createTestDevice';
import { pressButton, pressControl, renderApp } from '../renderApp';

let services: FakeServices;

/** 16 tablets, 7 of them in the box, reorder on 20 Jan. The trip is from 16 to 24 Jan. */
beforeEach(async () => {
  const device = await createTestDevice();
  await device.dispatch(addSampleMedication({ stockUnits: 16, script: {} }));
  await device.dispatch(setUpSampleBox({ lengthDays: 7 }));
  await device.dispatch(fillSampleBox());
  services = device.services;
  await renderApp(services);
  await pressButton(/^Plan a trip/);
  await pressButton(/^Leaving/);
  await pressControl('radio', 'Saturday 16 January 2027');
  await pressButton(/^Back home/);
  await pressControl('radio', 'Sunday 24 January 2027');
});

describe('a trip plan', () => {
  it('is shared with what to collect and what is already in the box', async () => {
    await pressButton('Share list');

    expect(services.shareSheet.sharedTexts[0]!.split(/\n+/)).toEqual([
      'Medicines for 16 Jan to 24 Jan',
      'Collect before you go',
      '• Metformin 500 mg: Collect 1 supply by Fri 15 Jan · Short by 1 tablet',
      'What to pack',
      '• Metformin 500 mg: 12 tablets · 2 already in the box, 10 from the packs',
      'These amounts cover both travel days and 3 spare days.',
    ]);
  });

  it('follows a change of the spare days', async () => {
    await pressButton('Decrease Spare days');

    expect(screen.getByText('You have enough for 9 days away')).toBeOnTheScreen();
  });

  it('opens a medication from its row', async () => {
    await pressButton(/Collect 1 supply/);

    expect(screen.getByRole('button', { name: 'Record pickup' })).toBeOnTheScreen();
  });
});

describe('a saved trip', () => {
  beforeEach(() => pressButton('Save trip'));

  it('puts its collect-by date on Home', () => {
    expect(screen.getByText('Collect by 15 Jan for the 16 Jan trip')).toBeOnTheScreen();
  });

  it('is the reason for an item of the pharmacy run', async () => {
    await pressButton(/pharmacy run/i);

    expect(screen.getByText(/For the 16 Jan trip/)).toBeOnTheScreen();
  });

  it('leaves Home when it is deleted', async () => {
    await pressButton(/^Trip, 16 Jan to 24 Jan/);

    await pressButton('Delete trip');

    expect(screen.queryByText(/16 Jan/)).not.toBeOnTheScreen();
  });
});
