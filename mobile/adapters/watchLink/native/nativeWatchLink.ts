import type { WatchLink } from '@furrow/core';
import {
  getStatus,
  onArrival,
  onStatusChange,
  publishState,
  readInbox,
  removeInboxEntries,
  sendMessage,
} from '@furrow/watch-link';

/** WatchConnectivity on iOS, the Wearable Data Layer on Android. */
export const nativeWatchLink: WatchLink = {
  sendMessage,
  publishState,
  readInbox,
  removeInboxEntries,
  onArrival,
  getStatus,
  onStatusChange,
};
