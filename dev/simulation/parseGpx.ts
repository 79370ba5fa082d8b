import { latitudeSchema, longitudeSchema, type LocationFix } from '@furrow/core';
import { XMLParser, XMLValidator } from 'fast-xml-parser';
import { z } from 'zod';

const DEFAULT_ACCURACY_M = 5;
const REPEATED_TAG_NAMES = ['trk', 'trkseg', 'trkpt'];
const UTC_OFFSET_PATTERN = /(Z|[+-]\d\d:\d\d)$/;

const decimalSchema = z.string().trim().min(1).transform(Number).pipe(z.number());

/** GPX defines every time as UTC, whereas `Date.parse` reads one without an offset as local. */
const timeSchema = z.iso
  .datetime({ offset: true, local: true })
  .transform((time) => Date.parse(UTC_OFFSET_PATTERN.test(time) ? time : `${time}Z`));

const pointSchema = z.object({
  lat: decimalSchema.pipe(latitudeSchema),
  lon: decimalSchema.pipe(longitudeSchema),
  time: timeSchema,
  accuracy: decimalSchema.default(DEFAULT_ACCURACY_M),
});

/** The parser represents an element without children as an empty string. */
function createElementSchema<T>(schema: z.ZodType<T>): z.ZodType<T> {
  return z.preprocess((element) => (element === '' ? {} : element), schema);
}

const segmentSchema = createElementSchema(z.object({ trkpt: z.array(z.unknown()).default([]) }));
const trackSchema = createElementSchema(z.object({ trkseg: z.array(segmentSchema).default([]) }));
const documentSchema = z.object({
  gpx: createElementSchema(z.object({ trk: z.array(trackSchema).default([]) })),
});

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  parseTagValue: false,
  isArray: (tagName) => REPEATED_TAG_NAMES.includes(tagName),
});

/** Every track point in document order. Throws an error that names the cause for unusable text. */
export function parseGpx(gpxText: string): LocationFix[] {
  const validation = XMLValidator.validate(gpxText);
  if (validation !== true) {
    throw new Error(`Invalid XML at line ${validation.err.line}: ${validation.err.msg}`);
  }
  const document = documentSchema.safeParse(parser.parse(gpxText));
  if (!document.success) throw new Error('Not a GPX file: expected <gpx> with <trk> and <trkseg>');

  const points = document.data.gpx.trk
    .flatMap(({ trkseg }) => trkseg)
    .flatMap(({ trkpt }) => trkpt);
  if (points.length === 0) throw new Error('The GPX file has no track points (<trkpt>)');
  return points.map(parsePoint);
}

function parsePoint(point: unknown, index: number): LocationFix {
  const result = pointSchema.safeParse(point);
  if (!result.success) {
    const causes = result.error.issues.map(({ path, message }) => `${path.join('.')}: ${message}`);
    throw new Error(`Invalid track point ${index + 1}: ${causes.join('; ')}`);
  }
  const { lat, lon, accuracy, time } = result.data;
  return { lat, lon, accuracyM: accuracy, recordedAtMs: time };
}
