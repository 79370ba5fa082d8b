import { computeBoundingBox, hasPosition, type BoundingBox, type Hunt } from '@furrow/core';
import { useRouter } from 'expo-router';
import { useMemo, useState } from 'react';

import type { ReplayStore } from '../../store/replayStore';
import { computeHuntBounds } from '../../utils/hunts/huntBounds';
import { isFind, type HuntEvent } from '../../utils/hunts/huntEvents';
import { useAccount } from '../useServices';
import { useHuntEvents } from './useHuntEvents';
import { useHuntTrack, type HuntTrack } from './useHuntTrack';
import { useReplayStore } from './useReplayStore';

interface HuntDetailState {
  /** The hunt's finds and flags, oldest first. */
  events: HuntEvent[];
  /** Null when there is nothing to show on a map. */
  bounds: BoundingBox | null;
  track: HuntTrack;
  replayStore: ReplayStore;
  pressedMarkerIds: string[];
  setPressedMarkerIds: (markerIds: string[]) => void;
  openEvent: (event: HuntEvent) => void;
}

export function useHuntDetail(hunt: Hunt): HuntDetailState {
  const router = useRouter();
  const { recordingService } = useAccount();
  const events = useHuntEvents(hunt.id);
  const [pressedMarkerIds, setPressedMarkerIds] = useState<string[]>([]);
  const bounds = useMemo(() => {
    // The camera is set once, so the live trail needs no subscription.
    const { huntId, trailChunks } = recordingService.store.getState();
    const liveChunks = huntId === hunt.id ? trailChunks : [];
    const livePoints = liveChunks.flatMap(({ segments }) => segments.flat());
    return computeHuntBounds(
      hunt.bbox ?? computeBoundingBox(livePoints),
      events.filter(hasPosition),
    );
  }, [events, hunt, recordingService]);

  return {
    events,
    bounds,
    track: useHuntTrack(hunt),
    replayStore: useReplayStore(hunt),
    pressedMarkerIds,
    setPressedMarkerIds,
    openEvent(event) {
      if (isFind(event)) router.push(`/find/${event.id}`);
      else setPressedMarkerIds([event.id]);
    },
  };
}
