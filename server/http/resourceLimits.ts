const BYTES_PER_GB = 1024 ** 3;

/** What clients may hold at one time. Each instance counts its own requests and sockets. */
export const RESOURCE_LIMITS = {
  /** Per user, or per IP address on an anonymous route. */
  activeRequestsPerClient: 200,
  /** A phone sends one at a time. Each can hold `API_LIMITS.pushBodyBytes` in memory. */
  activeSyncRequests: { perClient: 6, total: 200 },
  /** A phone sends one at a time. Each streams to a temporary file. */
  activeMediaUploads: { perClient: 8, total: 2000 },
  /** Each can hold `MAX_OVERLAY_UPLOAD_BYTES` in memory. */
  activeOverlayUploads: { perClient: 2, total: 8 },
  /** A request whose body stalls for this long is closed, which frees its slot. */
  bodyIdleTimeoutMs: 60_000,
  pushSocketsPerUser: 20,
  /** Sockets that have not sent a valid session token yet. Past this count the oldest is closed. */
  unregisteredPushSockets: 1000,
  mediaBytesPerUser: 100 * BYTES_PER_GB,
  mediaFilesPerUser: 200_000,
  recordsPerUser: {
    find: 250_000,
    flag: 250_000,
    hunt: 20_000,
    overlay: 5000,
    permission: 5000,
    preferences: 1,
    site: 5000,
  },
  tombstonesPerUser: 2_000_000,
  /** In each of `past_revisions` and `released_media`. Maintenance deletes the oldest. */
  historyRowsPerUser: 250_000,
  /** Below this, uploads are refused and `/health` fails. */
  minFreeDiskBytes: BYTES_PER_GB,
  healthTimeoutMs: 3000,
};
export type ResourceLimits = typeof RESOURCE_LIMITS;
