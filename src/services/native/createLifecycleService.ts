import { AppState } from 'react-native';

import type { LifecycleService } from '../LifecycleService';

export function createLifecycleService(): LifecycleService {
  return {
    subscribeToState(listener) {
      const subscription = AppState.addEventListener('change', state => {
        if (state === 'active' || state === 'inactive' || state === 'background') {
          listener(state);
        }
      });
      return () => subscription.remove();
    },
  };
}
