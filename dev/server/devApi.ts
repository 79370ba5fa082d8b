// The schemas of the /dev routes. The browser preview imports this file, so it imports no Node API.
import { emailSchema, PRO_STATES } from '@furrow/core';
import { z } from 'zod';

/** The preview's own origin serves the dev server's address at this path. */
export const SERVER_ADDRESS_PATH = '/server.json';
export const serverAddressSchema = z.object({ url: z.url() });

/** `GET` of this path under `/dev` downloads an image to try in the portal. */
export const SAMPLE_OLD_MAP_PATH = '/old-map.jpg';

/** `POST /dev/sessions` answers a `Session`: of a new user, or of the user who has `email`. */
export const testLoginRequestSchema = z.object({
  email: emailSchema.optional(),
  /** Gives a user without records a copy of the sample season, and Pro. */
  hasSampleData: z.boolean().optional(),
});
export type TestLoginRequest = z.infer<typeof testLoginRequestSchema>;

/** `POST /dev/pro-state` answers the updated `User`. */
export const proStateRequestSchema = z.object({ userId: z.uuid(), proState: z.enum(PRO_STATES) });
export type ProStateRequest = z.infer<typeof proStateRequestSchema>;

/** `GET /dev/mail?to=` answers `ReceivedMail[]`, newest first. `GET /dev/mail/:id` shows one. */
export const mailQuerySchema = z.object({ to: emailSchema.optional() });

export const receivedMailSchema = z.object({
  id: z.int(),
  to: z.string(),
  receivedAt: z.string(),
  subject: z.string(),
  text: z.string(),
  html: z.string(),
  /** The first link in `text`. */
  linkUrl: z.string().nullable(),
});
export type ReceivedMail = z.infer<typeof receivedMailSchema>;

/** `POST /dev/google/credentials` answers `{ identityToken }`. */
export const googleCredentialRequestSchema = z.object({ email: emailSchema });

/** `POST /dev/apple/credentials` answers `{ identityToken, authorizationCode }`. */
export const appleCredentialRequestSchema = z.object({
  email: emailSchema,
  /** Copied into the token unchanged, as Apple does. */
  nonce: z.string(),
});
