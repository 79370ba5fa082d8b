import type { Services } from '@furrow/mobile/services/createServices';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { FakeDevice } from '../../fakes/FakeDevice';
import type { FakeLocationProvider } from '../../fakes/FakeLocationProvider';

/** The objects of the phone's frame that the page calls. They are invalid once it unloads. */
export interface RunningApp {
  device: FakeDevice;
  locationProvider: FakeLocationProvider;
  services: Services;
  openRoute(route: string): void;
}

export interface AppProcessState {
  status: 'foreground' | 'background' | 'killed';
  /** Identifies the frame, so that each launch gets a new one. */
  launchCount: number;
  launchRoute: string;
  /** Null while the app is killed or still launching. */
  app: RunningApp | null;
}

export interface AppProcess {
  store: StoreApi<AppProcessState>;
  killApp(): void;
  /** Replaces the running app, if there is one. */
  launchApp(route?: string): Promise<void>;
  waitForApp(): Promise<RunningApp>;
  /** Does nothing without a running app, and resolves early if it is killed during `task`. */
  runInApp(task: (app: RunningApp) => Promise<void>): Promise<void>;
}

export function createAppProcess(launchRoute: string): AppProcess {
  const store = createStore<AppProcessState>(() => ({
    status: 'foreground',
    launchCount: 0,
    launchRoute,
    app: null,
  }));

  function waitForApp(): Promise<RunningApp> {
    const runningApp = store.getState().app;
    if (runningApp) return Promise.resolve(runningApp);
    return new Promise((resolve) => {
      const unsubscribe = store.subscribe(({ app }) => {
        if (!app) return;
        unsubscribe();
        resolve(app);
      });
    });
  }

  return {
    store,
    waitForApp,

    killApp: () => store.setState({ status: 'killed', app: null }),

    async launchApp(route = '/') {
      const launchCount = store.getState().launchCount + 1;
      store.setState({ status: 'foreground', launchCount, launchRoute: route, app: null });
      await waitForApp();
    },

    async runInApp(task) {
      const { app } = store.getState();
      if (!app) return;
      // A promise of an unloaded frame never settles.
      await new Promise<void>((resolve, reject) => {
        const unsubscribe = store.subscribe((state) => {
          if (state.app === app) return;
          unsubscribe();
          resolve();
        });
        task(app).then(resolve, reject).finally(unsubscribe);
      });
    },
  };
}
