import type { Position } from '@furrow/core';
import type { MapAnnotation } from '@furrow/mobile/adapters/map/mapView';
import { Marker, type Map as MapLibreMap } from 'maplibre-gl';
import { useEffect, useEffectEvent, useState, type KeyboardEvent, type ReactElement } from 'react';
import { createPortal } from 'react-dom';

interface MapLibreAnnotationProps extends MapAnnotation {
  map: MapLibreMap;
  /** For the keyboard only: a click bubbles to the map, which reports it. */
  onActivate?: (position: Position) => void;
  onDragEnd?: (position: Position) => void;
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
  content,
  onActivate,
  onDragEnd,
}: MapLibreAnnotationProps): ReactElement {
  const { lat, lon } = position;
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
    if (key === 'Enter' || key === ' ') onActivate?.(position);
  }

  return createPortal(
    <div
      role={onActivate ? 'button' : 'img'}
      aria-label={accessibilityLabel}
      tabIndex={onActivate ? 0 : undefined}
      style={onActivate && { cursor: 'pointer' }}
      onKeyDown={handleKeyDown}
    >
      {content}
    </div>,
    marker.getElement(),
  );
}
