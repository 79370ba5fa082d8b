import type { WatchLink } from '@furrow/core';

/** The watch's end of the transport. It reads the state that the phone's end publishes. */
export interface PhoneLink extends Omit<WatchLink, 'publishState'> {
  /** The latest state that reached the watch. `onArrival` fires when it changes. */
  readPeerState(): Promise<string | null>;
}
