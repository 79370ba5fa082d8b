import { z } from 'zod';

import { rawRecordSchema } from '../records';

/** `POST /permissions/:id/request`. Repeating it answers the same link. */
export const permissionRequestResponseSchema = z.object({
  shareUrl: z.url(),
  /** The permission as the server now holds it. */
  record: rawRecordSchema,
});
export type PermissionRequestResponse = z.infer<typeof permissionRequestResponseSchema>;
