import { selectIsLocked } from './lockSelectors';
import { setLockEnabled } from './lockThunks';
import type { FakeServices } from '../../../dev/createFakeServices';
import { createTestDevice, type TestDevice } from '../../../test/createTestDevice';
import type { LifecycleState } from '../../services/LifecycleService';
import { SERVICE_TIMEOUT_MS } from '../../utils/withTimeout';
import { updateDeviceSettings } from '../settings/settingsThunks';

let device: TestDevice;
let services: FakeServices;
let authenticateUser: jest.SpyInstance;

beforeEach(async () => {
  device = await createTestDevice();
  services = device.services;
  await device.dispatch(updateDeviceSettings({ isLockEnabled: true }));
  authenticateUser = jest.spyOn(services.biometrics, 'authenticateUser');
  jest.useFakeTimers();
});

afterEach(() => jest.useRealTimers());

const isLocked = () => selectIsLocked(device.getState());

/** Starts the app, and cancels every prompt after the one at launch. */
async function launchApp(): Promise<void> {
  await device.startListeners();
  await jest.advanceTimersByTimeAsync(0);
  services.biometrics.result = 'cancelled';
}

async function enterState(state: LifecycleState, durationMs = 0): Promise<void> {
  services.lifecycle.setState(state);
  await jest.advanceTimersByTimeAsync(durationMs);
}

describe('grace period', () => {
  beforeEach(launchApp);

  it('locks as soon as the app is in the background', () => {
    services.lifecycle.setState('background');

    expect(isLocked()).toBe(true);
  });

  it.each([
    { state: 'background', durationMs: 59_999, expected: false },
    { state: 'background', durationMs: 60_000, expected: true },
    { state: 'inactive', durationMs: 600_000, expected: false },
  ] as const)(
    'gives isLocked $expected after $durationMs ms in state $state',
    async ({ state, durationMs, expected }) => {
      await enterState(state, durationMs);
      await enterState('active');

      expect(isLocked()).toBe(expected);
    },
  );

  it('is not restarted by a second background event', async () => {
    await enterState('background', 40_000);
    await enterState('inactive');
    await enterState('background', 40_000);
    await enterState('active');

    expect(isLocked()).toBe(true);
  });

  it('ends when the wall clock is set to before the app left', async () => {
    await enterState('background', 10_000);
    services.clock.advanceTime(-3_600_000);
    await enterState('active');

    expect(isLocked()).toBe(true);
  });

  it('is not extended by setting the wall clock to just after the app left', async () => {
    await enterState('background', 3_600_000);
    services.clock.advanceTime(-3_590_000);
    await enterState('active');

    expect(isLocked()).toBe(true);
  });

  it('ends while the monotonic clock is suspended', async () => {
    await enterState('background');
    services.clock.advanceTime(3_600_000);
    await enterState('active');

    expect(isLocked()).toBe(true);
  });

  it('does not unlock an app that was locked when it left', async () => {
    await enterState('background', 60_000);
    await enterState('active');

    await enterState('background', 1000);
    await enterState('active');

    expect(isLocked()).toBe(true);
  });
});

describe('automatic prompt', () => {
  beforeEach(() => {
    services.biometrics.result = 'cancelled';
  });

  it('does not repeat when the iOS prompt closes', async () => {
    await launchApp();

    await enterState('inactive');
    await enterState('active');

    expect(authenticateUser).toHaveBeenCalledTimes(1);
  });

  it('does not repeat when the Android passcode screen closes', async () => {
    authenticateUser.mockImplementationOnce(async () => {
      services.lifecycle.setState('background');
      return 'cancelled';
    });
    await launchApp();

    await enterState('active');

    expect(authenticateUser).toHaveBeenCalledTimes(1);
  });

  it('repeats when the user leaves and returns', async () => {
    await launchApp();

    await enterState('background');
    await enterState('active');

    expect(authenticateUser).toHaveBeenCalledTimes(2);
  });

  it('never opens with the lock disabled', async () => {
    await device.dispatch(updateDeviceSettings({ isLockEnabled: false }));
    await launchApp();

    await enterState('background', 60_000);
    await enterState('active');

    expect(authenticateUser).not.toHaveBeenCalled();
  });
});

describe('app switcher privacy', () => {
  it('is enabled at launch', async () => {
    await launchApp();

    expect(services.biometrics.isAppSwitcherPrivacyEnabled).toBe(true);
  });

  it('is disabled with the lock', async () => {
    await launchApp();
    services.biometrics.result = 'success';

    await device.dispatch(setLockEnabled(false));

    expect(services.biometrics.isAppSwitcherPrivacyEnabled).toBe(false);
  });

  it.each([
    { fault: 'rejects', simulateFault: () => Promise.reject(new Error('no window')) },
    { fault: 'never settles', simulateFault: () => new Promise<void>(() => {}) },
  ])('shows an error when the service $fault', async ({ simulateFault }) => {
    jest.spyOn(services.biometrics, 'setAppSwitcherPrivacy').mockImplementation(simulateFault);

    await launchApp();
    await jest.advanceTimersByTimeAsync(SERVICE_TIMEOUT_MS);

    expect(device.getState().toast?.message).toMatch('Couldn’t hide your medicines');
  });
});
