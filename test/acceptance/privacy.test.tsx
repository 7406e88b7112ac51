import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createTestServices } from '../createTestDevice';
import { pressButton, pressControl, renderApp } from '../renderApp';

it.each([
  { os: 'android', expectedCount: 1 },
  { os: 'ios', expectedCount: 0 },
] as const)('shows $expectedCount ML Kit disclosure on $os', async ({ os, expectedCount }) => {
  await renderApp(await createTestServices());
  await pressControl('tab', 'Settings');
  const platform = jest.replaceProperty(Platform, 'OS', os);

  await pressButton('Privacy');
  platform.restore();

  expect(screen.queryAllByText(/ML Kit.*usage reports/)).toHaveLength(expectedCount);
});
