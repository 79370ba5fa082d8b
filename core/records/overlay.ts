import { z } from 'zod';

import { longitudeSchema, nameSchema, timestampSchema } from './fields';
import { overlayImageKeySchema } from './mediaKeys';

/** Web Mercator maps end just past this latitude. */
const MAX_LATITUDE_DEG = 85;

const cornerSchema = z.tuple([
  longitudeSchema,
  z.number().min(-MAX_LATITUDE_DEG).max(MAX_LATITUDE_DEG),
]);

/** `[lon, lat]` of the image's top left, top right, bottom right and bottom left corners. */
export const overlayBoundsSchema = z.tuple([
  cornerSchema,
  cornerSchema,
  cornerSchema,
  cornerSchema,
]);
export type OverlayBounds = z.infer<typeof overlayBoundsSchema>;

export const overlayPayloadSchema = z.object({
  name: nameSchema,
  imageKey: overlayImageKeySchema,
  bounds: overlayBoundsSchema,
  opacity: z.number().min(0).max(1),
  createdAt: timestampSchema,
});

export const overlaySchema = overlayPayloadSchema.extend({
  id: z.uuid(),
  updatedAt: timestampSchema,
});
export type Overlay = z.infer<typeof overlaySchema>;
