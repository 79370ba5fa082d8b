import { createLocalProjection } from '../geo/localProjection';
import type { BoundaryPolygon } from '../records/boundary';
import type { Position } from '../records/fields';
import { getBoundaryVertices } from './boundary';

/**
 * The middle of the widest part of `polygon` at half its height. Unlike the center of its bounding
 * box, that is inside a concave polygon too.
 */
export function getInteriorPosition(polygon: BoundaryPolygon): Position {
  const vertices = getBoundaryVertices(polygon);
  const [origin] = vertices;
  if (!origin) throw new Error('Cannot find a position in polygon: it has no vertices');

  const projection = createLocalProjection(origin);
  const points = vertices.map((vertex) => projection.toLocalPoint(vertex));
  const northingsM = points.map((point) => point.northM);
  const northM = (Math.min(...northingsM) + Math.max(...northingsM)) / 2;
  const crossingsM = points
    .flatMap((from, index) => {
      const to = points.at(index - 1) ?? from;
      if (from.northM > northM === to.northM > northM) return [];
      const fraction = (northM - from.northM) / (to.northM - from.northM);
      return from.eastM + fraction * (to.eastM - from.eastM);
    })
    .sort((firstM, secondM) => firstM - secondM);
  // The line enters `polygon` at each crossing with an even index.
  const [widestSpan] = crossingsM
    .map((westM, index) => ({ westM, widthM: (crossingsM[index + 1] ?? westM) - westM }))
    .filter((_span, index) => index % 2 === 0)
    .sort((first, second) => second.widthM - first.widthM);
  if (!widestSpan) return origin;
  return projection.toPosition({ eastM: widestSpan.westM + widestSpan.widthM / 2, northM });
}
