import { z } from 'zod';

import { timestampSchema } from './fields';

/** The fields of a user that only the server writes. */
export const userSchema = z.object({
  id: z.uuid(),
  email: z.string().nullable(),
  authProvider: z.enum(['email', 'google', 'apple']),
  isPro: z.boolean(),
  proExpiresAt: timestampSchema.nullable(),
  createdAt: timestampSchema,
});
export type User = z.infer<typeof userSchema>;

export const sessionSchema = z.object({ sessionToken: z.string(), user: userSchema });
export type Session = z.infer<typeof sessionSchema>;
