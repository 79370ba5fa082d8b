export const RATE_LIMITS = {
  /** Per IP address. Many phones share one address at a rally or behind a carrier's NAT. */
  anonymousRequestsPerMinute: 120,
  userRequestsPerMinute: 600,
  /** Per user, and above what a phone that restores its photos over fast Wi-Fi reaches. */
  mediaRequestsPerMinute: 20_000,
  /** Unused, unexpired links. It is counted in the database, so it holds across instances. */
  pendingLinksPerMailbox: 5,
};
export type RateLimits = typeof RATE_LIMITS;
