import type { Unsubscribe } from './Unsubscribe';

export interface LinkingService {
  /** Delivers each `daysworth://` link that opens a screen, the one that launched the app included. */
  subscribeToDeepLinks(listener: (url: string) => void): Unsubscribe;
  /** Opens this app's page in the system settings. */
  openAppSettings(): Promise<void>;
}
