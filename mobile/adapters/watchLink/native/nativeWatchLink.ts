import {
  getStatus,
  onArrival,
  onStatusChange,
  publishState,
  readInbox,
  removeInboxEntries,
  sendMessage,
} from '@furrow/watch-link';

import type { WatchLink } from '../watchLink';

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
