import type { Position } from '@furrow/core';
import { useMemo, useReducer } from 'react';

import {
  createDrawingState,
  reduceDrawing,
  type DrawingAction,
} from '../../services/drawing/drawingState';
import {
  measureDrawing,
  type DrawingMeasurement,
  type DrawingShape,
} from '../../services/drawing/measureDrawing';
import { playHaptic } from '../../utils/haptics';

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
