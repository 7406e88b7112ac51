import { screen } from '@testing-library/react-native';

import { pressButton, pressControl, renderApp } from './renderApp';
import type { FakeServices } from '../dev/createFakeServices';

export async function openBoxTab(services: FakeServices): Promise<void> {
  await renderApp(services);
  await pressControl('tab', 'Box');
}

export async function startFill(services: FakeServices): Promise<void> {
  await openBoxTab(services);
  await pressButton('Start guided fill');
  await pressButton('Start');
}

export async function expectText(text: string | RegExp): Promise<void> {
  expect(await screen.findByText(text)).toBeOnTheScreen();
}

export function confirmStep(): Promise<void> {
  return pressButton(/^(Next|Finish)$/);
}
