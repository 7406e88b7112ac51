import { NativeAppSwitcherPrivacy } from 'daysworth-native';
import Biometrics from 'react-native-biometrics';

import type { BiometricsService } from '../BiometricsService';

export function createBiometricsService(): BiometricsService {
  const biometricsOnly = new Biometrics();
  const biometricsOrPasscode = new Biometrics({ allowDeviceCredentials: true });

  return {
    async getAuthenticationMethod() {
      if ((await biometricsOnly.isSensorAvailable()).available) {
        return 'biometrics';
      }
      return (await biometricsOrPasscode.isSensorAvailable()).available ? 'passcode' : 'none';
    },
    authenticateUser: promptMessage =>
      biometricsOrPasscode.simplePrompt({ promptMessage }).then(
        ({ success }) => (success ? 'success' : 'cancelled'),
        () => 'failed',
      ),
    setAppSwitcherPrivacy: isEnabled => NativeAppSwitcherPrivacy.setPrivacyEnabled(isEnabled),
  };
}
