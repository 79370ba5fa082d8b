import { positionSchema, type LocationFix } from '@furrow/core';
import { decodeText } from '@furrow/core/import';
import { z } from 'zod';

import { parseGpx } from '../simulation/parseGpx';

const jsonFixSchema = z
  .object({
    ...positionSchema.shape,
    accuracyM: z.number().nullable().default(null),
    recordedAt: z.iso.datetime({ offset: true }),
  })
  .transform(({ recordedAt, ...fix }) => ({ ...fix, recordedAtMs: Date.parse(recordedAt) }));

const jsonRecordingSchema = z.object({ fixes: z.array(jsonFixSchema).min(1) });

/** The fixes of a GPX or JSON recording, in delivery order. A rejection names the cause. */
export async function parseRecording(bytes: Uint8Array): Promise<LocationFix[]> {
  const content = decodeText(bytes).trim();
  if (content === '') throw new Error('The file is empty');
  if (content.startsWith('<')) return parseGpx(content);
  if (content.startsWith('{')) return parseJsonRecording(content);
  throw new Error('Unknown format: expected GPX or a JSON object with "fixes"');
}

function parseJsonRecording(jsonText: string): LocationFix[] {
  const result = jsonRecordingSchema.safeParse(JSON.parse(jsonText));
  if (result.success) return result.data.fixes;

  const [firstCause] = result.error.issues.map(
    ({ path, message }) => `${path.join('.')}: ${message}`,
  );
  throw new Error(`Invalid recording: ${firstCause}`);
}
