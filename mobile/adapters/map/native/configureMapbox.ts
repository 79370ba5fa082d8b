import { setAccessToken, setTelemetryEnabled } from '@rnmapbox/maps';

/**
 * Must resolve before `MapboxMapView` mounts. Telemetry, which uploads positions, is disabled
 * second because Android constructs a map to do it, and a map needs `accessToken`.
 */
export async function configureMapbox(accessToken: string): Promise<void> {
  await setAccessToken(accessToken);
  setTelemetryEnabled(false);
}
