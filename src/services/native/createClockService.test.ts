import { NativeTimeZone } from 'daysworth-native';

import { createClockService, TIME_ZONE_POLL_INTERVAL_MS } from './createClockService';
import { FakeLifecycleService } from '../../../dev/lifecycle.fake';

jest.mock('daysworth-native', () => ({ NativeTimeZone: { resetCache: jest.fn() } }));

const SYDNEY_OFFSET = -660;
const PERTH_OFFSET = -480;

let systemOffset: number;
let lifecycle: FakeLifecycleService;
let listener: jest.Mock;

const subscribeListener = () => createClockService(lifecycle).subscribeToTimeZone(listener);

// As on Hermes, `Date` sees the system's offset only after a reset.
beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['Date'] });
  systemOffset = SYDNEY_OFFSET;
  const getOffset = jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(systemOffset);
  jest.mocked(NativeTimeZone.resetCache).mockImplementation(() => {
    getOffset.mockReturnValue(systemOffset);
  });
  lifecycle = new FakeLifecycleService();
  listener = jest.fn(() => new Date().getTimezoneOffset());
});

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

it('reports a change on foreground, with Date in the new time zone', () => {
  subscribeListener();
  systemOffset = PERTH_OFFSET;

  lifecycle.setState('active');

  expect(listener).toHaveReturnedWith(PERTH_OFFSET);
});

it('reports a change once while the app stays in the foreground', () => {
  subscribeListener();
  systemOffset = PERTH_OFFSET;

  jest.advanceTimersByTime(3 * TIME_ZONE_POLL_INTERVAL_MS);

  expect(listener).toHaveBeenCalledTimes(1);
});

it('applies a change that precedes the subscription', () => {
  systemOffset = PERTH_OFFSET;

  subscribeListener();

  expect(new Date().getTimezoneOffset()).toBe(PERTH_OFFSET);
});

it('reports nothing after the subscription ends', () => {
  const unsubscribe = subscribeListener();
  systemOffset = PERTH_OFFSET;

  unsubscribe();
  lifecycle.setState('active');
  jest.advanceTimersByTime(TIME_ZONE_POLL_INTERVAL_MS);

  expect(listener).not.toHaveBeenCalled();
});
