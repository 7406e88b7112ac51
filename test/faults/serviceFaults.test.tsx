import { act, screen } from '@testing-library/react-native';

import { createSampleCode } from '../../dev/samples/createSampleCode';
import * as history from '../../src/domain/stock/listHistory';
import { SERVICE_TIMEOUT_MS } from '../../src/utils/withTimeout';
import { launchMedicationDetail } from '../launchMedicationDetail';
import { pressButton, pressControl } from '../renderApp';

const code = createSampleCode(1);
const FAULTS = {
  rejects: () => Promise.reject(new Error('service failed')),
  hangs: () => new Promise<never>(() => {}),
};

describe('the brightness service', () => {
  it.each(Object.entries(FAULTS))(
    'does not hide the code when it %s',
    async (_name, simulateFault) => {
      const { brightness } = await launchMedicationDetail({ script: { code } });
      brightness.maximizeBrightness = simulateFault;

      await pressButton('Show code');

      expect(screen.getByText(code)).toBeVisible();
      expect(screen.queryByText('Screen brightened for scanning')).toBeNull();
    },
  );
});

describe('the SQL driver', () => {
  it('gives a message when a write hangs', async () => {
    const { sql } = await launchMedicationDetail({});
    sql.executeTransaction = FAULTS.hangs;
    await pressButton('Add one');

    await act(() => jest.advanceTimersByTimeAsync(SERVICE_TIMEOUT_MS));

    expect(screen.getByText(/^This is taking too long/)).toBeVisible();
  });
});

describe('an error while rendering', () => {
  async function crashWhileRendering() {
    const services = await launchMedicationDetail({});
    jest.spyOn(console, 'error').mockImplementation(() => {});
    jest.spyOn(history, 'listHistory').mockImplementation(() => {
      throw new RangeError('Metformin has no history');
    });
    await pressControl('tab', 'History');
    return services;
  }

  it('can be shared from the error log without its message', async () => {
    const shareText = jest.spyOn((await crashWhileRendering()).shareSheet, 'shareText');
    await pressButton('Try again');
    await pressControl('tab', 'Settings');
    await pressButton('Error log');

    await pressButton('Share the log');

    expect(shareText.mock.lastCall?.[1]).toContain('render (1)\nRangeError');
    expect(shareText.mock.lastCall?.[1]).not.toContain('Metformin');
  });

  it('shows a screen that leads back to Home with the data intact', async () => {
    await crashWhileRendering();

    await pressButton('Try again');

    expect(await screen.findByRole('button', { name: /^Metformin/ })).toBeVisible();
  });
});
