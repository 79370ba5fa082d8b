import { App } from '@furrow/mobile/App';
import { createServices } from '@furrow/mobile/services/createServices';
import { registerRootComponent } from 'expo';

import { createPreviewAdapters } from './createPreviewAdapters';
import { signInTestUser } from './signInTestUser';
import { simulateFontScale } from './simulateFontScale';

/** On the web, the router follows the frame's history. */
function openRoute(route: string): void {
  history.pushState(null, '', route);
  window.dispatchEvent(new PopStateEvent('popstate'));
}

/** The phone app's development entry. It runs in a frame of the preview page. */
export async function startPhone(): Promise<void> {
  const { host } = window.parent.furrowPreview;
  const exitController = new AbortController();
  window.addEventListener('pagehide', () => {
    exitController.abort();
    host.appProcess.store.setState({ app: null });
    host.systemPrompts.store.setState({ prompts: [] });
  });

  const { fontScale } = host.store.getState();
  if (fontScale !== 1) simulateFontScale(fontScale);

  const adapters = createPreviewAdapters(host, exitController.signal);
  const services = createServices(adapters);
  await signInTestUser(host, adapters, services);

  registerRootComponent(() => <App adapters={adapters} services={services} />);
  // `app` is published after `loadAccount` has recovered the active hunt. `App` shows a rejection.
  await Promise.allSettled([services.sessionService.loadAccount()]);
  const { device, locationProvider } = adapters;
  host.appProcess.store.setState({
    status: 'foreground',
    app: { device, locationProvider, services, openRoute },
  });
}
