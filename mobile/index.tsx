import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';

import { createNativeAdapters } from './adapters/createNativeAdapters';
import { App } from './App';
import { createServices } from './services/createServices';

const adapters = createNativeAdapters();

// At module scope, because this defines the location task and a headless start mounts no view.
const services = createServices(adapters);

function Root(): ReactElement {
  return <App adapters={adapters} services={services} />;
}

registerRootComponent(Root);
