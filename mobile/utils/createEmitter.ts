/** Returns a function that removes `listener`. */
export type AddListener<Event> = (listener: (event: Event) => void) => () => void;

interface Emitter<Event> {
  addListener: AddListener<Event>;
  emitEvent(event: Event): void;
}

export function createEmitter<Event>(): Emitter<Event> {
  const listeners = new Set<(event: Event) => void>();
  return {
    addListener(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emitEvent(event) {
      for (const listener of listeners) listener(event);
    },
  };
}
