import type { Unsubscribe } from '../src/services/Unsubscribe';

export class Emitter<Event = void> {
  private readonly listeners = new Set<(event: Event) => void>();

  addListener(listener: (event: Event) => void): Unsubscribe {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  }

  emitEvent(event: Event): void {
    this.listeners.forEach(listener => listener(event));
  }
}
