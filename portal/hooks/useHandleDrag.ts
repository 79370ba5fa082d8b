import type { OverlayBounds } from '@furrow/core';
import type { Map as MapLibreMap } from 'maplibre-gl';
import {
  useCallback,
  useRef,
  useSyncExternalStore,
  type DOMAttributes,
  type KeyboardEvent,
  type PointerEvent,
} from 'react';

import {
  mapQuad,
  moveHandle,
  subtractPoints,
  type Handle,
  type Point,
  type Quad,
} from '../geometry/quad';
import type { Placement } from './usePlacement';

const LARGE_STEP_PX = 10;
const DIRECTION_BY_KEY: Record<string, Point> = {
  ArrowLeft: { x: -1, y: 0 },
  ArrowRight: { x: 1, y: 0 },
  ArrowUp: { x: 0, y: -1 },
  ArrowDown: { x: 0, y: 1 },
};

type Listeners = DOMAttributes<HTMLElement>;

interface Drag {
  handle: Handle;
  startPoint: Point;
  startBounds: OverlayBounds;
}

interface HandleDrag {
  /** The image's corners on the screen, for the current camera. */
  quad: Quad;
  imageListeners: Listeners;
  getHandleListeners: (handle: Handle) => Listeners;
}

/** Renders the caller again in the same frame as each camera move. */
function useCameraUpdates(map: MapLibreMap): void {
  const subscribe = useCallback(
    (listener: () => void) => map.on('move', listener).unsubscribe,
    [map],
  );
  useSyncExternalStore(subscribe, () => map.getBounds().toString());
}

export function useHandleDrag(map: MapLibreMap, placement: Placement): HandleDrag {
  const dragRef = useRef<Drag | null>(null);
  useCameraUpdates(map);

  function projectBounds(bounds: OverlayBounds): Quad {
    return mapQuad(bounds, (corner) => map.project(corner));
  }

  function applyOffset(bounds: OverlayBounds, handle: Handle, offset: Point): void {
    const quad = moveHandle(projectBounds(bounds), handle, offset);
    placement.updateBounds(mapQuad(quad, ({ x, y }) => map.unproject([x, y]).toArray()));
  }

  function startDrag(event: PointerEvent, handle: Handle): void {
    if (event.button !== 0 || !event.isPrimary) return;
    event.currentTarget.setPointerCapture(event.pointerId);
    map.dragPan.disable();
    placement.startMove();
    const startPoint = { x: event.clientX, y: event.clientY };
    dragRef.current = { handle, startPoint, startBounds: placement.bounds };
  }

  function continueDrag({ clientX: x, clientY: y, isPrimary }: PointerEvent): void {
    if (!dragRef.current || !isPrimary) return;
    const { handle, startPoint, startBounds } = dragRef.current;
    applyOffset(startBounds, handle, subtractPoints({ x, y }, startPoint));
  }

  function endDrag(): void {
    dragRef.current = null;
    map.dragPan.enable();
  }

  function handleKeyDown(event: KeyboardEvent, handle: Handle): void {
    const direction = DIRECTION_BY_KEY[event.key];
    if (!direction) return;
    // The map, which contains the handle, pans on the same keys.
    event.stopPropagation();
    event.preventDefault();
    const stepPx = event.shiftKey ? LARGE_STEP_PX : 1;
    if (!event.repeat) placement.startMove();
    applyOffset(placement.bounds, handle, { x: direction.x * stepPx, y: direction.y * stepPx });
  }

  const dragListeners: Listeners = { onPointerMove: continueDrag, onLostPointerCapture: endDrag };

  return {
    quad: projectBounds(placement.bounds),
    imageListeners: {
      ...dragListeners,
      // A finger on the image pans and pinches the map, which the image may cover entirely.
      onPointerDown: (event) => event.pointerType !== 'touch' && startDrag(event, 'move'),
    },
    getHandleListeners: (handle) => ({
      ...dragListeners,
      onPointerDown: (event) => startDrag(event, handle),
      onKeyDownCapture: (event) => handleKeyDown(event, handle),
    }),
  };
}
