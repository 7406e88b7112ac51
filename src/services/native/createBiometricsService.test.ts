import { NativeModules } from 'react-native';

import { createBiometricsService } from './createBiometricsService';

jest.mock('daysworth-native', () => ({}));
jest.mock('react-native-biometrics', () => {
  require('react-native').NativeModules.ReactNativeBiometrics = {};
  return jest.requireActual('react-native-biometrics');
});

const nativeBiometrics = NativeModules.ReactNativeBiometrics;
const biometrics = createBiometricsService();

it.each([
  { hasBiometrics: true, hasPasscode: true, expected: 'biometrics' },
  { hasBiometrics: false, hasPasscode: true, expected: 'passcode' },
  { hasBiometrics: false, hasPasscode: false, expected: 'none' },
])('reports the method $expected', async ({ hasBiometrics, hasPasscode, expected }) => {
  nativeBiometrics.isSensorAvailable = async (options: { allowDeviceCredentials: boolean }) => ({
    available: options.allowDeviceCredentials ? hasPasscode : hasBiometrics,
  });

  await expect(biometrics.getAuthenticationMethod()).resolves.toBe(expected);
});

describe('authenticateUser', () => {
  it('allows the device passcode', async () => {
    nativeBiometrics.simplePrompt = jest.fn().mockResolvedValue({ success: true });

    await biometrics.authenticateUser('Unlock');

    expect(nativeBiometrics.simplePrompt).toHaveBeenCalledWith(
      expect.objectContaining({ promptMessage: 'Unlock', allowDeviceCredentials: true }),
    );
  });

  it.each([
    [true, 'success'],
    [false, 'cancelled'],
  ])('maps success %s to %s', async (success, expected) => {
    nativeBiometrics.simplePrompt = jest.fn().mockResolvedValue({ success });

    await expect(biometrics.authenticateUser('Unlock')).resolves.toBe(expected);
  });

  it('maps a rejection to failed', async () => {
    nativeBiometrics.simplePrompt = jest.fn().mockRejectedValue({ code: 'biometric_error' });

    await expect(biometrics.authenticateUser('Unlock')).resolves.toBe('failed');
  });
});
