import { screen } from '@testing-library/react-native';

import { setUpSampleBox } from '../../dev/samples/boxThunks';
import { createSampleMessage, NEXT_REPEATS } from '../../dev/samples/sampleLinks';
import type { TestDevice } from '../createTestDevice';
import { fillField, pressControl } from '../renderApp';
import { createShareDevice, launchAndPress, saveSharedRepeat } from '../shareSteps';

let device: TestDevice;

beforeEach(async () => {
  ({ device } = await createShareDevice());
});

describe('a share that is saved over a step', () => {
  it('returns to the box setup with its slots', async () => {
    await launchAndPress(device, ['Box', /^Set up box/, /^Next$/]);
    await pressControl('checkbox', 'Morning');

    await saveSharedRepeat(device);

    expect(screen.getByRole('checkbox', { name: 'Morning' })).not.toBeChecked();
  });

  it('returns to a guided fill with its count', async () => {
    await device.dispatch(setUpSampleBox());
    await launchAndPress(device, [
      'Box',
      /^Start guided fill/,
      /^Start$/,
      /^Have a different number/,
    ]);
    await fillField('In the packs', '11');

    await saveSharedRepeat(device);

    expect(screen.getByLabelText('In the packs')).toHaveDisplayValue('11');
  });

  it('returns to a trip with its first date', async () => {
    await launchAndPress(device, [/^Plan a trip/, /^Leaving/]);
    await pressControl('radio', /^Monday 25 January/);

    await saveSharedRepeat(device);

    expect(screen.getByText('Mon 25 Jan')).toBeVisible();
  });

  it("returns to the month of an appointment's calendar", async () => {
    await launchAndPress(device, ['Visit Prep', /^Appointment/, /^Next month/]);

    await saveSharedRepeat(device);

    expect(screen.getByRole('radio', { name: /^Monday 15 February/ })).toBeOnTheScreen();
  });

  it("returns to the counter's review with its selection", async () => {
    await launchAndPress(device, [/pharmacy run/i, /^Collect 2 items/, /^Next$/, /^Next$/]);
    await pressControl('checkbox', /^Metformin/);

    await saveSharedRepeat(device);

    expect(screen.getByRole('checkbox', { name: /^Metformin/ })).not.toBeChecked();
    expect(screen.getByRole('checkbox', { name: /^Atorvastatin/ })).toBeChecked();
  });

  it('returns to other new repeats with their selection', async () => {
    device.services.clipboard.text = createSampleMessage(NEXT_REPEATS[1]!.code);
    await launchAndPress(device, [/^Add medicine/, /^Paste an eScript/, /^Paste$/]);
    await pressControl('checkbox', /^Metformin/);

    await saveSharedRepeat(device);

    expect(screen.getByRole('checkbox', { name: /^Metformin/ })).not.toBeChecked();
  });
});
