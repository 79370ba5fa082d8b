import {
  analyzeTrackInChunks,
  clipTrack,
  coalesceRanges,
  eraseRanges,
  FIGURES_VERSION,
  formatTimestamp,
  formatTrackEntries,
  getPausedSeconds,
  getTrackKey,
  mapChunks,
  RECORD_LIMITS,
  simplifyTrackInChunks,
  TRACK_FILE_HEADER,
  type ErasedRange,
  type Hunt,
  type RecordChanges,
  type Track,
  type TrackAnalysis,
} from '@furrow/core';

import type { AccountContext } from '../accountContext';
import { getMediaPath } from '../media/mediaPaths';
import type { RecordEdit } from '../storage/recordEdits';
import type { HuntFigures } from '../storage/recordRepository';
import { journalTrackKeys } from './corrections/trackJournal';
import { deleteTrackFile, readTrackEntries } from './trackFiles';

const CHUNK_ENTRY_COUNT = 1000;

export interface TrackVersion {
  fields: HuntFigures & { trackKey: string; startedAt: string; endedAt: string };
  analysis: TrackAnalysis;
}

/** The track of a finished hunt. Resolves to null when its file is not on this phone. */
export async function readTrack(
  context: AccountContext,
  hunt: Pick<Hunt, 'trackKey' | 'startedAt' | 'endedAt'>,
): Promise<Track | null> {
  const entries = await readTrackEntries(context, hunt);
  const endedAtMs = Date.parse(hunt.endedAt ?? hunt.startedAt);
  return entries && { entries, startedAtMs: Date.parse(hunt.startedAt), endedAtMs };
}

/** Computes the fields of a hunt whose file `trackKey` holds `track`. */
export async function analyzeTrackVersion(
  { adapters }: AccountContext,
  trackKey: string,
  track: Track,
): Promise<TrackVersion> {
  const { yieldToUi } = adapters.device;
  const pausedSeconds = getPausedSeconds(track);
  const analysis = await analyzeTrackInChunks(track.entries, yieldToUi);
  const { segmentCount, ...figures } = analysis.figures;
  const fields = {
    ...figures,
    pausedSeconds,
    bbox: analysis.bbox,
    simplifiedTrack: await simplifyTrackInChunks(analysis.segments, yieldToUi),
    figuresVersion: FIGURES_VERSION,
    trackKey,
    startedAt: formatTimestamp(track.startedAtMs),
    endedAt: formatTimestamp(track.endedAtMs),
  };
  return { fields, analysis };
}

/** Writes the entries within the times of `fullTrack` to a file with a new `trackKey`. */
export async function writeTrackVersion(
  context: AccountContext,
  fullTrack: Track,
  trackKey = getTrackKey(context.adapters.device.createUuid()),
): Promise<TrackVersion> {
  const { device, fileStore } = context.adapters;
  const track = clipTrack(fullTrack);
  const version = await analyzeTrackVersion(context, trackKey, track);
  const texts = await mapChunks(
    track.entries,
    CHUNK_ENTRY_COUNT,
    device.yieldToUi,
    formatTrackEntries,
  );
  try {
    const path = getMediaPath(context.userId, trackKey);
    await fileStore.appendText(path, TRACK_FILE_HEADER + texts.join(''));
  } catch (error) {
    await deleteTrackFile(context, trackKey);
    throw error;
  }
  return version;
}

type TrackLineage = Pick<Hunt, 'trackKey' | 'supersededTrackKeys'>;

interface ReplacementOptions {
  /** The versions that the new one is made from. By default, the hunt's own. */
  sources?: readonly TrackLineage[];
  /** Added to the hunt's `erasedRanges`. */
  removedRanges?: readonly ErasedRange[];
  /** Overrides the fields of the finished hunt. */
  overrides?: RecordChanges<'hunt'>;
  /** Written atomically with the hunt. */
  edits?: readonly RecordEdit[];
}

function listSupersededKeys(sources: readonly TrackLineage[]): string[] {
  const trackKeys = sources.flatMap((source) => [...source.supersededTrackKeys, source.trackKey]);
  return [...new Set(trackKeys)].slice(-RECORD_LIMITS.trackVersionCount);
}

/**
 * Stores `hunt` as finished with a new version of its track, which omits its `erasedRanges`, and
 * erases the previous version.
 */
export async function replaceTrack(
  context: AccountContext,
  hunt: Hunt,
  track: Track,
  { sources = [hunt], removedRanges = [], overrides, edits = [] }: ReplacementOptions = {},
): Promise<TrackVersion> {
  const trackKey = getTrackKey(context.adapters.device.createUuid());
  const erasedRanges = coalesceRanges([...hunt.erasedRanges, ...removedRanges]);
  await journalTrackKeys(context, hunt.id, [hunt.trackKey, trackKey]);
  const version = await writeTrackVersion(context, eraseRanges(track, erasedRanges), trackKey);
  const changes: RecordChanges<'hunt'> = {
    ...version.fields,
    supersededTrackKeys: listSupersededKeys(sources),
    erasedRanges,
    status: 'finished',
    ...overrides,
  };
  try {
    await context.repository.writeEdits([
      ...edits,
      { type: 'update', entity: 'hunt', id: hunt.id, changes },
    ]);
  } catch (error) {
    await deleteTrackFile(context, version.fields.trackKey);
    throw error;
  }
  await deleteTrackFile(context, hunt.trackKey);
  return version;
}
