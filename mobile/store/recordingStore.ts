import {
  EMPTY_TRACK_FIGURES,
  type RecordingPeriod,
  type TrackFigures,
  type TrailChunk,
} from '@furrow/core';
import { createStore, type StoreApi } from 'zustand/vanilla';

/** `interrupted`: the app died while recording, and no fix has arrived since its relaunch. */
export type RecordingStatus = 'idle' | 'recording' | 'paused' | 'interrupted';

export interface RecordingState {
  status: RecordingStatus;
  /** Null exactly when `status` is `idle`. */
  huntId: string | null;
  figures: TrackFigures;
  trailChunks: readonly TrailChunk[];
  /** `getElapsedSeconds(periods, nowMs)` gives the hunt's timer. */
  periods: readonly RecordingPeriod[];
  /** The time of the latest fix in the track. */
  lastFixAtMs: number | null;
  /** `waiting`: no fix since the start or resume. `weak`: fixes are too coarse to record. */
  gpsStatus: 'waiting' | 'ok' | 'weak' | 'lost';
  /** The hunt is interrupted, or no accurate fix has arrived for a minute. */
  isStalled: boolean;
  /** An append to the track file failed. Its lines are in memory and are being retried. */
  hasUnsavedTrack: boolean;
}

export type RecordingStore = StoreApi<RecordingState>;

export function createRecordingStore(): RecordingStore {
  return createStore<RecordingState>(() => ({
    status: 'idle',
    huntId: null,
    figures: EMPTY_TRACK_FIGURES,
    trailChunks: [],
    periods: [],
    lastFixAtMs: null,
    gpsStatus: 'waiting',
    isStalled: false,
    hasUnsavedTrack: false,
  }));
}
