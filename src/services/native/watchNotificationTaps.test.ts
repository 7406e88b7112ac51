import notifee, { EventType } from 'react-native-notify-kit';

import { watchNotificationTaps } from './watchNotificationTaps';

jest.mock('react-native-notify-kit', () => ({
  EventType: jest.requireActual('react-native-notify-kit').EventType,
  getInitialNotification: jest.fn(),
  onBackgroundEvent: jest.fn(),
  onForegroundEvent: jest.fn(),
}));

const TAP = {
  notification: { id: 'reminder-1', data: { url: 'daysworth://box' } },
  pressAction: { id: 'default' },
};

async function startWatching(launchTap: typeof TAP | null) {
  jest.mocked(notifee.getInitialNotification).mockResolvedValue(launchTap);
  const onTap = jest.fn();
  watchNotificationTaps(onTap);
  await notifee.getInitialNotification();
  return onTap;
}

function emitEvent(source: 'onForegroundEvent' | 'onBackgroundEvent', type: EventType) {
  jest.mocked(notifee)[source].mock.lastCall?.[0]({ type, detail: TAP });
}

it.each(['onForegroundEvent', 'onBackgroundEvent'] as const)(
  'reports a press from %s',
  async source => {
    const onTap = await startWatching(null);

    emitEvent(source, EventType.PRESS);

    expect(onTap).toHaveBeenCalledWith('daysworth://box');
  },
);

it('ignores a delivery', async () => {
  const onTap = await startWatching(null);

  emitEvent('onBackgroundEvent', EventType.DELIVERED);

  expect(onTap).not.toHaveBeenCalled();
});

it('reports the tap that launched the app', async () => {
  const onTap = await startWatching(TAP);

  expect(onTap).toHaveBeenCalledWith('daysworth://box');
});

it('reports a launch tap once when it also arrives as an event', async () => {
  const onTap = await startWatching(TAP);

  emitEvent('onForegroundEvent', EventType.PRESS);

  expect(onTap).toHaveBeenCalledTimes(1);
});
