import { positionSchema } from '@furrow/core';
import { z } from 'zod';

import { watchStateSchema } from '../watch/watchState';

export const HOST_STORAGE_KEY = 'furrow-host';

const previewUserSchema = z.enum(['firstLaunch', 'signedOut', 'new', 'sample']);
export type PreviewUser = z.infer<typeof previewUserSchema>;
export type TestUser = Extract<PreviewUser, 'new' | 'sample'>;

export function getTestEmail(user: TestUser, emailTag: string): string {
  return `${user}-${emailTag}@example.com`;
}

const replaySchema = z.object({
  fileName: z.string(),
  nextFixIndex: z.int(),
  /** Added to each fix's time. Null until a hunt is recording and playback has begun. */
  timeOffsetMs: z.number().nullable(),
});

/** Everything outside the app that survives a page reload. */
export const hostStateSchema = z.object({
  user: previewUserSchema.default('sample'),
  /** True until `signInTestUser` has started the session of `user`. */
  isSignInPending: z.boolean().default(true),
  /** Part of the test users' addresses, so each browser and each test has its own accounts. */
  emailTag: z.string().default(() => crypto.randomUUID().slice(0, 8)),
  /** Puts the sample season on the phone before launch, so that a test need not wait for sync. */
  isSamplePreloaded: z.boolean().default(false),
  /** False in the end-to-end tests, which draw the map without a GPU. */
  hasMapScenery: z.boolean().default(true),
  nowMs: z.int().default(() => Date.now()),
  /** Simulated seconds per real second. Zero stops the clock. */
  clockSpeed: z.number().nonnegative().default(1),
  activity: z.enum(['walking', 'digging']).default('digging'),
  /** The distance along the simulated route. */
  walkedDistanceM: z.number().default(0),
  replay: replaySchema.nullable().default(null),
  replayFixes: z
    .array(positionSchema.extend({ accuracyM: z.number().nullable(), recordedAtMs: z.number() }))
    .default([]),
  gpsSignal: z.enum(['on', 'weak', 'off']).default('on'),
  locationAccess: z
    .enum(['undetermined', 'always', 'whileInUse', 'approximate', 'denied', 'switchedOff'])
    .default('always'),
  /** The system keeps the app's background location task registered across a kill. */
  isLocationTaskRegistered: z.boolean().default(false),
  cameraAccess: z.enum(['undetermined', 'granted', 'denied']).default('granted'),
  /** The subscription of the phone's App Store account. */
  storePurchase: z
    .object({ purchaseToken: z.string(), isFinished: z.boolean() })
    .nullable()
    .default(null),
  /** The system's text size, applied when the app launches. */
  fontScale: z.number().positive().default(1),
  isAirplaneMode: z.boolean().default(false),
  isStorageFull: z.boolean().default(false),
  ...watchStateSchema.shape,
});
export type HostState = z.infer<typeof hostStateSchema>;

/** A phone on which the app has never asked for anything. */
export const FIRST_LAUNCH_STATE = {
  user: 'firstLaunch',
  locationAccess: 'undetermined',
  cameraAccess: 'undetermined',
} satisfies Partial<HostState>;
