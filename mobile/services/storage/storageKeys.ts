import {
  ACHIEVEMENT_DEFINITIONS,
  complianceResponseSchema,
  contributionSchema,
  DEFAULT_WATCH_SETTINGS,
  feedbackSchema,
  offlineAreaSchema,
  permissionPayloadSchema,
  phoneMessageSchema,
  signInIntentSchema,
  subscriptionSchema,
  timestampSchema,
  userSchema,
  watchSettingsSchema,
} from '@furrow/core';
import { z } from 'zod';

import { importEntrySchema } from '../import/importEntry';
import { mapSettingsSchema } from '../map/mapSettings';
import { huntMergeStateSchema, receivedFlagOutcomeSchema } from '../watch/storedSchemas';

export interface StateDefinition<T> {
  schema: z.ZodType<T>;
  /** The state of a key that is missing or fails `schema`. */
  defaultState: T;
}

function defineState<T>(schema: z.ZodType<T>, defaultState: NoInfer<T>): StateDefinition<T> {
  return { schema, defaultState };
}

function defineNullableState<T>(schema: z.ZodType<T>): StateDefinition<T | null> {
  return { schema, defaultState: null };
}

const idsSchema = z.array(z.string());
const codesSchema = z.array(z.enum(ACHIEVEMENT_DEFINITIONS.map(({ code }) => code)));

/** The values that every account on the phone shares, by key. */
export const DEVICE_STATES = {
  complianceRules: defineNullableState(complianceResponseSchema),
  currentUser: defineNullableState(userSchema),
  deviceId: defineNullableState(z.uuid()),
  /** Format 1 is in the `LegacyStore`, so a store without this key has yet to be filled from it. */
  formatVersion: defineState(z.int(), 1),
  isOnboardingCompleted: defineState(z.boolean(), false),
  linkRequest: defineNullableState(z.object({ email: z.string(), intent: signInIntentSchema })),
  recordingCheckpoint: defineNullableState(
    z.object({
      trackPath: z.string(),
      fix: z.object({ lat: z.number(), lon: z.number(), recordedAtMs: z.number() }),
      expiresAtMs: z.number(),
    }),
  ),
  /** Set while the server reports the account of `currentUser` as deleted. */
  restorableUntil: defineNullableState(timestampSchema),
  userIdToErase: defineNullableState(z.uuid()),
  'watch/glovesChangedAtMs': defineState(z.number(), 0),
  'watch/lastContactAtMs': defineNullableState(z.number()),
  'watch/lastMessage': defineNullableState(phoneMessageSchema),
  'watch/quarantine': defineState(z.array(z.string()), []),
  'watch/settings': defineState(watchSettingsSchema, DEFAULT_WATCH_SETTINGS),
  withdrawalQueue: defineState(z.object({ queuedIds: idsSchema }), { queuedIds: [] }),
};

/** The values of one account that do not sync, by their key after `getAccountPrefix`. */
export const ACCOUNT_STATES = {
  /** `announcedCodes` includes the achievements that were unlocked on another phone. */
  achievementAnnouncements: defineState(
    z.object({ announcedCodes: codesSchema, unannouncedCodes: codesSchema }),
    { announcedCodes: [], unannouncedCodes: [] },
  ),
  /** Null until the first pull has completed. */
  announcedAnswerIds: defineNullableState(idsSchema),
  /** The `id` of the latest `findNumberReset` that this phone has made or applied. */
  appliedFindNumberResetId: defineNullableState(z.string()),
  /** When the App Store last deferred a purchase for a parent's approval. */
  approvalRequestedAtMs: defineNullableState(z.number()),
  clockOffset: defineState(z.object({ offsetMs: z.number(), verifiedAtMs: z.number() }), {
    offsetMs: 0,
    verifiedAtMs: 0,
  }),
  /** The one of `contributionSecrets` that this phone derives ids from. */
  contributionSecret: defineNullableState(z.object({ secret: z.uuid(), nextIndex: z.int() })),
  /** By secret, the `withdrawalCount` up to which this phone has queued its ids for deletion. */
  contributionWithdrawals: defineState(z.record(z.string(), z.int()), {}),
  contributions: defineState(
    z.object({
      /** The preference's value when these contributions were made. A later withdrawal exceeds it. */
      withdrawalCount: z.int(),
      queuedContributions: z.array(contributionSchema),
      sentIds: idsSchema,
      /** Links each contribution to its track. `contributionId` is null for an empty hunt. */
      sources: z
        .array(
          z.object({
            huntId: z.string(),
            trackKey: z.string(),
            findRecordCount: z.int(),
            contributionId: z.string().nullable(),
          }),
        )
        .default([]),
    }),
    { withdrawalCount: 0, queuedContributions: [], sentIds: [], sources: [] },
  ),
  feedbackQueue: defineState(z.object({ queuedFeedback: z.array(feedbackSchema) }), {
    queuedFeedback: [],
  }),
  hiddenOverlayIds: defineState(idsSchema, []),
  huntReminders: defineState(
    z.object({ dismissedAtMs: z.number(), notifiedDepartureMs: z.number() }),
    { dismissedAtMs: 0, notifiedDepartureMs: 0 },
  ),
  historySettings: defineState(z.object({ findLayout: z.enum(['list', 'grid']) }), {
    findLayout: 'list',
  }),
  imports: defineState(z.array(importEntrySchema), []),
  lastFindNumber: defineState(z.int(), 0),
  mapSettings: defineState(mapSettingsSchema, mapSettingsSchema.parse({})),
  offlineAreas: defineState(z.array(offlineAreaSchema), []),
  pullCheckpoint: defineState(
    z.object({
      cursor: z.string(),
      lastPulledAt: timestampSchema.nullable(),
      isRestoring: z.boolean().default(false),
      highestFindNumber: z.int().default(0),
    }),
    { cursor: '', lastPulledAt: null, isRestoring: false, highestFindNumber: 0 },
  ),
  ratingPrompt: defineState(z.object({ status: z.enum(['waiting', 'due', 'requested']) }), {
    status: 'waiting',
  }),
  subscription: defineNullableState(subscriptionSchema),
  trackJournal: defineNullableState(z.object({ huntId: z.string(), trackKeys: idsSchema })),
  /** The files whose upload may be later than the revision of the stored cursor. */
  unconfirmedUploadKeys: defineState(idsSchema, []),
  /** The unsaved state of each boundary editor, by the path of its screen. */
  unsavedBoundaries: defineState(
    z.record(
      z.string(),
      z.object({
        fields: z.array(z.array(z.object({ lat: z.number(), lon: z.number() })).readonly()),
        selectedIndex: z.int(),
        isAppending: z.boolean(),
      }),
    ),
    {},
  ),
  /** The changed fields of each open permission form. A text can be past its limit. */
  unsavedPermissionForms: defineState(
    z.record(
      z.string(),
      permissionPayloadSchema
        .pick({ boundary: true, validFrom: true, validTo: true, photoKeys: true })
        .extend({
          agreementType: z.enum(['verbal', 'paper']).nullable(),
          siteName: z.string(),
          ownerName: z.string(),
          ownerContact: z.string(),
          requesterName: z.string(),
          conditions: z.string(),
        })
        .partial(),
    ),
    {},
  ),
  watchFlagOutcomes: defineState(z.array(receivedFlagOutcomeSchema), []),
  watchHunts: defineState(z.array(huntMergeStateSchema), []),
};

/** The groups of one account's values that have a key per item. */
export type AccountCollection =
  'deferredWatchMessages' | 'findDrafts' | 'records' | 'unknownRecords';

/** The prefix of every key and file path that belongs to one account. */
export function getAccountPrefix(userId: string): string {
  return `users/${userId}/`;
}

export function getCollectionPrefix(userId: string, collection: AccountCollection): string {
  return `${getAccountPrefix(userId)}${collection}/`;
}
