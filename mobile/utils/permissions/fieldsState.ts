import {
  buildBoundary,
  getBoundaryPolygons,
  getBoundaryVertices,
  isInsideBoundary,
  type Boundary,
  type Position,
} from '@furrow/core';

import {
  createDrawingState,
  reduceDrawing,
  type DrawingAction,
  type DrawingState,
} from '../map/drawing/drawingState';

export const EMPTY_FIELD = createDrawingState([]);

interface FieldsState {
  fields: readonly DrawingState[];
  selectedIndex: number;
  /** True while the selected field is drawn corner by corner, and false for a finished one. */
  isAppending: boolean;
}

type FieldsAction = DrawingAction | { type: 'addField' } | { type: 'selectField'; index: number };

export function createFieldsState(boundary: Boundary | null): FieldsState {
  const fields = boundary
    ? getBoundaryPolygons(boundary).map(getBoundaryVertices).map(createDrawingState)
    : [EMPTY_FIELD];
  return { fields, selectedIndex: 0, isAppending: !boundary };
}

function holdsPosition({ vertices }: DrawingState, position: Position): boolean {
  const polygon = buildBoundary(vertices);
  return polygon !== null && isInsideBoundary(position, polygon);
}

function editSelectedField(state: FieldsState, action: DrawingAction): FieldsState {
  const previous = state.fields[state.selectedIndex] ?? EMPTY_FIELD;
  const next = reduceDrawing(previous, action);
  return {
    ...state,
    fields: state.fields.map((field, index) => (index === state.selectedIndex ? next : field)),
    isAppending: state.isAppending || action.type === 'add',
  };
}

/** While the selected field is finished, a tap inside another selects that one. */
export function reduceFields(state: FieldsState, action: FieldsAction): FieldsState {
  const { fields, selectedIndex, isAppending } = state;
  if (action.type === 'addField') {
    return { fields: [...fields, EMPTY_FIELD], selectedIndex: fields.length, isAppending: true };
  }
  if (action.type === 'selectField') {
    return { fields, selectedIndex: action.index, isAppending: false };
  }
  const isFinished = !isAppending && buildBoundary(fields[selectedIndex]?.vertices ?? []) !== null;
  if (action.type !== 'add' || !isFinished) return editSelectedField(state, action);

  const tappedIndex = fields.findIndex(
    (field, index) => index !== selectedIndex && holdsPosition(field, action.position),
  );
  if (tappedIndex >= 0) return { ...state, selectedIndex: tappedIndex };
  return editSelectedField(state, { ...action, type: 'insert' });
}
