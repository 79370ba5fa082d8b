import {
  buildBoundary,
  combinePolygons,
  getBoundaryProblem,
  getDrawnBoundaryProblem,
  type Boundary,
  type Position,
} from '@furrow/core';

import { i18n } from '../../i18n/i18n';

export interface FieldsCheck {
  /** Null until the fields make a valid boundary. */
  boundary: Boundary | null;
  error?: string;
}

/** Null for a valid field. While a field is selected, `DrawingPanel` explains how to finish it. */
function checkField(
  vertices: readonly Position[],
  fieldNumber: number,
  isSelected: boolean,
): FieldsCheck | null {
  const polygon = buildBoundary(vertices);
  const code = polygon ? getBoundaryProblem(polygon) : 'unfinished';
  if (!code) return null;

  const problem = i18n.t(`permissions.problems.${code}`);
  if (!isSelected) {
    const error = i18n.t('permissions.problems.inOtherField', { fieldNumber, problem });
    return { boundary: null, error };
  }
  const hasPanelHint = code === 'unfinished' || code === 'selfCrossing';
  return { boundary: null, error: hasPanelHint ? undefined : problem };
}

/** A field without vertices is left out, which is how the user removes one. */
export function checkFields(
  fields: readonly (readonly Position[])[],
  selectedIndex: number,
): FieldsCheck {
  for (const [index, vertices] of fields.entries()) {
    const failure = vertices.length > 0 && checkField(vertices, index + 1, index === selectedIndex);
    if (failure) return failure;
  }
  const boundary = combinePolygons(fields.flatMap((vertices) => buildBoundary(vertices) ?? []));
  const code = boundary && getDrawnBoundaryProblem(boundary);
  return code ? { boundary: null, error: i18n.t(`permissions.problems.${code}`) } : { boundary };
}
