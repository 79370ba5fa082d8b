import { setAccessToken, setTelemetryEnabled } from '@rnmapbox/maps';
import { useEffect, useState } from 'react';

import { readBuildSettings } from '../../readBuildSettings';

let isSdkConfigured = false;

async function configureSdk(): Promise<void> {
  await setAccessToken(readBuildSettings().mapboxAccessToken);
  // Telemetry uploads positions. Android constructs a map to disable it, which needs the token.
  setTelemetryEnabled(false);
  isSdkConfigured = true;
}

/**
 * Returns true once a native map may mount. The first map configures the SDK, so a background
 * launch for location updates never starts it.
 */
export function useMapboxConfiguration(): boolean {
  const [isConfigured, setIsConfigured] = useState(isSdkConfigured);

  useEffect(() => {
    if (!isConfigured) void configureSdk().then(() => setIsConfigured(true));
  }, [isConfigured]);

  return isConfigured;
}
