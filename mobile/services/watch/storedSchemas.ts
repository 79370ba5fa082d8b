import { FLAG_OUTCOMES } from '@furrow/core';
import { z } from 'zod';

export const receivedFlagOutcomeSchema = z.object({
  id: z.string(),
  at: z.number(),
  flagId: z.string(),
  outcome: z.enum(FLAG_OUTCOMES).nullable(),
  /** True until the flag has arrived. */
  isPending: z.boolean(),
});

/** What the phone needs to apply one hunt's messages in any order. It holds no position. */
export const huntMergeStateSchema = z.object({
  huntId: z.string(),
  /** The watch has sent a message for this hunt, so it starts no other before this one ends. */
  isKnownToWatch: z.boolean().default(false),
  isStartedOnWatch: z.boolean().default(false),
  /** True once a position from the watch has been checked against sites and permissions. */
  isLocated: z.boolean().default(false),
  /** The hunt that has replaced this one. */
  joinedHuntId: z.string().nullable().default(null),
  /** Of the hunts that were joined into this one. */
  latestStartMs: z.number().default(0),
  /** The end of a joined hunt that was finished on the phone. */
  minEndMs: z.number().default(0),
  /** The `at` of each applied `end`, so that a duplicate cannot end a hunt that was resumed. */
  appliedEndsMs: z.array(z.number()).default([]),
  /** Set when `endedAt` is only the last known activity. More can arrive, up to `maxEndMs`. */
  inferredEnd: z.object({ endedAtMs: z.number(), maxEndMs: z.number() }).nullable().default(null),
});
export type HuntMergeState = z.infer<typeof huntMergeStateSchema>;
