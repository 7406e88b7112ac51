import { act, screen } from '@testing-library/react-native';

import { createSampleCode } from '../../dev/samples/createSampleCode';
import { recordSamplePickup } from '../../dev/samples/sampleThunks';
import { getDay } from '../dates';
import { launchMedicationDetail } from '../launchMedicationDetail';
import { pressButton } from '../renderApp';

const code = createSampleCode(1);

describe('Show Code', () => {
  it('shows the QR code and its text in airplane mode', async () => {
    await launchMedicationDetail({ script: { code } }, ({ services }) => {
      services.connectivity.isConnected = false;
    });

    await pressButton('Show code');

    expect(screen.getByRole('img', { name: 'QR code for Metformin 500 mg' })).toBeVisible();
    expect(screen.getByText(code)).toBeVisible();
  });

  it('asks for a new script when the only script is dispensed', async () => {
    await launchMedicationDetail({ script: { code, repeatsLeft: 1 } }, ({ dispatch }, id) =>
      dispatch(recordSamplePickup(id)),
    );

    await pressButton('Show code');

    expect(screen.getByText('No usable code — request a new script')).toBeVisible();
    expect(screen.queryByText(code)).toBeNull();
  });

  it('asks for the next link when repeats are left', async () => {
    await launchMedicationDetail({ script: { code } }, ({ dispatch }, id) =>
      dispatch(recordSamplePickup(id)),
    );

    await pressButton('Show code');

    expect(screen.getByText('No usable code')).toBeVisible();
    expect(
      screen.getByText("4 repeats left. Add the link from your pharmacy's next message"),
    ).toBeVisible();
  });

  it.each([
    ['paper', /^This script is on paper/],
    ['pharmacy', /^Your pharmacy keeps this script/],
    ['activeScriptList', /^This script is on an Active Script List/],
  ] as const)(
    'explains a script with no code and the location %s',
    async (location, expectedText) => {
      await launchMedicationDetail({ script: { location } });

      await pressButton('Show code');

      expect(screen.getByText('No usable code')).toBeVisible();
      expect(screen.getByText(expectedText)).toBeVisible();
    },
  );

  it('removes a code that expires while it is displayed', async () => {
    const services = await launchMedicationDetail({ script: { code, expiryDate: getDay(0) } });
    await pressButton('Show code');

    services.clock.setDate(getDay(1));
    await act(async () => services.lifecycle.setState('active'));

    expect(screen.getByText('The script expired on 11 Jan 2027.')).toBeVisible();
    expect(screen.queryByText(code)).toBeNull();
  });
});

describe('the brightness', () => {
  async function showCode() {
    const services = await launchMedicationDetail({ script: { code } });
    await pressButton('Show code');
    return services;
  }

  it('is maximized while a code is displayed', async () => {
    expect((await showCode()).brightness.isMaximized).toBe(true);
  });

  it('is restored on leaving', async () => {
    const { brightness } = await showCode();

    await pressButton('Back');

    expect(brightness.isMaximized).toBe(false);
  });

  it('is restored on backgrounding', async () => {
    const { brightness, lifecycle } = await showCode();

    await act(async () => lifecycle.setState('background'));

    expect(brightness.isMaximized).toBe(false);
  });
});
