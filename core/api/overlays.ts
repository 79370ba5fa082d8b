import { degreesToRadians, lengthToDegrees } from '@turf/helpers';
import { z } from 'zod';

import { getOverlayBoundingBox, isConvexClockwise } from '../geo/overlayBounds';
import { boundingBoxSchema } from '../records/fields';
import { RECORD_LIMITS } from '../records/limits';
import { overlayImageKeySchema } from '../records/mediaKeys';
import { overlayBoundsSchema, overlaySchema, type OverlayBounds } from '../records/overlay';

export const PORTAL_PATH = '/portal';

export const OVERLAY_LIMITS = {
  uploadMegabytes: 40,
  uploadMegapixels: 100,
  /** A map draws the stored image as one texture, and older phones have none larger. */
  imageSidePx: 4096,
  /** The width and the height of the ground that an overlay covers. */
  extentKm: 100,
  /** Below this an overlay would look as if it had not arrived. */
  minOpacity: 0.1,
} as const;

export const MAX_OVERLAY_UPLOAD_BYTES = OVERLAY_LIMITS.uploadMegabytes * 1024 * 1024;

/** Each is both sharp's name of a format and the subtype of its `image/` media type. */
export const OVERLAY_IMAGE_FORMATS: readonly string[] = ['jpeg', 'png', 'webp', 'tiff'];

/** The server reads the format from the bytes, because a file's name can be wrong. */
export const OVERLAY_UPLOAD_CONTENT_TYPE = 'application/octet-stream';

/** `POST /overlays/images` takes the file as its body. `id` is that of the overlay to save. */
export const overlayUploadSchema = z.object({
  id: z.uuid(),
  imageKey: overlayImageKeySchema,
});
export type OverlayUpload = z.infer<typeof overlayUploadSchema>;

function isWithinExtentLimit(bounds: OverlayBounds): boolean {
  const [west, south, east, north] = getOverlayBoundingBox(bounds);
  const widthDeg = (east - west) * Math.cos(degreesToRadians((south + north) / 2));
  return (
    Math.max(widthDeg, north - south) <= lengthToDegrees(OVERLAY_LIMITS.extentKm, 'kilometers')
  );
}

/** `PUT /overlays/:id` creates or replaces an overlay, and answers it. */
export const overlayInputSchema = z.object({
  name: z
    .string()
    .overwrite((name) => name.replace(/[\s\0]+/g, ' ').trim())
    .min(1)
    .max(RECORD_LIMITS.nameLength)
    // With the `u` flag, a surrogate pair is one character outside this range.
    .regex(/^[^\ud800-\udfff]*$/u, 'Expected no lone surrogate'),
  imageKey: overlayImageKeySchema,
  bounds: overlayBoundsSchema
    .refine(isConvexClockwise, 'Expected the corners of a convex quadrilateral, clockwise')
    .refine(isWithinExtentLimit, `Expected an extent of at most ${OVERLAY_LIMITS.extentKm} km`),
  opacity: z.number().min(OVERLAY_LIMITS.minOpacity).max(1),
});
export type OverlayInput = z.infer<typeof overlayInputSchema>;

/** `PATCH /overlays/:id` changes only the given fields, and answers the overlay. */
export const overlayChangesSchema = overlayInputSchema.omit({ imageKey: true }).partial();
export type OverlayChanges = z.infer<typeof overlayChangesSchema>;

/** `GET /overlays`, newest first. */
export const overlayListSchema = z.object({ overlays: z.array(overlaySchema) });

/** Ground that the user knows: a permission, or the latest hunt at a site. */
const portalSiteSchema = z.object({
  id: z.uuid(),
  kind: z.enum(['hunt', 'permission']),
  name: z.string().nullable(),
  bbox: boundingBoxSchema,
  /** The trail or the boundary, in the encoding of `simplifiedTrack`. */
  polylines: z.array(z.string()),
});
export type PortalSite = z.infer<typeof portalSiteSchema>;

/** `GET /portal/api/sites`: hunts, then permissions, each newest first. */
export const portalSitesSchema = z.object({ sites: z.array(portalSiteSchema) });
