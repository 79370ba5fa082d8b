export interface Timer {
  /** Returns a function that cancels the timeout. */
  startTimeout(callback: () => void, delayMs: number): () => void;
}

/** Settles as `promise` does, or rejects after `timeoutMs`. It does not cancel the operation. */
export function awaitWithTimeout<T>(
  promise: Promise<T>,
  timeoutMs: number,
  timer: Timer,
): Promise<T> {
  return new Promise((resolve, reject) => {
    const cancelTimeout = timer.startTimeout(
      () => reject(new Error(`Timed out after ${timeoutMs} ms`)),
      timeoutMs,
    );
    void promise.then(resolve, reject).finally(cancelTimeout);
  });
}
