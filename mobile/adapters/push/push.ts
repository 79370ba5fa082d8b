import type { PushMessage } from '@furrow/core';

/** Messages from the app's own server. */
export interface Push {
  /**
   * Receives the messages of the session's user until the returned function is called. Messages
   * are not queued, so each connection and reconnection starts with a `sync` message.
   */
  register(sessionToken: string): () => void;
  /** Returns a function that removes `listener`. Heartbeats are not reported. */
  onMessage(listener: (message: PushMessage) => void): () => void;
}
