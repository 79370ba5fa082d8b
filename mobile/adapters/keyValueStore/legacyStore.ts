/** The key-value store of format 1. Only the migration to format 2 reads it. */
export interface LegacyStore {
  readEntries(): Promise<[key: string, value: string][]>;
  /** Leaves no copy of any value. Does nothing when the store does not exist. */
  eraseStore(): Promise<void>;
}
