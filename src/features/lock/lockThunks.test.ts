import { selectIsLocked, selectIsLockEnabled, selectUnlockStatus } from './lockSelectors';
import { SETTING_PROMPT_TIMEOUT_MS, setLockEnabled, unlockApp } from './lockThunks';
import type { FakeBiometricsService } from '../../../dev/biometrics.fake';
import { createTestDevice, type TestDevice } from '../../../test/createTestDevice';
import { SERVICE_TIMEOUT_MS } from '../../utils/withTimeout';
import { updateDeviceSettings } from '../settings/settingsThunks';

let device: TestDevice;
let biometrics: FakeBiometricsService;

beforeEach(async () => {
  device = await createTestDevice();
  biometrics = device.services.biometrics;
});

afterEach(() => jest.useRealTimers());

describe('unlockApp', () => {
  beforeEach(() => device.dispatch(updateDeviceSettings({ isLockEnabled: true })));

  it.each([
    { result: 'success', expected: false },
    { result: 'cancelled', expected: true },
    { result: 'failed', expected: true },
  ] as const)('gives isLocked $expected for result $result', async ({ result, expected }) => {
    biometrics.result = result;

    await device.dispatch(unlockApp());

    expect(selectIsLocked(device.getState())).toBe(expected);
  });

  it('reports a rejected prompt as a failure', async () => {
    jest.spyOn(biometrics, 'authenticateUser').mockRejectedValue(new Error('sensor error'));

    await device.dispatch(unlockApp());

    expect(selectUnlockStatus(device.getState())).toBe('failed');
  });

  it('unlocks with a message when the device passcode has been removed', async () => {
    biometrics.method = 'none';
    biometrics.result = 'failed';

    await device.dispatch(unlockApp());

    expect(selectIsLocked(device.getState())).toBe(false);
    expect(device.getState().toast?.message).toMatch('This phone has no passcode');
  });

  it('does not treat a rejected method query as a removed passcode', async () => {
    jest.spyOn(biometrics, 'getAuthenticationMethod').mockRejectedValue(new Error('sensor error'));
    biometrics.result = 'cancelled';

    await device.dispatch(unlockApp());

    expect(selectIsLocked(device.getState())).toBe(true);
  });

  it('prompts after the method query times out', async () => {
    jest.useFakeTimers();
    jest.spyOn(biometrics, 'getAuthenticationMethod').mockReturnValue(new Promise(() => {}));

    void device.dispatch(unlockApp());
    await jest.advanceTimersByTimeAsync(SERVICE_TIMEOUT_MS);

    expect(selectIsLocked(device.getState())).toBe(false);
  });
});

describe('setLockEnabled', () => {
  describe.each([true, false])('with isLockEnabled %s', isLockEnabled => {
    beforeEach(() => device.dispatch(updateDeviceSettings({ isLockEnabled: !isLockEnabled })));

    it('changes the setting after authentication', async () => {
      await device.dispatch(setLockEnabled(isLockEnabled));

      expect(selectIsLockEnabled(device.getState())).toBe(isLockEnabled);
    });

    it.each(['cancelled', 'failed'] as const)('changes nothing for result %s', async result => {
      biometrics.result = result;

      await device.dispatch(setLockEnabled(isLockEnabled));

      expect(selectIsLockEnabled(device.getState())).toBe(!isLockEnabled);
    });
  });

  it('resolves with a message when the prompt hangs', async () => {
    jest.useFakeTimers();
    jest.spyOn(biometrics, 'authenticateUser').mockReturnValue(new Promise(() => {}));

    const request = device.dispatch(setLockEnabled(true));
    await jest.advanceTimersByTimeAsync(SETTING_PROMPT_TIMEOUT_MS);
    await request;

    expect(device.getState().toast?.message).toMatch('the lock hasn’t changed');
  });

  it('does not lock the session that enables it', async () => {
    await device.dispatch(setLockEnabled(true));

    expect(selectIsLocked(device.getState())).toBe(false);
  });

  it('refuses to enable the lock on a device without a passcode', async () => {
    biometrics.method = 'none';

    await device.dispatch(setLockEnabled(true));

    expect(selectIsLockEnabled(device.getState())).toBe(false);
    expect(device.getState().toast?.message).toMatch('Set a passcode');
  });

  it('disables the lock on a device without a passcode', async () => {
    await device.dispatch(setLockEnabled(true));
    biometrics.method = 'none';

    await device.dispatch(setLockEnabled(false));

    expect(selectIsLockEnabled(device.getState())).toBe(false);
  });
});
