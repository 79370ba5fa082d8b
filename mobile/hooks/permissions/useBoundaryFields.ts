import { BOUNDARY_LIMITS, buildBoundary, type Boundary } from '@furrow/core';
import { usePathname } from 'expo-router';
import { useEffect, useMemo, useReducer, useState } from 'react';

import type { MapSource } from '../../adapters/map/mapSource';
import { playHaptic } from '../../utils/haptics';
import {
  createDrawingState,
  type DrawingAction,
  type DrawingState,
} from '../../utils/map/drawing/drawingState';
import { measureDrawing } from '../../utils/map/drawing/measureDrawing';
import { buildBoundarySource } from '../../utils/permissions/boundaryMap';
import { checkFields, type FieldsCheck } from '../../utils/permissions/checkFields';
import { createFieldsState, EMPTY_FIELD, reduceFields } from '../../utils/permissions/fieldsState';
import type { Drawing } from '../map/useDrawing';
import { useAccount } from '../useServices';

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
  /** Whether the drawing is from before a relaunch. */
  isRestored: boolean;
  deleteDraft: () => void;
  addField: () => void;
  selectField: (index: number) => void;
}

function buildFieldsSource(fields: readonly DrawingState[]): MapSource {
  const polygons = fields.flatMap(({ vertices }) => buildBoundary(vertices) ?? []);
  const outlines = polygons.map((boundary) => ({ boundary, color: 'primary' as const }));
  return buildBoundarySource(outlines, FILL_OPACITY, 'drawn-');
}

/** The state of the boundary editor, which edits one field at a time. Each change is stored. */
export function useBoundaryFields(initialBoundary: Boundary | null): BoundaryFields {
  const { unsavedBoundaries } = useAccount().permissionService;
  const [path] = useState(usePathname());
  const [draft] = useState(() => unsavedBoundaries.getInput(path));
  const [state, dispatch] = useReducer(reduceFields, initialBoundary, (boundary) =>
    draft
      ? { ...draft, fields: draft.fields.map(createDrawingState) }
      : createFieldsState(boundary),
  );
  const { fields, selectedIndex } = state;
  const hasChanges = draft !== undefined || fields.some((field) => field.undoStack.length > 0);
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

  useEffect(() => {
    const nextDraft = { ...state, fields: state.fields.map((field) => field.vertices) };
    void unsavedBoundaries.saveInput(path, hasChanges ? nextDraft : null);
  }, [hasChanges, path, state, unsavedBoundaries]);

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
    hasChanges,
    isRestored: draft !== undefined,
    deleteDraft: () => void unsavedBoundaries.saveInput(path, null),
    isEmpty: fields.every((field) => field.vertices.length === 0),
    selectField: (index) => dispatch({ type: 'selectField', index }),
    addField: () => dispatch({ type: 'addField' }),
  };
}
