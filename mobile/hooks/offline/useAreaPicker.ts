import { OFFLINE_MAX_ZOOM, OFFLINE_MIN_ZOOM, type OfflineRegion } from '@furrow/core';
import { useState } from 'react';

import type { BaseStyle, CameraTarget } from '../../adapters/map/mapView';
import { getFrameBounds } from '../../utils/map/mercator';
import { useMapSettings } from '../map/useMapSettings';
import { useToolCamera } from '../map/useToolCamera';

/** At this zoom, the selection frame spans about 1 km. */
const FARM_ZOOM = 14;

export interface AreaPickerState {
  initialCamera: Required<CameraTarget>;
  /** What the frame and the controls currently select. */
  region: OfflineRegion;
  setCamera: (camera: Required<CameraTarget>) => void;
  setFrameSize: (size: { width: number; height: number }) => void;
  setBaseStyle: (baseStyle: BaseStyle) => void;
  setMaxZoom: (maxZoom: number) => void;
}

export function useAreaPicker(): AreaPickerState {
  const initialCamera = useToolCamera(FARM_ZOOM);
  const [camera, setCamera] = useState(initialCamera);
  const [frameSize, setFrameSize] = useState({ width: 0, height: 0 });
  const [baseStyle, setBaseStyle] = useState(useMapSettings().baseStyle);
  const [maxZoom, setMaxZoom] = useState(OFFLINE_MAX_ZOOM);
  const bbox = getFrameBounds(camera, frameSize);
  const region = { bbox, baseStyle, minZoom: OFFLINE_MIN_ZOOM, maxZoom };

  return { initialCamera, region, setCamera, setFrameSize, setBaseStyle, setMaxZoom };
}
