import { Mutex } from 'async-mutex';

/**
 * Runs `task` one at a time. Calls made during a run share the next one, so each caller gets the
 * result of a run that started after its call.
 */
export function coalesceCalls<T>(task: () => Promise<T>): () => Promise<T> {
  const mutex = new Mutex();
  let nextRun: Promise<T> | null = null;

  return () =>
    (nextRun ??= mutex.runExclusive(() => {
      nextRun = null;
      return task();
    }));
}
