import { useEffect, useRef, useState } from 'react';

import { ImportCancelledError, type ImportOptions } from '../../services/import/importService';

interface CancellableTask {
  percent: number;
  /** Resolves to null when `cancelTask` or an unmount cancels `task`. */
  runTask<T>(task: (options: Required<ImportOptions>) => Promise<T>): Promise<T | null>;
  cancelTask(): void;
}

export function useCancellableTask(): CancellableTask {
  const [percent, setPercent] = useState(0);
  const controllerRef = useRef<AbortController | null>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  return {
    percent,
    cancelTask: () => controllerRef.current?.abort(),
    async runTask(task) {
      controllerRef.current?.abort();
      controllerRef.current = new AbortController();
      setPercent(0);
      try {
        return await task({
          signal: controllerRef.current.signal,
          onProgress: (fraction) => setPercent(Math.floor(fraction * 100)),
        });
      } catch (error) {
        if (error instanceof ImportCancelledError) return null;
        throw error;
      }
    },
  };
}
