import { screen } from '@testing-library/react-native';

import { toQuantity } from '../../src/domain/quantity/quantity';
import { addOwing } from '../../src/features/stock/stockThunks';
import { createTestServices } from '../createTestDevice';
import { launchMedicationDetail } from '../launchMedicationDetail';
import { doubleTapButton, pressButton, pressControl, renderApp } from '../renderApp';

describe('a double tap', () => {
  it('on "Mark collected" collects one of two owings', async () => {
    await launchMedicationDetail({}, async ({ dispatch }, id) => {
      await dispatch(addOwing(id, toQuantity(10)));
      await dispatch(addOwing(id, toQuantity(10)));
    });

    await doubleTapButton('Mark collected');

    expect(screen.getByText('10 owing')).toBeVisible();
  });

  it('on the Close button of the Paywall does not act on the screen beneath', async () => {
    await renderApp(await createTestServices());
    await pressControl('tab', 'Settings');
    await pressButton(/^Subscription/);

    await doubleTapButton('Close', /^Subscription/);

    expect(screen.getByRole('heading', { name: 'Settings' })).toBeVisible();
  });

  it('on a stepper takes two steps', async () => {
    await launchMedicationDetail({ script: {} });
    await pressButton('Record pickup');
    await pressButton(/several supplies/);

    await doubleTapButton('Increase Supplies');

    expect(screen.getByLabelText('Supplies')).toHaveDisplayValue('3');
  });
});
