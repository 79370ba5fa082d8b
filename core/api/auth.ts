import { z } from 'zod';

import { API_LIMITS } from './limits';

const tokenSchema = z.string().min(1);

/** Normalizes case and padding, so that one address always names one account. */
export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(API_LIMITS.emailLength)
  // The default pattern refuses valid addresses, such as those with `&` or a Punycode domain.
  .pipe(z.email({ pattern: z.regexes.html5Email }).regex(/@.+\../, 'Expected a full domain name'));

/** `signIn` creates a missing account and refuses a deleted one. `restore` does the opposite. */
export const signInIntentSchema = z.enum(['signIn', 'restore']);
export type SignInIntent = z.infer<typeof signInIntentSchema>;

/** `POST /auth/magic` answers 204, whether or not the address has an account. */
export const magicLinkRequestSchema = z.object({
  email: emailSchema,
  /** Selects the text of the mail and of its link's page. */
  intent: signInIntentSchema.optional(),
});
export type MagicLinkRequest = z.infer<typeof magicLinkRequestSchema>;

/** `POST /auth/verify` answers a `Session`. */
export const verifyRequestSchema = z.object({ token: tokenSchema });
export type VerifyRequest = z.infer<typeof verifyRequestSchema>;

/** `POST /auth/google` answers a `Session`. */
export const googleSignInRequestSchema = z.object({ identityToken: tokenSchema });
export type GoogleSignInRequest = z.infer<typeof googleSignInRequestSchema>;

/** `POST /auth/apple` answers a `Session`. */
export const appleSignInRequestSchema = z.object({
  identityToken: tokenSchema,
  authorizationCode: tokenSchema,
  /** A random string. The app gives Apple its SHA-256 digest in lowercase hexadecimal. */
  nonce: tokenSchema,
});
export type AppleSignInRequest = z.infer<typeof appleSignInRequestSchema>;

/**
 * `POST /auth/restore` takes a sign-in request with its `provider` and answers a `Session`.
 * A proof that was answered with `account_deleted` or `account_not_found` is still usable.
 */
export const signInProofSchema = z.union([
  verifyRequestSchema.extend({ provider: z.literal('email').default('email') }),
  googleSignInRequestSchema.extend({ provider: z.literal('google') }),
  appleSignInRequestSchema.extend({ provider: z.literal('apple') }),
]);
export type SignInProof = z.infer<typeof signInProofSchema>;
