import { registerRootComponent } from 'expo';
import { useEffect, useState, type ReactElement } from 'react';

import { createNativeAdapters } from './adapters/createNativeAdapters';
import { configureMapbox } from './adapters/map/native/configureMapbox';
import { readBuildSettings } from './adapters/readBuildSettings';
import { App } from './App';
import { createServices } from './services/createServices';

const buildSettings = readBuildSettings();
const adapters = createNativeAdapters();

// At module scope, because this defines the location task and a headless start mounts no view.
const services = createServices(adapters);

function Root(): ReactElement | null {
  const [isMapboxConfigured, setIsMapboxConfigured] = useState(false);

  useEffect(() => {
    configureMapbox(buildSettings.mapboxAccessToken)
      .catch((error) => services.errorLog.logError('configureMapbox', error))
      .finally(() => setIsMapboxConfigured(true));
  }, []);

  return isMapboxConfigured ? <App adapters={adapters} services={services} /> : null;
}

registerRootComponent(Root);
