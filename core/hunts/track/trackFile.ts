import { mapChunks, type YieldToUi } from '../../time';
import { isAccurateFix, type AccurateFix } from './locationFix';

export interface FixEntry extends AccurateFix {
  /** `fix` is the phone's. */
  type: 'fix' | 'watchFix';
}

export interface EventEntry {
  type: 'pause' | 'resume';
  recordedAtMs: number;
}

/** One line of a track file. */
export type TrackEntry = FixEntry | EventEntry;

export const TRACK_FILE_HEADER = 'recordedAtMs,lat,lon,accuracyM,type';

/** Seven decimals resolve about 1 cm. */
const COORDINATE_DECIMAL_COUNT = 7;
const LINE_PATTERN = /^\d{1,15},((-?\d+\.\d+,){3}(fix|watchFix)|,,,pause|,,,resume)$/;
const CHUNK_LINE_COUNT = 1000;

export function isFixEntry(entry: TrackEntry): entry is FixEntry {
  return entry.type === 'fix' || entry.type === 'watchFix';
}

/** Oldest first. Entries with equal times keep their order. */
export function sortEntries(entries: readonly TrackEntry[]): TrackEntry[] {
  return [...entries].sort((first, second) => first.recordedAtMs - second.recordedAtMs);
}

/**
 * The text to append for `entries`. The type comes last, so a line that is cut short is invalid.
 * The line break comes first, so the next append never continues such a line.
 */
export function formatTrackEntries(entries: readonly TrackEntry[]): string {
  return entries.map((entry) => `\n${formatLine(entry)}`).join('');
}

/** The entries in file order, without the header and without truncated or invalid lines. */
export function parseTrackFile(text: string): TrackEntry[] {
  return parseLines(text.split(/\r?\n/));
}

/** As `parseTrackFile`, without blocking the user interface. */
export async function parseTrackFileInChunks(
  text: string,
  yieldToUi: YieldToUi,
): Promise<TrackEntry[]> {
  return (await mapChunks(text.split(/\r?\n/), CHUNK_LINE_COUNT, yieldToUi, parseLines)).flat();
}

function parseLines(lines: readonly string[]): TrackEntry[] {
  return lines.flatMap((line) => parseLine(line) ?? []);
}

function formatLine(entry: TrackEntry): string {
  const recordedAtMs = Math.round(entry.recordedAtMs);
  if (!isFixEntry(entry)) return `${recordedAtMs},,,,${entry.type}`;

  const lat = entry.lat.toFixed(COORDINATE_DECIMAL_COUNT);
  const lon = entry.lon.toFixed(COORDINATE_DECIMAL_COUNT);
  // An accuracy that rounds to 0.0 would read back as an invalid fix.
  const accuracyM = Math.max(entry.accuracyM, 0.1).toFixed(1);
  return `${recordedAtMs},${lat},${lon},${accuracyM},${entry.type}`;
}

function parseLine(line: string): TrackEntry | null {
  if (!LINE_PATTERN.test(line)) return null;

  const [time, lat, lon, accuracyM, type] = line.split(',');
  const recordedAtMs = Number(time);
  if (type === 'pause' || type === 'resume') return { type, recordedAtMs };

  const fix = { lat: Number(lat), lon: Number(lon), accuracyM: Number(accuracyM), recordedAtMs };
  return isAccurateFix(fix) ? { ...fix, type: type === 'fix' ? 'fix' : 'watchFix' } : null;
}
