import { timestampSchema } from '@furrow/core';
import { z } from 'zod';

/** One import of this phone. It is stored before the import's first file or record. */
export const importEntrySchema = z.object({
  importId: z.uuid(),
  fileName: z.string(),
  importedAt: timestampSchema,
  counts: z.record(z.enum(['hunt', 'find', 'flag', 'site', 'permission', 'photo']), z.int()),
  /** False while it is written or undone. The next launch removes such an import. */
  isComplete: z.boolean(),
  /** The files of the latest batch, which may exist without a record that names them. */
  pendingMediaKeys: z.array(z.string()),
});
export type ImportEntry = z.infer<typeof importEntrySchema>;
