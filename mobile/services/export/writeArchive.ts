import { analyzeTrack } from '@furrow/core';

import { i18n } from '../../i18n/i18n';
import type { AccountContext } from '../accountContext';
import { readTrackEntries } from '../hunts/trackFiles';
import { getMediaPath } from '../media/mediaPaths';
import type { ExportPlan, PlannedHunt, PlannedMedia } from './exportPlan';
import { formatFindsCsv, type FindRow } from './findsCsv';
import { formatHuntGpx } from './huntGpx';
import type { ZipWriter } from './zipWriter';

const EXPORT_FORMAT_VERSION = 1;

function readMedia(
  { adapters: { fileStore }, userId }: AccountContext,
  { mediaKey, kind }: PlannedMedia,
): Promise<string | Uint8Array | null> {
  const path = getMediaPath(userId, mediaKey);
  return kind === 'track' ? fileStore.readText(path) : fileStore.readBytes(path);
}

async function buildGpx(context: AccountContext, plannedHunt: PlannedHunt): Promise<string> {
  const entries = await readTrackEntries(context, plannedHunt.hunt);
  return formatHuntGpx({ ...plannedHunt, segments: analyzeTrack(entries ?? []).segments });
}

function buildFindRows(
  { finds, hunts }: ExportPlan,
  mediaPaths: Record<string, string>,
): FindRow[] {
  const siteNamesByHuntId = new Map<string | null, string | null>(
    hunts.map(({ hunt }) => [hunt.id, hunt.siteName]),
  );
  return finds
    .map((find) => ({
      find,
      siteName: siteNamesByHuntId.get(find.huntId) ?? null,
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
 * Writes every entry of `plan`, and resolves to the media that is not on this phone.
 * `onProgress` receives a fraction from 0 to 1, and stops the export by throwing.
 */
export async function writeArchive(
  context: AccountContext,
  plan: ExportPlan,
  writer: ZipWriter,
  onProgress: (fraction: number) => void,
): Promise<PlannedMedia[]> {
  const { exportedAt, recordsByEntity: records, hunts, media } = plan;
  const stepCount = hunts.length + media.length;
  const mediaPaths: Record<string, string> = {};

  for (const [index, plannedHunt] of hunts.entries()) {
    onProgress(index / stepCount);
    await writer.writeEntry(plannedHunt.path, await buildGpx(context, plannedHunt));
  }
  for (const [index, plannedMedia] of media.entries()) {
    onProgress((hunts.length + index) / stepCount);
    const contents = await readMedia(context, plannedMedia);
    if (contents === null) continue;
    await writer.writeEntry(plannedMedia.path, contents);
    mediaPaths[plannedMedia.mediaKey] = plannedMedia.path;
  }

  const missingMedia = media.filter(({ mediaKey }) => !mediaPaths[mediaKey]);
  const json = { formatVersion: EXPORT_FORMAT_VERSION, exportedAt, records, mediaPaths };
  await writer.writeEntry('records.json', JSON.stringify(json, null, 2));
  await writer.writeEntry('finds.csv', formatFindsCsv(buildFindRows(plan, mediaPaths)));
  await writer.writeEntry('README.txt', formatReadme(missingMedia));
  onProgress(1);
  return missingMedia;
}
