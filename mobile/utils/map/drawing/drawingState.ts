import { BOUNDARY_LIMITS, getDistanceM, getPathLengthM, type Position } from '@furrow/core';

/** A vertex closer than this to another one is a repeated tap or an unchanged GPS fix. */
const MIN_VERTEX_SPACING_M = 0.25;

export interface DrawingState {
  vertices: readonly Position[];
  /** The earlier values of `vertices`, oldest first. */
  undoStack: readonly (readonly Position[])[];
}

export type DrawingAction =
  /** `add` appends a vertex, and `insert` puts it into the nearest edge of a closed outline. */
  | { type: 'add' | 'insert'; position: Position }
  | { type: 'move'; index: number; position: Position }
  | { type: 'clear' }
  | { type: 'undo' };

export function createDrawingState(vertices: readonly Position[]): DrawingState {
  return { vertices, undoStack: [] };
}

export function hasMaxVertexCount(vertices: readonly Position[]): boolean {
  return vertices.length >= BOUNDARY_LIMITS.maxVertexCount;
}

function replaceVertices(state: DrawingState, vertices: readonly Position[]): DrawingState {
  return { vertices, undoStack: [...state.undoStack, state.vertices] };
}

/** The index of the vertex before which `position` lengthens the outline least. */
function findInsertionIndex(vertices: readonly Position[], position: Position): number {
  const detoursM = vertices.map((next, index) => {
    const previous = vertices.at(index - 1) ?? next;
    return getPathLengthM([previous, position, next]) - getDistanceM(previous, next);
  });
  return detoursM.indexOf(Math.min(...detoursM));
}

export function reduceDrawing(state: DrawingState, action: DrawingAction): DrawingState {
  const { vertices, undoStack } = state;
  switch (action.type) {
    case 'add':
    case 'insert': {
      const position = { lat: action.position.lat, lon: action.position.lon };
      const isDuplicate = vertices.some(
        (vertex) => getDistanceM(vertex, position) < MIN_VERTEX_SPACING_M,
      );
      if (isDuplicate || hasMaxVertexCount(vertices)) return state;
      const index = action.type === 'insert' ? findInsertionIndex(vertices, position) : 0;
      return replaceVertices(state, [
        ...vertices.slice(index),
        ...vertices.slice(0, index),
        position,
      ]);
    }
    case 'move':
      return replaceVertices(
        state,
        vertices.map((vertex, index) => (index === action.index ? action.position : vertex)),
      );
    case 'clear':
      return replaceVertices(state, []);
    case 'undo':
      return { vertices: undoStack.at(-1) ?? vertices, undoStack: undoStack.slice(0, -1) };
  }
}
