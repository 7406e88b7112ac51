import { Linking, Platform } from 'react-native';

import { createLinkingService } from './createLinkingService';

const LAUNCH_URL = 'daysworth://box';

function emitUrlEvent(url: string) {
  jest.mocked(Linking.addEventListener).mock.lastCall?.[1]({ url });
}

const waitForLaunchUrl = () => Linking.getInitialURL();

beforeEach(() => {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(LAUNCH_URL);
});

it('delivers the launch URL to a listener that subscribes later', async () => {
  const linking = createLinkingService();
  const listener = jest.fn();
  await waitForLaunchUrl();

  linking.subscribeToDeepLinks(listener);

  expect(listener.mock.calls).toEqual([[LAUNCH_URL]]);
});

it('delivers a launch URL once when it also arrives as an event', async () => {
  const listener = jest.fn();
  createLinkingService().subscribeToDeepLinks(listener);

  emitUrlEvent(LAUNCH_URL);
  await waitForLaunchUrl();

  expect(listener.mock.calls).toEqual([[LAUNCH_URL]]);
});

it('delivers the same URL again when it is opened after the launch', async () => {
  const listener = jest.fn();
  createLinkingService().subscribeToDeepLinks(listener);
  await waitForLaunchUrl();

  emitUrlEvent(LAUNCH_URL);

  expect(listener).toHaveBeenCalledTimes(2);
});

it.each([
  ['ios', 'sms:0491570006&body=A%20%26%20D%201%25%0A%23%3F'],
  ['android', 'sms:0491570006?body=A%20%26%20D%201%25%0A%23%3F'],
] as const)('encodes the body of a text message on %s', async (platform, expectedUrl) => {
  jest.replaceProperty(Platform, 'OS', platform);

  await createLinkingService().openTextMessage('0491570006', 'A & D 1%\n#?');

  expect(Linking.openURL).toHaveBeenLastCalledWith(expectedUrl);
});
