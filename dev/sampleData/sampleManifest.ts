import { syncRecordSchema } from '@furrow/core';
import { z } from 'zod';

export const SAMPLE_USER_URL = '/sample-user';

/** The sample user as the preview downloads it. File names are relative to `SAMPLE_USER_URL`. */
export const sampleManifestSchema = z.object({
  records: z.array(syncRecordSchema),
  trackTextsByKey: z.record(z.string(), z.string()),
  photoKeysByFileName: z.record(z.string(), z.array(z.string())),
});
export type SampleManifest = z.infer<typeof sampleManifestSchema>;
