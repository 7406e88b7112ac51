import { screen } from '@testing-library/react-native';

import type { FakeServices } from '../../dev/createFakeServices';
import { loadScenario } from '../../dev/scenarios/loadScenario';
import * as forecastText from '../../src/widgets/medication/describeForecast';
import { createTestServices } from '../createTestDevice';
import { fillField, pressButton, renderApp } from '../renderApp';

let services: FakeServices;

beforeEach(async () => {
  services = await createTestServices();
  await loadScenario('subscribedCarer', services);
  await renderApp(services);
});

describe('Home with twelve medications', () => {
  it('filters the medications by the search text', async () => {
    await pressButton('Search medicines');
    await fillField('Search medicines', ' METF');

    expect(screen.getByRole('button', { name: / left, / })).toHaveAccessibleName(/^Metformin/);
  });

  it('renders only the edited medication after a stock edit', async () => {
    const renderSpy = jest.spyOn(forecastText, 'getHeadline');

    await pressButton('Used one Saline nasal spray');

    expect(renderSpy.mock.calls.map(([summary]) => summary.medication.name)).toEqual([
      'Saline nasal spray',
    ]);
  });
});
