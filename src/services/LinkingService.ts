import type { Unsubscribe } from './Unsubscribe';

export interface LinkingService {
  /** Delivers each `daysworth://` link that opens a screen, the one that launched the app included. */
  subscribeToDeepLinks(listener: (url: string) => void): Unsubscribe;
  /** Opens this app's page in the system settings. */
  openAppSettings(): Promise<void>;
  /** `phoneNumber` is a result of `parsePhoneNumber`. */
  openDialer(phoneNumber: string): Promise<void>;
  /** Opens an unsent text message in the messaging app. */
  openTextMessage(phoneNumber: string, body: string): Promise<void>;
}
