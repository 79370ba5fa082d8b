import { Mutex, Semaphore } from 'async-mutex';

type RunClientTask = <T>(clientKey: string, task: () => Promise<T>) => Promise<T>;

/** Runs `concurrency` tasks at a time and one per `clientKey`, so no backlog delays another client. */
export function createFairQueue(concurrency: number): RunClientTask {
  const semaphore = new Semaphore(concurrency);
  const queueByClient = new Map<string, { mutex: Mutex; taskCount: number }>();

  return async (clientKey, task) => {
    const queue = queueByClient.get(clientKey) ?? { mutex: new Mutex(), taskCount: 0 };
    queueByClient.set(clientKey, queue);
    queue.taskCount += 1;
    try {
      return await queue.mutex.runExclusive(() => semaphore.runExclusive(task));
    } finally {
      queue.taskCount -= 1;
      if (queue.taskCount === 0) queueByClient.delete(clientKey);
    }
  };
}
