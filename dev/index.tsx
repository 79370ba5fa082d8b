import { App } from '@furrow/mobile/App';
import { createServices } from '@furrow/mobile/services/createServices';
import { registerRootComponent } from 'expo';

import { buildFakeSession } from './fakes/buildFakeSession';
import { createFakeAdapters } from './fakes/createFakeAdapters';

const adapters = { ...createFakeAdapters(Date.now()), CameraView: () => null };
const services = createServices(adapters);
void services.sessionService.startSession(buildFakeSession());

registerRootComponent(() => <App adapters={adapters} services={services} />);
