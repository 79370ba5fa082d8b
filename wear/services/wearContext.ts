import type { WearAdapters } from '../adapters/adapters';
import type { WearStore } from '../store/wearStore';

export interface WearContext {
  adapters: WearAdapters;
  store: WearStore;
}

/** Removes a service's listeners and cancels its timeouts. */
export type StopService = () => void;

export function combineStops(stops: StopService[]): StopService {
  return () => stops.forEach((stop) => stop());
}

/** For work that is retried later, where the user can do nothing about a failure. */
export function runInBackground(operation: string, task: Promise<unknown>): void {
  task.catch((error: unknown) => console.warn(`${operation} failed:`, error));
}
