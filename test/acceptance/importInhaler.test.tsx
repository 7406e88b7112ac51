import { screen } from '@testing-library/react-native';

import { createSampleMessage, SAMPLE_SCRIPTS } from '../../dev/samples/sampleLinks';
import { createTestDevice } from '../createTestDevice';
import { pressButton, renderApp } from '../renderApp';

describe('a link for an inhaler of 200 actuations', () => {
  it('fills "Each inhaler holds"', async () => {
    const { services } = await createTestDevice();
    services.clipboard.text = createSampleMessage(SAMPLE_SCRIPTS.salbutamolRepeat.code);
    await renderApp(services);
    await pressButton(/^Paste an eScript link/);

    await pressButton('Paste');

    expect(await screen.findByLabelText('Each inhaler holds')).toHaveDisplayValue('200');
  });
});
