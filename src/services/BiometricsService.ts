/** The strongest method that the device has set up. `none` means that it has no passcode. */
export type AuthenticationMethod = 'biometrics' | 'passcode' | 'none';

export type AuthenticationResult = 'success' | 'cancelled' | 'failed';

export interface BiometricsService {
  getAuthenticationMethod(): Promise<AuthenticationMethod>;
  /** Shows the system prompt, which falls back to the device passcode. */
  authenticateUser(promptMessage: string): Promise<AuthenticationResult>;
  /** Hides the app's content from the app switcher. */
  setAppSwitcherPrivacy(isEnabled: boolean): Promise<void>;
}
