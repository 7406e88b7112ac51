import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { tapElement } from './tapElement';
import type { FakeServices } from '../dev/createFakeServices';
import { App } from '../src/app/App';

const INSETS = { top: 47, bottom: 34, left: 0, right: 0 };

/** Lets the promises that are already resolved, and the renders that they cause, run. */
export async function flushPromises(): Promise<void> {
  await act(async () => {});
}

afterEach(() => jest.useRealTimers());

/** Launches the real app on the phone that `services` simulate, with fake timers. */
export async function renderApp(services: FakeServices): Promise<void> {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
  render(
    <SafeAreaInsetsContext value={INSETS}>
      <App services={services} />
    </SafeAreaInsetsContext>,
  );
  await flushPromises();
}

type ControlRole = 'button' | 'tab' | 'radio' | 'checkbox' | 'switch';

export async function pressControl(role: ControlRole, name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole(role, { name }));
  await flushPromises();
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressControl('button', name);
}

/** The second tap hits `nextName`, the button that the first tap leaves at the same point. */
export async function doubleTapButton(name: string | RegExp, nextName = name): Promise<void> {
  tapElement((await screen.findAllByRole('button', { name }))[0]!);
  await flushPromises();
  tapElement((await screen.findAllByRole('button', { name: nextName }))[0]!, { delayMs: 150 });
  await flushPromises();
}

export async function fillField(label: string, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await flushPromises();
}
