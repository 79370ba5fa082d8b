import {
  analyzeTrackInChunks,
  buildRecordingPeriods,
  clipTrack,
  eraseRanges,
  listRemovedRanges,
  parseTrackFileInChunks,
  selectNewEntries,
  type Hunt,
  type Track,
  type TrackAnalysis,
  type TrackEntry,
} from '@furrow/core';

import type { AccountContext } from '../accountContext';
import { getMediaPath } from '../media/mediaPaths';
import type { RecordEdit } from '../storage/recordEdits';
import { readTrackEntries } from './trackFiles';
import { analyzeTrackVersion, readTrack, replaceTrack, type TrackVersion } from './trackVersions';

/** Times in the track. Without `atMs`, a hunt ends at its pause, or else at its last entry. */
export interface HuntEnd {
  atMs?: number;
  /** The earliest end of a hunt that is not paused. */
  recordedUntilMs: number;
}

/** The caller serializes the methods that write. */
export interface FinishedTracks {
  /** Summarizes the whole file, which includes fixes that came too late for the live figures. */
  finishHunt(huntId: string, end: HuntEnd): Promise<Hunt>;
  /** Writes nothing when `getRevisedTrack` returns its argument. */
  reviseTrack(
    huntId: string,
    getRevisedTrack: (track: Track) => Track,
    edits?: readonly RecordEdit[],
  ): Promise<Hunt>;
  /** Adds those of `entries` that are new and within the hunt's times. */
  addLateEntries(huntId: string, entries: readonly TrackEntry[]): Promise<void>;
  /** Resolves to null when the track file is not on this phone. */
  loadAnalysis(hunt: Hunt): Promise<TrackAnalysis | null>;
}

function getEndMs(entries: readonly TrackEntry[], startedAtMs: number, end: HuntEnd): number {
  const endMs =
    end.atMs ??
    buildRecordingPeriods(entries, startedAtMs).at(-1)?.endMs ??
    entries.reduce((maxMs, entry) => Math.max(maxMs, entry.recordedAtMs), end.recordedUntilMs);
  return Math.max(startedAtMs, endMs);
}

export function createFinishedTracks(context: AccountContext): FinishedTracks {
  const { adapters, repository } = context;
  /** The summary opens right after a version is stored, and needs the same analysis. */
  let lastVersion: TrackVersion | null = null;

  async function reviseTrack(
    huntId: string,
    getRevisedTrack: (track: Track) => Track,
    edits?: readonly RecordEdit[],
  ): Promise<Hunt> {
    const hunt = repository.getRecord('hunt', huntId);
    if (hunt.status !== 'finished') {
      throw new Error(`Cannot revise hunt ${huntId}: status is ${hunt.status}, expected finished`);
    }
    const track = await readTrack(context, hunt);
    if (!track) throw new Error(`Cannot revise hunt ${huntId}: ${hunt.trackKey} is missing`);
    const revisedTrack = getRevisedTrack(track);
    if (revisedTrack !== track) {
      const removedRanges = listRemovedRanges(track, revisedTrack);
      lastVersion = await replaceTrack(context, hunt, revisedTrack, { removedRanges, edits });
    }
    return repository.getRecord('hunt', huntId);
  }

  return {
    reviseTrack,

    async finishHunt(huntId, end) {
      const hunt = repository.getRecord('hunt', huntId);
      const entries = (await readTrackEntries(context, hunt)) ?? [];
      const startedAtMs = Date.parse(hunt.startedAt);
      const track = { entries, startedAtMs, endedAtMs: getEndMs(entries, startedAtMs, end) };
      if (eraseRanges(clipTrack(track), hunt.erasedRanges) === track) {
        const version = await analyzeTrackVersion(context, hunt.trackKey, track);
        await repository.updateRecord('hunt', huntId, { ...version.fields, status: 'finished' });
        lastVersion = version;
      } else {
        const recordedEndMs = getEndMs(entries, startedAtMs, { ...end, atMs: undefined });
        const removedRanges = listRemovedRanges({ ...track, endedAtMs: recordedEndMs }, track);
        lastVersion = await replaceTrack(context, hunt, track, { removedRanges });
      }
      return repository.getRecord('hunt', huntId);
    },

    async addLateEntries(huntId, entries) {
      function addNewEntries(track: Track): Track {
        const newEntries = selectNewEntries(track.entries, entries).filter(
          ({ recordedAtMs }) =>
            recordedAtMs >= track.startedAtMs && recordedAtMs <= track.endedAtMs,
        );
        if (newEntries.length === 0) return track;
        return { ...track, entries: [...track.entries, ...newEntries] };
      }
      await reviseTrack(huntId, addNewEntries);
    },

    async loadAnalysis({ status, trackKey }) {
      const text = await adapters.fileStore.readText(getMediaPath(context.userId, trackKey));
      if (text === null) return null;
      if (status === 'finished' && lastVersion?.fields.trackKey === trackKey) {
        return lastVersion.analysis;
      }
      const { yieldToUi } = adapters.device;
      return analyzeTrackInChunks(await parseTrackFileInChunks(text, yieldToUi), yieldToUi);
    },
  };
}
