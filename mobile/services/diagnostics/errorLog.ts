import { formatTimestamp } from '@furrow/core';

import type { Clock } from '../../adapters/clock/clock';

const MAX_ENTRY_COUNT = 20;

export interface ErrorLogEntry {
  loggedAt: string;
  operation: string;
  message: string;
}

/** The most recent errors, in memory. They leave the phone only with feedback that opts in. */
export interface ErrorLog {
  logError(operation: string, error: unknown): void;
  getEntries(): readonly ErrorLogEntry[];
}

export function createErrorLog(clock: Clock): ErrorLog {
  let entries: ErrorLogEntry[] = [];

  return {
    logError(operation, error) {
      console.warn(`${operation} failed:`, error);
      const loggedAt = formatTimestamp(clock.getNowMs());
      entries = [...entries, { loggedAt, operation, message: String(error) }].slice(
        -MAX_ENTRY_COUNT,
      );
    },
    getEntries: () => entries,
  };
}
