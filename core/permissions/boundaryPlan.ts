import { html, type Html } from '../html';
import type { Boundary } from '../records/boundary';
import type { Position } from '../records/fields';
import { getDisplayMeasure, UNIT_SYMBOLS } from '../units/measures';
import { getBoundaryPolygons, getBoundaryVertices } from './boundary';
import { drawBoundary } from './boundaryDrawing';
import { getInteriorPosition } from './interiorPosition';

const FRAME = { width: 300, height: 220, padding: 14 };
/** The strip under the frame that holds the scale bar and the north arrow. */
const LEGEND_HEIGHT = 36;
const MAX_SCALE_BAR_WIDTH = 110;
/** More labels than this would overlap. */
const MAX_LABELED_VERTEX_COUNT = 12;

/** The longest length of 1, 2 or 5 times a power of ten that fits the scale bar. */
function getScaleLengthM(metersPerUnit: number): number {
  const maxLengthM = MAX_SCALE_BAR_WIDTH * metersPerUnit;
  const powerOfTen = 10 ** Math.floor(Math.log10(maxLengthM));
  return powerOfTen * ([5, 2].find((factor) => factor * powerOfTen <= maxLengthM) ?? 1);
}

function listLabeledPositions(boundary: Boundary): Position[] {
  const polygons = getBoundaryPolygons(boundary);
  if (polygons.length > 1) return polygons.map(getInteriorPosition);
  const vertices = getBoundaryVertices(boundary);
  return vertices.length <= MAX_LABELED_VERTEX_COUNT ? vertices : [];
}

/**
 * An SVG plan with a scale bar. It numbers the polygons of `boundary`, or the vertices of a single
 * one. The document's stylesheet must style its `plan` classes.
 */
export function renderBoundaryPlan(boundary: Boundary, accessibilityLabel: string): Html {
  const { toPoint, path, metersPerUnit } = drawBoundary(boundary, FRAME);
  const scaleLengthM = getScaleLengthM(metersPerUnit);
  const scaleWidth = Math.round(scaleLengthM / metersPerUnit);
  const scale = getDisplayMeasure('distance', scaleLengthM, 'metric');
  const labeledPoints = listLabeledPositions(boundary).map(toPoint);
  return html`<svg
    class="plan"
    viewBox="0 0 ${FRAME.width} ${FRAME.height + LEGEND_HEIGHT}"
    role="img"
    aria-label="${accessibilityLabel}"
  >
    <pattern
      id="hatch"
      width="9"
      height="9"
      patternUnits="userSpaceOnUse"
      patternTransform="rotate(35)"
    >
      <path class="plan-hatch" d="M4.5 0v9" />
    </pattern>
    <path d="${path}" fill="url(#hatch)" />
    <path class="plan-outline" d="${path}" />
    ${labeledPoints.map(
      ({ x, y }, index) =>
        html`<g class="plan-vertex" transform="translate(${x} ${y})">
          <circle r="10" />
          <text y="4">${index + 1}</text>
        </g>`,
    )}
    <g class="plan-legend" transform="translate(1 ${FRAME.height + LEGEND_HEIGHT - 6})">
      <path d="M0 -7v6h${scaleWidth}v-6" />
      <text x="${scaleWidth + 8}">${scale.value} ${UNIT_SYMBOLS[scale.unit]}</text>
      <text x="${FRAME.width - 26}">N</text>
      <path d="M${FRAME.width - 7} 1v-13m-4 4l4 -4l4 4" />
    </g>
  </svg>`;
}
