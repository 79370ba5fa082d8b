import { getDurationSeconds, type Hunt } from '@furrow/core';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { createReplayStore, type ReplayStore } from '../../store/replayStore';

const FRAME_INTERVAL_MS = 50;
const PLAYBACK_SPEED = 240;
const MIN_PLAYBACK_MS = 6000;
const MAX_PLAYBACK_MS = 45_000;

/** A store that advances while it is playing. Only its subscribers render on each frame. */
export function useReplayStore(hunt: Hunt): ReplayStore {
  const [replayStore] = useState(createReplayStore);
  const isPlaying = useStore(replayStore, (replay) => replay.isPlaying);
  const scaledDurationMs = (getDurationSeconds(hunt) * 1000) / PLAYBACK_SPEED;
  const playbackMs = Math.max(MIN_PLAYBACK_MS, Math.min(scaledDurationMs, MAX_PLAYBACK_MS));

  useEffect(() => {
    if (!isPlaying) return undefined;
    // Advances by elapsed time, so that a slow phone drops frames instead of slowing down.
    let previousFrameMs = Date.now();
    const intervalId = setInterval(() => {
      const frameMs = Date.now();
      replayStore.advanceBy((frameMs - previousFrameMs) / playbackMs);
      previousFrameMs = frameMs;
    }, FRAME_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [isPlaying, playbackMs, replayStore]);

  return replayStore;
}
