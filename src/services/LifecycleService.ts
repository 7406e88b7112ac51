import type { Unsubscribe } from './Unsubscribe';

export type LifecycleState = 'active' | 'inactive' | 'background';

export interface LifecycleService {
  subscribeToState(listener: (state: LifecycleState) => void): Unsubscribe;
}
