import {
  drawBoundary,
  formatCoordinates,
  formatGridReference,
  getBoundaryAreaM2,
  getBoundaryVertices,
  type Boundary,
  type BoundaryDrawing,
} from '@furrow/core';

import { html, type Html } from '../../pages/html';
import type { PageTone } from '../../pages/stylesheet';
import { formatArea, formatMeasure, renderFact } from './formatters';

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

function renderDrawing({ points, path, metersPerUnit }: BoundaryDrawing): Html {
  const scaleLengthM = getScaleLengthM(metersPerUnit);
  const scaleWidth = Math.round(scaleLengthM / metersPerUnit);
  const labeledPoints = points.length <= MAX_LABELED_VERTEX_COUNT ? points : [];
  return html`<svg
    class="plan"
    viewBox="0 0 ${FRAME.width} ${FRAME.height + LEGEND_HEIGHT}"
    role="img"
    aria-label="The boundary, with ${points.length} corners. North is up."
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
      <text x="${scaleWidth + 8}">${formatMeasure('distance', scaleLengthM, 'metric')}</text>
      <text x="${FRAME.width - 26}">N</text>
      <path d="M${FRAME.width - 7} 1v-13m-4 4l4 -4l4 4" />
    </g>
  </svg>`;
}

/** A closed `details` element does not print, so a receipt sets `isVertexListOpen`. */
export function renderSitePlan(
  boundary: Boundary,
  { tone, isVertexListOpen }: { tone: PageTone; isVertexListOpen: boolean },
): Html {
  const drawing = drawBoundary(boundary, FRAME);
  return html`<section class="card site tone-${tone}">
    <h2>The land</h2>
    ${renderDrawing(drawing)}
    <dl class="facts">
      ${renderFact('Area', formatArea(getBoundaryAreaM2(boundary)))}
      ${renderFact('Location', formatCoordinates(drawing.center))}
      ${renderFact('OS grid', formatGridReference(drawing.center))}
    </dl>
    <details ${isVertexListOpen && 'open'}>
      <summary>Corner coordinates</summary>
      <dl class="facts">
        ${getBoundaryVertices(boundary).map((vertex, index) => renderFact(`Corner ${index + 1}`, formatCoordinates(vertex)))}
      </dl>
    </details>
    <p class="hint screen-only">To see it on a map, copy the location into any map app.</p>
  </section>`;
}
