import type { Departure } from '@furrow/core';
import { useState } from 'react';

import type { TrimPlan } from '../../../services/hunts/corrections/trimPlan';
import { playHaptic } from '../../../utils/haptics';
import type { HuntEvent } from '../../../utils/hunts/huntEvents';
import type { TimeRange } from '../../../utils/hunts/huntFigures';
import {
  getAdjacentStepMs,
  moveEdge,
  selectDeparture,
  type RangeEdge,
} from '../../../utils/hunts/trimRange';

export interface TrimRange {
  fullRange: TimeRange;
  /** The part to keep. It first ends at `departure`, if there is one. */
  range: TimeRange;
  /** `range` when the last drag ended. The camera frames it. */
  framedRange: TimeRange;
  departure: Departure | undefined;
  selectedEdge: RangeEdge;
  beginDrag: (edge: RangeEdge) => void;
  /** `offsetMs` is from the edge's time at `beginDrag`. */
  updateDrag: (offsetMs: number) => void;
  endDrag: () => void;
  stepEdge: (edge: RangeEdge, direction: 1 | -1) => void;
}

export function useTrimRange(
  { track, departures }: TrimPlan,
  events: readonly HuntEvent[],
): TrimRange {
  const fullRange = { startMs: track.startedAtMs, endMs: track.endedAtMs };
  const [departure] = useState(() => selectDeparture(departures, fullRange, events));
  const [state, setState] = useState(() => {
    const range = { ...fullRange, endMs: departure?.atMs ?? fullRange.endMs };
    return { range, framedRange: range, selectedEdge: 'endMs' as RangeEdge, dragOriginMs: 0 };
  });

  function beginDrag(edge: RangeEdge): void {
    setState((current) => ({ ...current, selectedEdge: edge, dragOriginMs: current.range[edge] }));
  }

  function updateDrag(offsetMs: number): void {
    setState((current) => {
      const atMs = current.dragOriginMs + offsetMs;
      const range = moveEdge(fullRange, current.range, current.selectedEdge, atMs);
      return range === current.range ? current : { ...current, range };
    });
  }

  function stepEdge(edge: RangeEdge, direction: 1 | -1): void {
    playHaptic('selection');
    setState((current) => {
      const atMs = getAdjacentStepMs(fullRange, current.range[edge], direction);
      const range = moveEdge(fullRange, current.range, edge, atMs);
      return { ...current, range, selectedEdge: edge };
    });
  }

  const endDrag = (): void => setState((current) => ({ ...current, framedRange: current.range }));
  return { ...state, fullRange, departure, beginDrag, updateDrag, endDrag, stepEdge };
}
