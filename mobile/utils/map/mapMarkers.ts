import { formatFindNumber, hasPosition, type Position } from '@furrow/core';
import { i18n } from '../../i18n/i18n';
import { getEventGlyph, isFind, type HuntEvent } from '../hunts/huntEvents';
import type { MapMarker } from './markerStacks';

function formatMarkerLabel(event: HuntEvent): string {
  if (isFind(event)) {
    const name = event.title || i18n.t(`finds.categories.singular.${event.category}`);
    const findNumber = formatFindNumber(event);
    return findNumber
      ? i18n.t('map.findMarker', { findNumber, name })
      : i18n.t('map.unnumberedFindMarker', { name });
  }
  const { note } = event;
  return note ? i18n.t('map.flagMarkerWithNote', { note }) : i18n.t('map.flagMarker');
}

function buildMarker(event: HuntEvent & Position): MapMarker {
  return {
    id: event.id,
    position: { lat: event.lat, lon: event.lon },
    glyph: getEventGlyph(event),
    getAccessibilityLabel: () => formatMarkerLabel(event),
  };
}

/** One marker per event with a position, with the event's id. Finds stack above flags, and flags above trash. */
export function buildMapMarkers(events: readonly HuntEvent[]): MapMarker[] {
  const markers = events.filter(hasPosition).map(buildMarker);
  return [
    ...markers.filter(({ glyph }) => glyph !== 'flag' && glyph !== 'trash'),
    ...markers.filter(({ glyph }) => glyph === 'flag'),
    ...markers.filter(({ glyph }) => glyph === 'trash'),
  ];
}
