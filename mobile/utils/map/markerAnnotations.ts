import type { CameraTarget, MapAnnotation } from '../../adapters/map/mapView';
import { i18n } from '../../i18n/i18n';
import { findDotsNear, type PlacedFind } from './findDots';
import { formatMarkerLabel } from './mapMarkers';
import { findStacksNear, type MarkerStack } from './markerStacks';

/** Each annotation is a view, and a screen reader visits them one at a time. */
const MAX_ANNOTATION_COUNT = 60;
/** Half the diagonal of a large phone, with a margin for a pan and for padding. */
const STACK_RADIUS_POINTS = 800;
/** Half the width of a large phone. */
const DOT_RADIUS_POINTS = 220;

function annotateStack({ topMarker, markers }: MarkerStack): MapAnnotation {
  const label = topMarker.getAccessibilityLabel();
  const hiddenCount = markers.length - 1;
  return {
    id: topMarker.id,
    position: topMarker.position,
    accessibilityLabel: hiddenCount > 0 ? i18n.t('map.markerStack', { label, hiddenCount }) : label,
  };
}

function annotateDot(find: PlacedFind): MapAnnotation {
  const { id, lat, lon } = find;
  return { id, position: { lat, lon }, accessibilityLabel: formatMarkerLabel(find) };
}

/** For the stacks nearest the map's center, in the order of `stacks`, and then the nearest dots. */
export function buildAnnotations(
  stacks: readonly MarkerStack[],
  dotFinds: readonly PlacedFind[],
  { center, zoom }: Required<CameraTarget>,
): MapAnnotation[] {
  const nearestStacks = new Set(
    findStacksNear(stacks, center, zoom, STACK_RADIUS_POINTS).slice(0, MAX_ANNOTATION_COUNT),
  );
  const nearestDots = findDotsNear(dotFinds, center, zoom, DOT_RADIUS_POINTS);
  return [
    ...stacks.filter((stack) => nearestStacks.has(stack)).map(annotateStack),
    ...nearestDots.slice(0, MAX_ANNOTATION_COUNT - nearestStacks.size).map(annotateDot),
  ];
}
