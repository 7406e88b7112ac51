import { NativeShareInbox } from 'daysworth-native';

import type { IncomingShareService } from '../IncomingShareService';
import type { LifecycleService } from '../LifecycleService';

export function createIncomingShareService(lifecycle: LifecycleService): IncomingShareService {
  return {
    takeSharedTexts: () => NativeShareInbox.takeTexts(),
    // Text is shared from another app, so it is in the inbox before this one becomes active.
    subscribeToShares: listener =>
      lifecycle.subscribeToState(state => {
        if (state === 'active') {
          listener();
        }
      }),
  };
}
