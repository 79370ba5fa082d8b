import { registerRootComponent } from 'expo';

import { createNativeAdapters } from './adapters/createNativeAdapters';
import { createWearServices } from './services/createWearServices';
import { WearApp } from './WearApp';

const services = createWearServices(createNativeAdapters());

registerRootComponent(() => <WearApp services={services} />);
