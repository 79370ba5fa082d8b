import { strFromU8 } from 'fflate';

import { openZip } from './archive/openZip';
import { readExport, type FurrowExport } from './archive/readExport';
import type { ByteSource } from './byteSource';
import { decodeText } from './decodeText';
import { readGeoEntries, readGeoText, type GeoSource } from './geo/readGeoFiles';
import { assertWithinLimit, ImportError } from './importError';
import type { ReportProgress } from './progress';
import { readTable, type Table } from './table/readTable';

/** What a file holds, whatever the user then chooses. */
export type ImportSource =
  GeoSource | { type: 'table'; table: Table } | { type: 'export'; furrowExport: FurrowExport };

const ZIP_SIGNATURE = 'PK\x03\x04';
const XLS_SIGNATURE = '\xd0\xcf\x11\xe0';
/** Entries of Excel, OpenDocument and Numbers files. */
const WORKBOOK_PATH_PATTERN = /^(xl\/|content\.xml$|Index\/)/;
/** Entries that can hold records, and that are not read from a zip. */
const SEPARATE_PATH_PATTERN = /\.(csv|kmz|zip|gz)$/i;
/** JSON, RTF, PDF, or the control characters of a binary file. */
const UNSUPPORTED_TEXT_PATTERN = /^(\{|\[\s*[{[]|%PDF)|[\0-\x08]/;

async function readText(
  bytes: Uint8Array,
  nowMs: number,
  reportProgress: ReportProgress,
): Promise<ImportSource> {
  const text = decodeText(bytes);
  const start = text.trimStart().slice(0, 1000);
  if (start === '') throw new ImportError('empty', 'The file is empty');
  if (UNSUPPORTED_TEXT_PATTERN.test(start)) {
    throw new ImportError(
      'unsupported',
      'Unknown format: expected GPX, KML, KMZ, CSV or an export',
    );
  }
  if (start.startsWith('<')) return readGeoText(text, nowMs, reportProgress);
  return { type: 'table', table: await readTable(text, reportProgress) };
}

async function readArchive(
  file: ByteSource,
  nowMs: number,
  reportProgress: ReportProgress,
): Promise<ImportSource> {
  const archive = await openZip(file);
  const paths = [...archive.sizesByPath.keys()].filter((path) => !path.startsWith('__MACOSX/'));
  const recordsPath = paths.find((path) => /(^|\/)records\.json$/.test(path));
  if (recordsPath) {
    return { type: 'export', furrowExport: await readExport(archive, recordsPath, reportProgress) };
  }

  const geoPaths = paths.includes('doc.kml')
    ? ['doc.kml']
    : paths.filter((path) => /\.(gpx|kml)$/i.test(path));
  if (geoPaths.length === 0) {
    const isWorkbook = paths.some((path) => WORKBOOK_PATH_PATTERN.test(path));
    const code = isWorkbook ? 'workbook' : 'unsupportedArchive';
    throw new ImportError(code, 'The zip has no records.json, GPX or KML entry');
  }
  const source = await readGeoEntries(archive, geoPaths, nowMs, reportProgress);
  for (const name of paths.filter((path) => SEPARATE_PATH_PATTERN.test(path))) {
    source.items.skippedItems.push({ name, reason: 'separateFile' });
  }
  return source;
}

/** Tells the format by the contents, since pickers report unreliable names and types. */
export async function readImportFile(
  file: ByteSource,
  nowMs: number,
  reportProgress: ReportProgress,
): Promise<ImportSource> {
  const signature = strFromU8(await file.readBytes(0, ZIP_SIGNATURE.length), true);
  if (signature === ZIP_SIGNATURE) return readArchive(file, nowMs, reportProgress);
  if (signature === XLS_SIGNATURE) throw new ImportError('workbook', 'The file is an XLS workbook');
  assertWithinLimit('textSizeBytes', file.sizeBytes);
  return readText(await file.readBytes(0, file.sizeBytes), nowMs, reportProgress);
}
