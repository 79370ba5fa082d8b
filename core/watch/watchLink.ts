export type WatchLinkStatus = 'notPaired' | 'appNotInstalled' | 'linked' | 'outOfRange';

export interface WatchInboxEntry {
  /** Identifies the entry to `removeInboxEntries`. It is not the watch's message id. */
  key: string;
  /** Unvalidated text from the watch. */
  json: string;
}

/** The phone's end of the transport. It can drop, duplicate and reorder messages. */
export interface WatchLink {
  /** Queues `json`, replacing a queued message with the same `id`. Does nothing without a watch. */
  sendMessage(id: string, json: string): Promise<void>;
  /** Only the latest `json` reaches the watch, including a watch that is paired later. */
  publishState(json: string): Promise<void>;
  /** Oldest first. Entries survive restarts, and arrive while JavaScript is not running too. */
  readInbox(): Promise<WatchInboxEntry[]>;
  removeInboxEntries(keys: string[]): Promise<void>;
  /** Fires after the inbox gained an entry. Returns a function that removes `listener`. */
  onArrival(listener: () => void): () => void;
  getStatus(): Promise<WatchLinkStatus>;
  /** Returns a function that removes `listener`. */
  onStatusChange(listener: (status: WatchLinkStatus) => void): () => void;
}
