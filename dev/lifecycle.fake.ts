import { Emitter } from './Emitter';
import type { LifecycleService, LifecycleState } from '../src/services/LifecycleService';

export class FakeLifecycleService implements LifecycleService {
  private readonly states = new Emitter<LifecycleState>();

  subscribeToState(listener: (state: LifecycleState) => void) {
    return this.states.addListener(listener);
  }

  setState(state: LifecycleState) {
    this.states.emitEvent(state);
  }
}
