import { analyzeTrack, parseTrackFile } from '@furrow/core';
import { strFromU8 } from 'fflate';

import { i18n } from '../../i18n/i18n';
import type { ExportPlan, PlannedHunt, PlannedMedia } from './exportPlan';
import { formatFindsCsv, type FindRow } from './findsCsv';
import { formatHuntGpx } from './huntGpx';
import type { ReadMedia } from './mediaReader';
import type { ZipWriter } from './zipWriter';

const EXPORT_FORMAT_VERSION = 2;

/** Without `trackText`, the GPX file holds only the finds and flags. */
async function writeHunt(
  writer: ZipWriter,
  plannedHunt: PlannedHunt,
  trackPath: string,
  trackText: string | null,
): Promise<void> {
  const { segments } = analyzeTrack(parseTrackFile(trackText ?? ''));
  await writer.writeEntry(plannedHunt.path, formatHuntGpx({ ...plannedHunt, segments }));
  if (trackText !== null) await writer.writeEntry(trackPath, trackText);
}

function buildFindRows(
  { finds, hunts, sites }: ExportPlan,
  mediaPaths: Record<string, string>,
): FindRow[] {
  const siteNamesByHuntId = new Map<string | null, string | null>(
    hunts.map(({ hunt }) => [hunt.id, hunt.siteName]),
  );
  const siteNamesById = new Map<string | null, string>(sites.map(({ id, name }) => [id, name]));
  return finds
    .map((find) => ({
      find,
      siteName: siteNamesByHuntId.get(find.huntId) ?? siteNamesById.get(find.siteId) ?? null,
      photoPaths: find.photoKeys.flatMap((photoKey) => mediaPaths[photoKey] ?? []),
    }))
    .sort((first, second) => (first.find.findNumber ?? 0) - (second.find.findNumber ?? 0));
}

function formatReadme(missingMedia: readonly PlannedMedia[]): string {
  const contents = i18n.t('export.readme.contents');
  if (missingMedia.length === 0) return contents;
  const missingPaths = missingMedia.map(({ path }) => path);
  return [contents, i18n.t('export.readme.missing'), ...missingPaths].join('\n');
}

/**
 * Writes every entry of `plan`, and resolves to the media that `readMedia` could not provide.
 * `onProgress` receives a fraction from 0 to 1, and stops the export by throwing.
 */
export async function writeArchive(
  plan: ExportPlan,
  readMedia: ReadMedia,
  writer: ZipWriter,
  onProgress: (fraction: number) => void,
): Promise<PlannedMedia[]> {
  const { exportedAt, recordsByEntity: records, hunts, media } = plan;
  const huntsByTrackKey = new Map(hunts.map((planned) => [planned.hunt.trackKey, planned]));
  const mediaPaths: Record<string, string> = {};

  for (const [index, { mediaKey, path }] of media.entries()) {
    onProgress(index / media.length);
    const bytes = await readMedia(mediaKey);
    const plannedHunt = huntsByTrackKey.get(mediaKey);
    if (plannedHunt) await writeHunt(writer, plannedHunt, path, bytes && strFromU8(bytes));
    else if (bytes) await writer.writeEntry(path, bytes);
    if (bytes) mediaPaths[mediaKey] = path;
  }

  const missingMedia = media.filter(({ mediaKey }) => !mediaPaths[mediaKey]);
  const json = { formatVersion: EXPORT_FORMAT_VERSION, exportedAt, records, mediaPaths };
  await writer.writeEntry('records.json', JSON.stringify(json, null, 2));
  await writer.writeEntry('finds.csv', formatFindsCsv(buildFindRows(plan, mediaPaths)));
  await writer.writeEntry('README.txt', formatReadme(missingMedia));
  onProgress(1);
  return missingMedia;
}
