import { setAccessToken, setTelemetryEnabled } from '@rnmapbox/maps';
import { Suspense, use, type ReactElement } from 'react';

import type { Connectivity } from '../../connectivity/connectivity';
import type { MapView, MapViewProps } from '../mapView';
import { MapboxMapView } from './MapboxMapView';

/**
 * Telemetry, which uploads positions, is disabled second because Android constructs a hidden map to
 * do it, and a map needs `accessToken`.
 */
async function configureMapbox(accessToken: string): Promise<void> {
  await setAccessToken(accessToken);
  setTelemetryEnabled(false);
}

/** Mapbox is configured when the first map mounts, because Android's hidden map contacts Mapbox. */
export function createMapboxMapView(accessToken: string, connectivity: Connectivity): MapView {
  let configuration: Promise<void> | undefined;

  function ConfiguredMapView(props: MapViewProps): ReactElement {
    use(getConfiguration());
    return <MapboxMapView {...props} connectivity={connectivity} />;
  }

  function getConfiguration(): Promise<void> {
    configuration ??= configureMapbox(accessToken);
    return configuration;
  }

  return function SuspendedMapView(props) {
    return (
      <Suspense>
        <ConfiguredMapView {...props} />
      </Suspense>
    );
  };
}
