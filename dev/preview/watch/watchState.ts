import { z } from 'zod';

/** The watch's part of the host state. */
export const watchStateSchema = z.object({
  watchLinkStatus: z
    .enum(['linked', 'outOfRange', 'appNotInstalled', 'notPaired'])
    .default('linked'),
  watchGps: z.enum(['on', 'noSignal', 'denied']).default('on'),
  watchDiameterDp: z.number().positive().default(192),
  isWatchTextLarge: z.boolean().default(false),
  watchBatteryPercent: z.number().default(80),
  /** Null for a watch without a compass. */
  watchHeadingDeg: z.number().nullable().default(0),
  /** The `walkedDistanceM` at which the phone was put down. Null while the walker carries it. */
  phoneLeftAtM: z.number().nullable().default(null),
  isWristRaised: z.boolean().default(true),
  isWatchStorageFull: z.boolean().default(false),
  /** Runs gesture and notice timeouts on the host's clock, for tests. It is read at page load. */
  areWatchTimeoutsSimulated: z.boolean().default(false),
});
export type WatchState = z.infer<typeof watchStateSchema>;
