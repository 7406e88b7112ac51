import type { Unsubscribe } from './Unsubscribe';

/** Text that other apps shared with this one. It waits in an inbox until it is taken. */
export interface IncomingShareService {
  /** Empties the inbox and resolves with its texts, oldest first. */
  takeSharedTexts(): Promise<string[]>;
  /** Calls `listener` whenever the inbox may have new text while the app is running. */
  subscribeToShares(listener: () => void): Unsubscribe;
}
