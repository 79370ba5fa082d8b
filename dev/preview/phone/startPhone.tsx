import { App } from '@furrow/mobile/App';
import { createServices } from '@furrow/mobile/services/createServices';
import { registerRootComponent } from 'expo';

import { createPreviewAdapters } from './createPreviewAdapters';
import { handInSession } from './handInSession';

/** On the web, the router follows the frame's history. */
function openRoute(route: string): void {
  history.pushState(null, '', route);
  window.dispatchEvent(new PopStateEvent('popstate'));
}

/** The phone app's development entry. It runs in a frame of the preview page. */
export async function startPhone(): Promise<void> {
  const { world } = window.parent.furrowPreview;
  const exitController = new AbortController();
  window.addEventListener('pagehide', () => {
    exitController.abort();
    world.appProcess.store.setState({ app: null });
    world.systemPrompts.store.setState({ prompts: [] });
  });

  const adapters = createPreviewAdapters(world, exitController.signal);
  const services = createServices(adapters);
  await handInSession(world, adapters, services);

  registerRootComponent(() => <App adapters={adapters} services={services} />);
  // The app counts as running once it has recovered its hunt. It shows a failure itself.
  await Promise.allSettled([services.sessionService.loadAccount()]);
  const { device, locationProvider } = adapters;
  world.appProcess.store.setState({
    status: 'foreground',
    app: { device, locationProvider, services, openRoute },
  });
}
