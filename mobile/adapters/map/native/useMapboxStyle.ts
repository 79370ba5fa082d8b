import { useEffect, useState } from 'react';

import type { BaseStyle } from '../mapView';
import { STYLE_URLS } from './mapboxStyles';

const STYLE_TIMEOUT_MS = 8000;
const LOCAL_STYLE_JSON = JSON.stringify({
  version: 8,
  sources: {},
  layers: [{ id: 'ground', type: 'background', paint: { 'background-color': '#2B3A1F' } }],
});

interface StyleLoad {
  baseStyle: BaseStyle;
  status: 'loading' | 'loaded' | 'failed';
}

interface MapboxStyle {
  /** A URL or a JSON document: the native `styleURL` prop takes both. */
  styleUrl: string;
  isLocal: boolean;
  handleLoad: () => void;
  handleError: () => void;
}

/**
 * Ignores `status` once `load` has settled: Mapbox reports a failed tile as it does a failed style.
 */
function settleLoad(load: StyleLoad, status: StyleLoad['status']): StyleLoad {
  return load.status === 'loading' ? { ...load, status } : load;
}

/**
 * The library adds no source or annotation until a style has loaded. Satellite therefore uses a
 * local style, with the imagery as one more source, and outdoors reverts to it if its download
 * fails or times out. The trail draws without a network or a cache in both cases.
 */
export function useMapboxStyle(baseStyle: BaseStyle): MapboxStyle {
  const [load, setLoad] = useState<StyleLoad>({ baseStyle, status: 'loading' });
  if (load.baseStyle !== baseStyle) setLoad({ baseStyle, status: 'loading' });

  const isLocal = baseStyle === 'satellite' || load.status === 'failed';
  const isDownloading = !isLocal && load.status === 'loading';

  useEffect(() => {
    if (!isDownloading) return;
    const timeout = setTimeout(
      () => setLoad((current) => settleLoad(current, 'failed')),
      STYLE_TIMEOUT_MS,
    );
    return () => clearTimeout(timeout);
  }, [isDownloading]);

  return {
    styleUrl: isLocal ? LOCAL_STYLE_JSON : STYLE_URLS.outdoors,
    isLocal,
    handleLoad: () => setLoad((current) => settleLoad(current, 'loaded')),
    handleError: () => setLoad((current) => settleLoad(current, 'failed')),
  };
}
