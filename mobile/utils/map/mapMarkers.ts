import { formatFindNumber, hasPosition, isOpenFlag, type Position } from '@furrow/core';
import { i18n } from '../../i18n/i18n';
import { getEventGlyph, isFind, type HuntEvent } from '../hunts/huntEvents';
import type { MapMarker } from './markerStacks';

export function formatMarkerLabel(event: HuntEvent): string {
  if (isFind(event)) {
    const name = event.title || i18n.t(`finds.categories.singular.${event.category}`);
    const findNumber = formatFindNumber(event);
    return findNumber
      ? i18n.t('map.findMarker', { findNumber, name })
      : i18n.t('map.unnumberedFindMarker', { name });
  }
  const { flagNumber, note } = event;
  if (!isOpenFlag(event)) return i18n.t('map.dugFlagMarker', { flagNumber });
  return note
    ? i18n.t('map.flagMarkerWithNote', { flagNumber, note })
    : i18n.t('map.flagMarker', { flagNumber });
}

function buildMarker(event: HuntEvent & Position): MapMarker {
  return {
    id: event.id,
    position: { lat: event.lat, lon: event.lon },
    glyph: getEventGlyph(event),
    flag: isFind(event) ? undefined : { flagNumber: event.flagNumber, isOpen: isOpenFlag(event) },
    getAccessibilityLabel: () => formatMarkerLabel(event),
  };
}

function getStackRank({ flag, glyph }: MapMarker): number {
  if (flag) return flag.isOpen ? 0 : 2;
  return glyph === 'trash' ? 3 : 1;
}

/**
 * One marker per event with a position, with the event's id. The order is that of a stack, from its
 * top: open flags, finds, dug flags, trash.
 */
export function buildMapMarkers(events: readonly HuntEvent[]): MapMarker[] {
  return events
    .filter(hasPosition)
    .map(buildMarker)
    .sort((first, second) => getStackRank(first) - getStackRank(second));
}
