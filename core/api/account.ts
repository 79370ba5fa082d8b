import { z } from 'zod';

import { timestampSchema, userSchema } from '../records';

/** `GET /account` */
export const accountResponseSchema = z.object({ user: userSchema });
export type AccountResponse = z.infer<typeof accountResponseSchema>;

/** `DELETE /account` */
export const deleteAccountResponseSchema = z.object({ restorableUntil: timestampSchema });
export type DeleteAccountResponse = z.infer<typeof deleteAccountResponseSchema>;
