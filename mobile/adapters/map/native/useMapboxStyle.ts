import { offlineManager } from '@rnmapbox/maps';
import { useEffect, useState } from 'react';
import { z } from 'zod';

import type { Connectivity } from '../../connectivity/connectivity';
import type { BaseStyle } from '../mapView';
import { STYLE_URLS } from './mapboxStyles';

const STYLE_TIMEOUT_MS = 8000;
/** Without a network, a style can only come from Mapbox's cache, which answers within this. */
const CACHE_TIMEOUT_MS = 1000;
const LOCAL_STYLE_JSON = JSON.stringify({
  version: 8,
  sources: {},
  layers: [{ id: 'ground', type: 'background', paint: { 'background-color': '#2B3A1F' } }],
});

/** Both platforms store a pack's style in its metadata. */
const outdoorsMetadataSchema = z.object({
  _rnmapbox: z.object({ styleURI: z.literal(STYLE_URLS.outdoors) }),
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

async function canLoadOutdoors(connectivity: Connectivity): Promise<boolean> {
  if (await connectivity.isOnline()) return true;
  const packs = await offlineManager.getPacks();
  return packs.some(({ metadata }) => outdoorsMetadataSchema.safeParse(metadata).success);
}

/**
 * The library adds no source or annotation until a style has loaded. Satellite therefore uses a
 * local style, with the imagery as one more source, and outdoors reverts to it if its download
 * fails or times out. The trail draws without a network or a cache in both cases.
 */
export function useMapboxStyle(baseStyle: BaseStyle, connectivity: Connectivity): MapboxStyle {
  const [load, setLoad] = useState<StyleLoad>({ baseStyle, status: 'loading' });
  if (load.baseStyle !== baseStyle) setLoad({ baseStyle, status: 'loading' });

  const isLocal = baseStyle === 'satellite' || load.status === 'failed';
  const isDownloading = !isLocal && load.status === 'loading';

  // Android never emits `onMapLoadingError`, so a timeout is its only sign of a failure.
  useEffect(() => {
    if (!isDownloading) return;
    let isCurrent = true;
    function failLoad(): void {
      if (isCurrent) setLoad((current) => settleLoad(current, 'failed'));
    }
    function failUnreachableLoad(): void {
      canLoadOutdoors(connectivity).then((canLoad) => canLoad || failLoad(), failLoad);
    }
    const timeouts = [
      setTimeout(failUnreachableLoad, CACHE_TIMEOUT_MS),
      setTimeout(failLoad, STYLE_TIMEOUT_MS),
    ];
    return () => {
      isCurrent = false;
      timeouts.forEach(clearTimeout);
    };
  }, [connectivity, isDownloading]);

  useEffect(
    () =>
      connectivity.onConnectivityChange((isOnline) => {
        if (isOnline)
          setLoad((current) =>
            current.status === 'failed' ? { ...current, status: 'loading' } : current,
          );
      }),
    [connectivity],
  );

  return {
    styleUrl: isLocal ? LOCAL_STYLE_JSON : STYLE_URLS.outdoors,
    isLocal,
    handleLoad: () => setLoad((current) => settleLoad(current, 'loaded')),
    handleError: () => setLoad((current) => settleLoad(current, 'failed')),
  };
}
