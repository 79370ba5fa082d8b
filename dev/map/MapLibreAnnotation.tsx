import type { Position } from '@furrow/core';
import type { MapAnnotation, MapPin } from '@furrow/mobile/adapters/map/mapView';
import { Marker, type Map as MapLibreMap } from 'maplibre-gl';
import { useEffect, useEffectEvent, useState, type KeyboardEvent, type ReactElement } from 'react';
import { createPortal } from 'react-dom';

/** Gives an annotation the area that a click and the focus ring need. */
const EMPTY_CONTENT = <div style={{ width: 24, height: 24 }} />;

interface MapLibreAnnotationProps
  extends MapAnnotation, Partial<Omit<MapPin, keyof MapAnnotation>> {
  map: MapLibreMap;
  /** For the keyboard only: a click bubbles to the map, which reports it. */
  onActivate?: (position: Position) => void;
}

function createMarker(position: Position, isDraggable: boolean): Marker {
  const element = document.createElement('div');
  if (isDraggable) {
    element.style.zIndex = '1';
    // On a phone, a tap on a pin selects it and does not reach the map.
    element.addEventListener('click', (event) => event.stopPropagation());
  }
  return new Marker({ element, draggable: isDraggable }).setLngLat(position);
}

export function MapLibreAnnotation({
  map,
  position,
  accessibilityLabel,
  content = EMPTY_CONTENT,
  onActivate,
  onPress,
  onDragEnd,
}: MapLibreAnnotationProps): ReactElement {
  const { lat, lon } = position;
  const activate = onActivate ?? onPress;
  const [marker] = useState(() => createMarker(position, onDragEnd !== undefined));

  const handleDragEnd = useEffectEvent(() => {
    const dropPosition = marker.getLngLat();
    onDragEnd?.({ lat: dropPosition.lat, lon: dropPosition.lng });
  });

  useEffect(() => {
    const subscription = marker.on('dragend', () => handleDragEnd());
    marker.addTo(map);
    // MapLibre labels every marker as a button named "Map marker".
    marker.getElement().removeAttribute('role');
    marker.getElement().removeAttribute('aria-label');
    return () => {
      subscription.unsubscribe();
      marker.remove();
    };
  }, [map, marker]);

  useEffect(() => {
    marker.setLngLat({ lat, lon });
  }, [marker, lat, lon]);

  function handleKeyDown({ key }: KeyboardEvent): void {
    if (key === 'Enter' || key === ' ') activate?.(position);
  }

  return createPortal(
    <div
      role={activate ? 'button' : 'img'}
      aria-label={accessibilityLabel}
      tabIndex={activate ? 0 : undefined}
      style={activate && { cursor: 'pointer' }}
      // The marker's element stops a pin's click before it bubbles to React.
      onClickCapture={onPress}
      onKeyDown={handleKeyDown}
    >
      {content}
    </div>,
    marker.getElement(),
  );
}
