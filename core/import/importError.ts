export const IMPORT_LIMITS = {
  /** A GPX, KML or CSV file, one unzipped entry of a zip, or all its GPX and KML entries. */
  textSizeBytes: 64_000_000,
  /** A zip, and the sum of its unzipped entries. An export stays below it. */
  archiveSizeBytes: 8_000_000_000,
  /** Rows, or waypoints, tracks and polygons. */
  itemCount: 50_000,
  columnCount: 300,
  huntLengthM: 100_000,
} as const;

export type ImportErrorCode =
  | 'empty'
  | 'workbook'
  | 'unsupported'
  | 'unsupportedArchive'
  | 'tooLarge'
  | 'tooManyItems'
  | 'tooManyColumns'
  | 'invalidXml'
  | 'invalidQuote'
  | 'invalidArchive'
  | 'newerExport';

/** A file that cannot be imported at all. */
export class ImportError extends Error {
  constructor(
    readonly code: ImportErrorCode,
    message: string,
    /** Counted from 1. */
    readonly lineNumber?: number,
  ) {
    super(message);
  }
}

const LIMIT_ERROR_CODES = {
  textSizeBytes: 'tooLarge',
  archiveSizeBytes: 'tooLarge',
  itemCount: 'tooManyItems',
  columnCount: 'tooManyColumns',
} as const;

export function assertWithinLimit(name: keyof typeof LIMIT_ERROR_CODES, value: number): void {
  if (value <= IMPORT_LIMITS[name]) return;
  const message = `${name} is ${value}, expected at most ${IMPORT_LIMITS[name]}`;
  throw new ImportError(LIMIT_ERROR_CODES[name], message);
}
