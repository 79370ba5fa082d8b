import { isConvexClockwise, overlayBoundsSchema, type OverlayBounds } from '@furrow/core';
import { useState } from 'react';

/** Where the image lies, with the history of its moves. */
export interface Placement {
  bounds: OverlayBounds;
  hasMoved: boolean;
  /** The updates that follow are undone together. */
  startMove: () => void;
  /** Ignores `bounds` that fold the image or leave the map, so that a drag stops there. */
  updateBounds: (bounds: OverlayBounds) => void;
  undoMove: () => void;
}

interface MoveHistory {
  /** The result of each move. */
  moves: OverlayBounds[];
  /** The index that `updateBounds` writes to. */
  moveIndex: number;
}

export function usePlacement(initialBounds: OverlayBounds): Placement {
  const [history, setHistory] = useState<MoveHistory>({ moves: [], moveIndex: 0 });

  return {
    bounds: history.moves.at(-1) ?? initialBounds,
    hasMoved: history.moves.length > 0,
    startMove: () => setHistory(({ moves }) => ({ moves, moveIndex: moves.length })),
    updateBounds(bounds) {
      if (!isConvexClockwise(bounds) || !overlayBoundsSchema.safeParse(bounds).success) return;
      setHistory(({ moves, moveIndex }) => ({
        moves: [...moves.slice(0, moveIndex), bounds],
        moveIndex,
      }));
    },
    undoMove: () =>
      setHistory(({ moves, moveIndex }) => ({ moves: moves.slice(0, -1), moveIndex })),
  };
}
