import { BOUNDARY_LIMITS, buildBoundary, type Boundary } from '@furrow/core';
import { useMemo, useReducer } from 'react';

import type { MapSource } from '../../adapters/map/mapSource';
import { playHaptic } from '../../utils/haptics';
import type { DrawingAction, DrawingState } from '../../utils/map/drawing/drawingState';
import { measureDrawing } from '../../utils/map/drawing/measureDrawing';
import { buildBoundarySource } from '../../utils/permissions/boundaryMap';
import { checkFields, type FieldsCheck } from '../../utils/permissions/checkFields';
import { createFieldsState, EMPTY_FIELD, reduceFields } from '../../utils/permissions/fieldsState';
import type { Drawing } from '../map/useDrawing';

const FILL_OPACITY = 0.25;

interface BoundaryFields extends FieldsCheck {
  /** Of the selected field. Each field has its own undo history. */
  drawing: Drawing;
  otherFieldsSource: MapSource;
  fieldCount: number;
  selectedIndex: number;
  canAddField: boolean;
  hasChanges: boolean;
  isEmpty: boolean;
  addField: () => void;
  selectField: (index: number) => void;
}

function buildFieldsSource(fields: readonly DrawingState[]): MapSource {
  const polygons = fields.flatMap(({ vertices }) => buildBoundary(vertices) ?? []);
  const outlines = polygons.map((boundary) => ({ boundary, color: 'primary' as const }));
  return buildBoundarySource(outlines, FILL_OPACITY, 'drawn-');
}

/** The state of the boundary editor, which edits one field at a time. */
export function useBoundaryFields(initialBoundary: Boundary | null): BoundaryFields {
  const [{ fields, selectedIndex }, dispatch] = useReducer(
    reduceFields,
    initialBoundary,
    createFieldsState,
  );
  const { vertices, undoStack } = fields[selectedIndex] ?? EMPTY_FIELD;
  const measurement = useMemo(() => measureDrawing('polygon', vertices), [vertices]);
  const check = useMemo(
    () =>
      checkFields(
        fields.map((field) => field.vertices),
        selectedIndex,
      ),
    [fields, selectedIndex],
  );
  const otherFieldsSource = useMemo(
    () => buildFieldsSource(fields.filter((_field, index) => index !== selectedIndex)),
    [fields, selectedIndex],
  );

  function editDrawing(action: DrawingAction): void {
    playHaptic('selection');
    dispatch(action);
  }

  return {
    ...check,
    drawing: {
      shape: 'polygon',
      vertices,
      measurement,
      canUndo: undoStack.length > 0,
      editDrawing,
    },
    otherFieldsSource,
    fieldCount: fields.length,
    selectedIndex,
    canAddField:
      check.boundary !== null &&
      vertices.length > 0 &&
      fields.length < BOUNDARY_LIMITS.maxPolygonCount,
    hasChanges: fields.some((field) => field.undoStack.length > 0),
    isEmpty: fields.every((field) => field.vertices.length === 0),
    selectField: (index) => dispatch({ type: 'selectField', index }),
    addField: () => dispatch({ type: 'addField' }),
  };
}
