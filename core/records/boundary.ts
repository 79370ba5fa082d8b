import { z } from 'zod';

import { createBoundedArraySchema } from './boundedArray';
import { latitudeSchema, longitudeSchema } from './fields';

export const BOUNDARY_LIMITS = {
  maxPolygonCount: 50,
  /** The vertex counts and `minAreaM2` apply to each polygon. */
  minVertexCount: 3,
  maxVertexCount: 200,
  minAreaM2: 10,
  /** The diagonal of the boundary's bounding box. */
  maxExtentM: 50_000,
} as const;

const ringSchema = createBoundedArraySchema(z.tuple([longitudeSchema, latitudeSchema]), {
  minLength: BOUNDARY_LIMITS.minVertexCount + 1,
  maxLength: BOUNDARY_LIMITS.maxVertexCount + 1,
}).refine((ring) => String(ring[0]) === String(ring.at(-1)), {
  message: 'Expected the last position to equal the first',
});

/** A GeoJSON Polygon without holes. */
const polygonSchema = z.object({ type: z.literal('Polygon'), coordinates: z.tuple([ringSchema]) });
export type BoundaryPolygon = z.infer<typeof polygonSchema>;

const multiPolygonSchema = z.object({
  type: z.literal('MultiPolygon'),
  coordinates: createBoundedArraySchema(z.tuple([ringSchema]), {
    minLength: 1,
    maxLength: BOUNDARY_LIMITS.maxPolygonCount,
  }),
});

export const boundarySchema = z.discriminatedUnion('type', [polygonSchema, multiPolygonSchema]);
export type Boundary = z.infer<typeof boundarySchema>;
