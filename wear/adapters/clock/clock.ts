export interface WearClock {
  getNowMs(): number;
  /** Never decreases, and shares its origin with the `timestamp` of touch events. */
  getMonotonicMs(): number;
  /** Does not fire while the display is dimmed. Returns a function that cancels the timeout. */
  startTimeout(callback: () => void, delayMs: number): () => void;
}
