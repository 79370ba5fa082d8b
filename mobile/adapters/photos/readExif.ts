import { positionSchema, type Position } from '@furrow/core';
import dayjs from 'dayjs';

import type { PickedPhoto } from './photoPicker';

type ExifTags = Record<string, unknown>;

/** A camera without a clock writes zeros or blanks, which this does not match. */
const DATE_TIME_PATTERN = /^([12]\d{3}):(\d\d):(\d\d) (\d\d:\d\d:\d\d)$/;
const OFFSET_PATTERN = /^[+-]\d\d:\d\d$/;

function readTakenAtMs({ DateTimeOriginal, OffsetTimeOriginal }: ExifTags): number | null {
  const [, year, month, day, time] = DATE_TIME_PATTERN.exec(String(DateTimeOriginal)) ?? [];
  const [offset = ''] = OFFSET_PATTERN.exec(String(OffsetTimeOriginal)) ?? [];
  const takenAt = dayjs(`${year}-${month}-${day}T${time}${offset}`);
  return year && takenAt.isValid() ? takenAt.valueOf() : null;
}

/** iOS reports unsigned degrees, and Android signed ones. */
function readDegrees(degrees: unknown, hemisphere: unknown): number {
  return hemisphere === 'S' || hemisphere === 'W' ? -Math.abs(Number(degrees)) : Number(degrees);
}

function readPosition(tags: ExifTags): Position | null {
  const { data: position } = positionSchema.safeParse({
    lat: readDegrees(tags.GPSLatitude, tags.GPSLatitudeRef),
    lon: readDegrees(tags.GPSLongitude, tags.GPSLongitudeRef),
  });
  // Android redacts a position to 0, 0.
  return position && (position.lat !== 0 || position.lon !== 0) ? position : null;
}

export function readExif(tags: ExifTags): Omit<PickedPhoto, 'uri'> {
  return { takenAtMs: readTakenAtMs(tags), position: readPosition(tags) };
}
