import {
  EMPTY_TRACK_FIGURES,
  type Departure,
  type RecordingPeriod,
  type TrackFigures,
  type TrailChunk,
} from '@furrow/core';
import { createStore, type StoreApi } from 'zustand/vanilla';

/** `interrupted`: the app died while recording, and has not continued since its relaunch. */
export type RecordingStatus = 'idle' | 'recording' | 'paused' | 'interrupted';

export type HuntReminder = 'notSaving' | 'notRecording' | 'stillPaused' | Departure['reason'];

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
  /** `waiting`: no fix since the start or resume. `weak`: no fix is trustworthy. */
  gpsStatus: 'waiting' | 'ok' | 'weak' | 'lost';
  /** The hunt is interrupted, or no trustworthy fix has arrived for a minute. */
  isStalled: boolean;
  /** An append to the track file failed. Its lines are in memory and are being retried. */
  hasUnsavedTrack: boolean;
  /** The watch can hold a trail and items that the phone has not received. */
  isWatchAway: boolean;
  /** The most urgent thing to tell the user. */
  reminder: HuntReminder | null;
  /** The time at which End hunt offers to end. Null once the user has chosen to go on. */
  departure: Departure | null;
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
    isWatchAway: false,
    reminder: null,
    departure: null,
  }));
}
