import type {
  AuthenticationMethod,
  AuthenticationResult,
  BiometricsService,
} from '../src/services/BiometricsService';

export class FakeBiometricsService implements BiometricsService {
  method: AuthenticationMethod = 'biometrics';
  result: AuthenticationResult = 'success';
  isAppSwitcherPrivacyEnabled = false;

  async getAuthenticationMethod() {
    return this.method;
  }

  async authenticateUser() {
    return this.result;
  }

  async setAppSwitcherPrivacy(isEnabled: boolean) {
    this.isAppSwitcherPrivacyEnabled = isEnabled;
  }
}
