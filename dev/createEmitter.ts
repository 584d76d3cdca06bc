import type {EventSubscription} from 'react-native';

export type Emitter<Event> = {
  subscribe(listener: (event: Event) => unknown): EventSubscription;
  emit(event: Event): void;
};

export function createEmitter<Event>(): Emitter<Event> {
  const listeners = new Set<(event: Event) => unknown>();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return {
        remove: () => listeners.delete(listener),
      } as unknown as EventSubscription;
    },
    emit(event) {
      [...listeners].forEach(listener => listener(event));
    },
  };
}
