import {
  formatCoordinates,
  formatGridReference,
  getBoundaryAreaM2,
  getBoundaryPolygons,
  getBoundaryVertices,
  getInteriorPosition,
  html,
  renderBoundaryPlan,
  type Boundary,
  type BoundaryPolygon,
  type Html,
  type Position,
} from '@furrow/core';

import type { PageTone } from '../../pages/stylesheet';
import { formatArea, renderFact } from './formatters';

/** Each link opens its app where that is installed, and its website elsewhere. */
function renderMapLinks(position: Position): Html {
  const coordinates = formatCoordinates(position).replace(' ', '');
  const urlsByAppName = {
    'Google Maps': `https://www.google.com/maps/search/?api=1&query=${coordinates}`,
    'Apple Maps': `https://maps.apple.com/?ll=${coordinates}&q=Field&t=k`,
  };
  return html`<p class="map-links screen-only">
    ${Object.entries(urlsByAppName).map(
      ([appName, url]) =>
        html`<a href="${url}" target="_blank" rel="noreferrer">Open in <b>${appName}</b></a>`,
    )}
  </p>`;
}

function renderField(polygon: BoundaryPolygon, isVertexListOpen: boolean): Html {
  const position = getInteriorPosition(polygon);
  const corners = getBoundaryVertices(polygon).map((vertex, index) =>
    renderFact(`Corner ${index + 1}`, formatCoordinates(vertex)),
  );
  return html`${renderMapLinks(position)}
    <dl class="facts">
      ${renderFact('Area', formatArea(getBoundaryAreaM2(polygon)))}
      ${renderFact('Location', formatCoordinates(position))}
      ${renderFact('OS grid', formatGridReference(position))}
    </dl>
    <details ${isVertexListOpen && 'open'}>
      <summary>Corner coordinates</summary>
      <dl class="facts">${corners}</dl>
    </details>`;
}

/** A closed `details` element does not print, so a receipt sets `isVertexListOpen`. */
export function renderSitePlan(
  boundary: Boundary,
  { tone, isVertexListOpen }: { tone: PageTone; isVertexListOpen: boolean },
): Html {
  const polygons = getBoundaryPolygons(boundary);
  const hasSeveralFields = polygons.length > 1;
  const fields = polygons.map((polygon, index) => [
    hasSeveralFields && html`<h3>Field ${index + 1}</h3>`,
    renderField(polygon, isVertexListOpen),
  ]);
  return html`<section class="card site tone-${tone}">
    <h2>${hasSeveralFields ? `The land: ${polygons.length} fields` : 'The land'}</h2>
    ${renderBoundaryPlan(boundary, 'The boundary. North is up.')} ${fields}
  </section>`;
}
