import {
  analyzeTrackInChunks,
  getSiteIndex,
  parseTrackFileInChunks,
  type YieldToUi,
} from '@furrow/core';
import { strFromU8 } from 'fflate';

import { i18n } from '../../i18n/i18n';
import type { ExportPlan, PlannedHunt, PlannedMedia } from './exportPlan';
import { CSV_LINE_BREAK, generateFindsCsvLines, type FindRow } from './findsCsv';
import { generateGpxLines } from './huntGpx';
import type { ReadMedia } from './mediaReader';
import { generateRecordsJsonLines } from './recordsJson';
import type { ZipWriter } from './zipWriter';

/** `yieldToUi` and `onProgress` stop the export by throwing. */
interface ArchiveContext {
  readMedia: ReadMedia;
  writer: ZipWriter;
  yieldToUi: YieldToUi;
  /** Receives a fraction from 0 to 1. */
  onProgress: (fraction: number) => void;
}

/** Without `trackText`, the GPX file holds only the finds and flags. */
async function writeHunt(
  { writer, yieldToUi }: ArchiveContext,
  plannedHunt: PlannedHunt,
  trackPath: string,
  trackText: string | null,
): Promise<void> {
  const entries = await parseTrackFileInChunks(trackText ?? '', yieldToUi);
  await yieldToUi();
  const { segments } = await analyzeTrackInChunks(entries, yieldToUi);
  await yieldToUi();
  await writer.writeLines(plannedHunt.path, generateGpxLines({ ...plannedHunt, segments }));
  if (trackText !== null) await writer.writeLines(trackPath, trackText.split('\n'));
}

function* generateFindRows(
  { finds, hunts, sites }: ExportPlan,
  mediaPaths: Record<string, string>,
): Generator<FindRow> {
  const siteNamesByHuntId = new Map<string | null, string | null>(
    hunts.map(({ hunt }) => [hunt.id, hunt.siteName]),
  );
  const { resolveSite } = getSiteIndex(sites);
  const sortedFinds = [...finds].sort(
    (first, second) => (first.findNumber ?? 0) - (second.findNumber ?? 0),
  );
  for (const find of sortedFinds) {
    yield {
      find,
      siteName: resolveSite(find.siteId)?.name ?? siteNamesByHuntId.get(find.huntId) ?? null,
      photoPaths: find.photoKeys.flatMap((photoKey) => mediaPaths[photoKey] ?? []),
    };
  }
}

function listReadmeLines(missingMedia: readonly PlannedMedia[]): string[] {
  const contents = i18n.t('export.readme.contents');
  if (missingMedia.length === 0) return [contents];
  return [contents, i18n.t('export.readme.missing'), ...missingMedia.map(({ path }) => path)];
}

/** Writes every entry of `plan`, and resolves to the media that `readMedia` could not provide. */
export async function writeArchive(
  plan: ExportPlan,
  context: ArchiveContext,
): Promise<PlannedMedia[]> {
  const { readMedia, writer, onProgress } = context;
  const { hunts, media } = plan;
  const huntsByTrackKey = new Map(hunts.map((planned) => [planned.hunt.trackKey, planned]));
  const mediaPaths: Record<string, string> = {};

  for (const [index, { mediaKey, path }] of media.entries()) {
    onProgress(index / media.length);
    const bytes = await readMedia(mediaKey);
    const plannedHunt = huntsByTrackKey.get(mediaKey);
    if (plannedHunt) await writeHunt(context, plannedHunt, path, bytes && strFromU8(bytes));
    else if (bytes) await writer.writeImage(path, bytes);
    if (bytes) mediaPaths[mediaKey] = path;
  }

  const missingMedia = media.filter(({ mediaKey }) => !mediaPaths[mediaKey]);
  const csvLines = generateFindsCsvLines(generateFindRows(plan, mediaPaths));
  await writer.writeLines('records.json', generateRecordsJsonLines(plan, mediaPaths));
  await writer.writeLines('finds.csv', csvLines, CSV_LINE_BREAK);
  await writer.writeLines('README.txt', listReadmeLines(missingMedia));
  onProgress(1);
  return missingMedia;
}
