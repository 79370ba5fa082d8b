import { registerRootComponent } from 'expo';

import { createNativeAdapters } from './adapters/createNativeAdapters';
import { createWearServices } from './services/createWearServices';
import { WearApp } from './WearApp';

// The services run outside React, because Android can destroy the activity during a hunt.
const services = createWearServices(createNativeAdapters());
services.startServices();

registerRootComponent(() => <WearApp services={services} />);
