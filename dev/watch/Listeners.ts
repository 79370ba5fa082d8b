export class Listeners<T = void> {
  private readonly listeners = new Set<(value: T) => void>();

  /** Returns a function that removes `listener`. */
  addListener(listener: (value: T) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  hasListeners(): boolean {
    return this.listeners.size > 0;
  }

  emitValue(value: T): void {
    for (const listener of [...this.listeners]) listener(value);
  }
}
