import type { Position } from '@furrow/core';
import { useMemo, useReducer } from 'react';

import { playHaptic } from '../../utils/haptics';
import {
  createDrawingState,
  reduceDrawing,
  type DrawingAction,
} from '../../utils/map/drawing/drawingState';
import {
  measureDrawing,
  type DrawingMeasurement,
  type DrawingShape,
} from '../../utils/map/drawing/measureDrawing';

export interface Drawing {
  shape: DrawingShape;
  vertices: readonly Position[];
  measurement: DrawingMeasurement;
  canUndo: boolean;
  editDrawing: (action: DrawingAction) => void;
}

/** The state of a `DrawingEditor`. A change of `shape` keeps the vertices. */
export function useDrawing(
  shape: DrawingShape,
  initialVertices: readonly Position[] = [],
): Drawing {
  const [{ vertices, undoStack }, dispatch] = useReducer(
    reduceDrawing,
    initialVertices,
    createDrawingState,
  );
  const measurement = useMemo(() => measureDrawing(shape, vertices), [shape, vertices]);

  function editDrawing(action: DrawingAction): void {
    playHaptic('selection');
    dispatch(action);
  }

  return { shape, vertices, measurement, canUndo: undoStack.length > 0, editDrawing };
}
