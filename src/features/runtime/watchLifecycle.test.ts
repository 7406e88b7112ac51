import { selectToday } from './runtimeSelectors';
import { watchLifecycle } from './watchLifecycle';
import { createTestDevice, type TestDevice } from '../../../test/createTestDevice';
import { getDay, TODAY } from '../../../test/dates';

let device: TestDevice;

beforeEach(async () => {
  device = await createTestDevice();
  jest.useFakeTimers();
  device.services.clock.setDate(TODAY, '23:59');
  device.dispatch(watchLifecycle());
});

afterEach(() => jest.useRealTimers());

describe('watchLifecycle', () => {
  it('advances today at local midnight', () => {
    jest.advanceTimersByTime(60_000);

    expect(selectToday(device.getState())).toBe(getDay(1));
  });

  it('moves today back when the new time zone is on the previous date', () => {
    device.services.clock.setDate(getDay(-1));

    device.services.clock.emitTimeZoneChange();

    expect(selectToday(device.getState())).toBe(getDay(-1));
  });

  it('advances today on foreground', () => {
    device.services.clock.setDate(getDay(10));

    device.services.lifecycle.setState('active');

    expect(selectToday(device.getState())).toBe(getDay(10));
  });
});
