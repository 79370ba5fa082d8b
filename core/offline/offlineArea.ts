import { z } from 'zod';

import { boundingBoxSchema, nameSchema } from '../records/fields';

export const OFFLINE_MIN_ZOOM = 10;
export const OFFLINE_MAX_ZOOM = 18;

/** The `maxZoom` of each detail level. Any other `maxZoom` downloads the tiles of one of them. */
export const OFFLINE_DETAIL_ZOOMS = { overview: 13, full: OFFLINE_MAX_ZOOM };

const zoomSchema = z.int().min(OFFLINE_MIN_ZOOM).max(OFFLINE_MAX_ZOOM);

export const offlineAreaSchema = z.object({
  id: z.uuid(),
  name: nameSchema,
  bbox: boundingBoxSchema,
  baseStyle: z.enum(['satellite', 'outdoors']),
  minZoom: zoomSchema,
  maxZoom: zoomSchema,
  /** The estimate until `status` is `ready`, and the downloaded size from then on. */
  sizeBytes: z.int().nonnegative(),
  status: z.enum(['downloading', 'ready', 'failed']),
});
export type OfflineArea = z.infer<typeof offlineAreaSchema>;

/** The fields that determine which tiles an area holds. */
export type OfflineRegion = Pick<OfflineArea, 'bbox' | 'baseStyle' | 'minZoom' | 'maxZoom'>;
