import { z } from 'zod';

/** The watch's part of the host state. */
export const watchStateSchema = z.object({
  watchLinkStatus: z
    .enum(['linked', 'outOfRange', 'appNotInstalled', 'notPaired'])
    .default('linked'),
  watchGps: z.enum(['on', 'noSignal', 'denied']).default('on'),
  watchDiameterDp: z.number().positive().default(192),
  isWristRaised: z.boolean().default(true),
  isWatchStorageFull: z.boolean().default(false),
  /** Runs gesture and notice timeouts on the host's clock, for tests. It is read at page load. */
  areWatchTimeoutsSimulated: z.boolean().default(false),
});
export type WatchState = z.infer<typeof watchStateSchema>;
