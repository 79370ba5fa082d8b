import type { ZipArchive } from '../archive/openZip';
import { decodeText } from '../decodeText';
import { assertWithinLimit, ImportError } from '../importError';
import { scaleProgress, type ReportProgress } from '../progress';
import type { SourceItems } from '../sourceItems';
import { convertGeoDocument } from './convertGeoDocument';
import { readGeoDocument } from './readGeoDocument';

export interface GeoSource {
  type: 'geo';
  items: SourceItems;
  trackPointCounts: number[];
}

export async function readGeoText(
  text: string,
  nowMs: number,
  reportProgress: ReportProgress,
): Promise<GeoSource> {
  const document = await readGeoDocument(text, scaleProgress(reportProgress, 0, 0.8));
  const items = await convertGeoDocument(document, nowMs, scaleProgress(reportProgress, 0.8, 1));
  const trackPointCounts = document.tracks.map(({ points }) => points.length);
  return { type: 'geo', items, trackPointCounts };
}

/** A handheld repeats its waypoints in each file that it exports. */
function removeRepeats<T extends { importKey: string }>(items: readonly T[]): T[] {
  return [...new Map(items.map((item) => [item.importKey, item])).values()];
}

/** Reads the GPX and KML entries at `paths` as one file. One that cannot be read is skipped. */
export async function readGeoEntries(
  archive: ZipArchive,
  paths: readonly string[],
  nowMs: number,
  reportProgress: ReportProgress,
): Promise<GeoSource> {
  const sizeBytes = paths.reduce((sum, path) => sum + (archive.sizesByPath.get(path) ?? 0), 0);
  assertWithinLimit('textSizeBytes', sizeBytes);
  const sources: GeoSource[] = [];
  const skippedFiles: SourceItems['skippedItems'] = [];
  for (const [index, path] of paths.entries()) {
    const reportEntry = scaleProgress(
      reportProgress,
      index / paths.length,
      (index + 1) / paths.length,
    );
    const bytes = await archive.readEntry(path, scaleProgress(reportEntry, 0, 0.1));
    try {
      sources.push(await readGeoText(decodeText(bytes), nowMs, scaleProgress(reportEntry, 0.1, 1)));
    } catch (error) {
      if (!(error instanceof ImportError) || paths.length === 1) throw error;
      skippedFiles.push({ name: path, reason: 'unreadableFile' });
    }
  }

  const parts = sources.map(({ items }) => items);
  const items = {
    hunts: removeRepeats(parts.flatMap(({ hunts }) => hunts)),
    finds: removeRepeats(parts.flatMap(({ finds }) => finds)),
    sites: removeRepeats(parts.flatMap(({ sites }) => sites)),
    skippedItems: [...skippedFiles, ...parts.flatMap(({ skippedItems }) => skippedItems)],
    warnings: parts.flatMap(({ warnings }) => warnings),
  };
  assertWithinLimit('itemCount', items.hunts.length + items.finds.length + items.sites.length);
  return {
    type: 'geo',
    items,
    trackPointCounts: sources.flatMap((source) => source.trackPointCounts),
  };
}
