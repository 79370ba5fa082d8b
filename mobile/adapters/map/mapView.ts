import type { BoundingBox, Position } from '@furrow/core';
import type { ComponentType, ReactElement, Ref } from 'react';

import type { MapSource } from './mapSource';

export const MAX_ZOOM = 20;
export const CAMERA_ANIMATION_MS = 500;

export type BaseStyle = 'satellite' | 'outdoors';

/** Points from each edge of the map. */
export interface MapInsets {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export interface CameraTarget {
  center: Position;
  /** Omit it to keep the current zoom. */
  zoom?: number;
}

export interface BoundsTarget {
  bounds: BoundingBox;
  padding: MapInsets;
}

export type InitialCamera = Required<CameraTarget> | BoundsTarget;

export interface MapViewport {
  center: Position;
  zoom: number;
  bounds: BoundingBox;
}

export interface CameraChange extends MapViewport {
  isGesture: boolean;
}

export interface MapHandle {
  moveCamera(target: CameraTarget): void;
  fitBounds(target: BoundsTarget): void;
}

/** Names a feature of a layer for assistive technology. It draws nothing. */
export interface MapAnnotation {
  id: string;
  position: Position;
  accessibilityLabel: string;
}

/** A draggable view centered on `position`, above every layer. */
export interface MapPin extends MapAnnotation {
  /** A phone draws it once, as a bitmap: change `id` when its appearance changes. */
  content: ReactElement;
  /** A phone reports only the first of consecutive presses on one `id`. */
  onPress?: () => void;
  onDragEnd: (position: Position) => void;
}

export interface MapViewProps {
  ref?: Ref<MapHandle>;
  baseStyle: BaseStyle;
  /** Read once, on mount. */
  initialCamera: InitialCamera;
  /** Compared by identity: only a source that is a new object is sent to the map. */
  sources?: readonly MapSource[];
  /** Touches reach the map below. Assistive technology sees buttons that call `onPress`. */
  annotations?: readonly MapAnnotation[];
  pins?: readonly MapPin[];
  /** False for an embedded map, which leaves every touch to its parent. Defaults to true. */
  isInteractive?: boolean;
  /** The space that controls cover. The logo and attribution sit at the bottom left, inside it. */
  ornamentInsets?: Partial<Pick<MapInsets, 'bottom' | 'left'>>;
  /** Called on every frame of a camera move. */
  onCameraChange?: (change: CameraChange) => void;
  /** Called with true when a touch starts, and with false when the last touch ends. */
  onTouchChange?: (isTouching: boolean) => void;
  onPress?: (position: Position) => void;
}

/** A north-up Web Mercator map. It fills its parent. */
export type MapView = ComponentType<MapViewProps>;
