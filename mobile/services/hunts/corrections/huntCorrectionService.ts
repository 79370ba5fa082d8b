import {
  addEntriesInChunks,
  clipTrack,
  createTrackAnalyzer,
  type Hunt,
  type Track,
  type TrackFigures,
} from '@furrow/core';

import { isFind, type HuntEvent } from '../../../utils/hunts/huntEvents';
import type { TimeRange } from '../../../utils/hunts/huntFigures';
import type { AccountContext } from '../../accountContext';
import type { ExportService } from '../../export/exportService';
import type { RecordEdit } from '../../storage/recordEdits';
import type { RecordingService } from '../recordingService';
import { readTrack } from '../trackVersions';
import { buildTrimPlan, type TrimPlan } from './trimPlan';

/** The methods that trim need the hunt's track file on this phone. */
export interface HuntCorrectionService {
  /** Resolves to null when the track file is missing. */
  loadTrimPlan(huntId: string): Promise<TrimPlan | null>;
  /** The figures that `trimHunt` would store. Resolves to null once `signal` is aborted. */
  previewTrim(track: Track, range: TimeRange, signal: AbortSignal): Promise<TrackFigures | null>;
  /** Erases the fixes outside `range`, and in the same write the positions of `unpinnedEvents`. */
  trimHunt(huntId: string, range: TimeRange, unpinnedEvents?: readonly HuntEvent[]): Promise<Hunt>;
  setTrashWeight(huntId: string, trashKg: number | null): Promise<Hunt>;
}

/** Never extends `track`, which another phone can have trimmed since `range` was chosen. */
function narrowTrack(track: Track, { startMs, endMs }: TimeRange): Track {
  const startedAtMs = Math.max(startMs, track.startedAtMs);
  const endedAtMs = Math.min(endMs, track.endedAtMs);
  if (startedAtMs >= endedAtMs) {
    throw new RangeError(
      `Range ${startMs}–${endMs} keeps nothing of track ${track.startedAtMs}–${track.endedAtMs}`,
    );
  }
  return clipTrack({ entries: track.entries, startedAtMs, endedAtMs });
}

function buildUnpinEdit(event: HuntEvent): RecordEdit {
  const changes = { lat: null, lon: null, accuracyM: null };
  return { type: 'update', entity: isFind(event) ? 'find' : 'flag', id: event.id, changes };
}

export function createHuntCorrectionService(
  context: AccountContext,
  recordingService: RecordingService,
  exportService: ExportService,
): HuntCorrectionService {
  const { repository } = context;
  const yieldToUi = (): Promise<void> => context.adapters.device.yieldToUi();

  return {
    async loadTrimPlan(huntId) {
      const hunt = repository.getRecord('hunt', huntId);
      const analysis = await recordingService.loadAnalysis(hunt);
      await yieldToUi();
      const track = await readTrack(context, hunt);
      return analysis && track && buildTrimPlan(track, analysis, yieldToUi);
    },

    async previewTrim(track, range, signal) {
      const analyzer = createTrackAnalyzer();
      await addEntriesInChunks(analyzer, narrowTrack(track, range).entries, yieldToUi, signal);
      return signal.aborted ? null : analyzer.getFigures();
    },

    async trimHunt(huntId, range, unpinnedEvents = []) {
      const hunt = await recordingService.reviseTrack(
        huntId,
        (track) => narrowTrack(track, range),
        unpinnedEvents.map(buildUnpinEdit),
      );
      await exportService.deleteArchive();
      return hunt;
    },

    setTrashWeight: (huntId, trashKg) => repository.updateRecord('hunt', huntId, { trashKg }),
  };
}
