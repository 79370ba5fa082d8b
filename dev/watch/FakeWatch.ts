import type { WearAdapters } from '@furrow/wear/adapters/adapters';
import type { VibrationPattern } from '@furrow/wear/adapters/vibrator/vibrator';
import { createWearServices, type WearServices } from '@furrow/wear/services/createWearServices';
import { createStore } from 'zustand/vanilla';

import { FakeKeyValueStore } from '../fakes/FakeKeyValueStore';
import { FakeDisplay } from './FakeDisplay';
import { FakeWearLocationProvider } from './FakeWearLocationProvider';
import { Listeners } from './Listeners';

type FakeWatchOptions = Pick<WearAdapters, 'clock' | 'phoneLink'> &
  Partial<Pick<WearAdapters, 'keyValueStore'>>;

interface AppProcess {
  /** Changes whenever the app is killed. */
  processId: number;
  /** Null while the app is not running. */
  services: WearServices | null;
}

/** A headless watch that runs the real Wear services. Call `launchApp` to start them. */
export class FakeWatch {
  readonly backPressListeners = new Listeners();
  readonly display = new FakeDisplay();
  readonly locationProvider = new FakeWearLocationProvider();
  readonly processStore = createStore<AppProcess>(() => ({ processId: 0, services: null }));
  readonly vibrationStore = createStore<{ patterns: VibrationPattern[] }>(() => ({ patterns: [] }));
  private readonly options: Required<FakeWatchOptions>;

  constructor({ keyValueStore = new FakeKeyValueStore(), ...options }: FakeWatchOptions) {
    this.options = { ...options, keyValueStore };
  }

  getServices(): WearServices {
    const { services } = this.processStore.getState();
    if (!services) throw new Error('Cannot get the Wear services: the app is not running');
    return services;
  }

  /** Kills the app first if it is running. Resolves once the new process has loaded its state. */
  launchApp(): Promise<WearServices> {
    this.killApp();
    const services = createWearServices(this.createAdapters());
    this.processStore.setState({ services });

    return new Promise((resolve) => {
      services.store.subscribe(({ isLoaded }) => {
        if (isLoaded) resolve(services);
      });
      services.startServices();
    });
  }

  /** Only storage and the link keep their content. */
  killApp(): void {
    const { processId, services } = this.processStore.getState();
    services?.stopServices();
    this.processStore.setState({ processId: processId + 1, services: null });
  }

  private createAdapters(): WearAdapters {
    const { clock, phoneLink, keyValueStore } = this.options;
    const { processId } = this.processStore.getState();
    const isKilled = (): boolean => this.processStore.getState().processId !== processId;
    const device = {
      createUuid: (): string => crypto.randomUUID(),
      exitApp: async (): Promise<void> => this.killApp(),
      onBackPress: (listener: () => void): (() => void) =>
        this.backPressListeners.addListener(listener),
    };

    return {
      clock,
      phoneLink,
      display: this.display,
      locationProvider: this.locationProvider,
      device,
      keyValueStore: {
        getItem: (key) => keyValueStore.getItem(key),
        // The pending work of a killed process must not continue past its next write.
        setItem: (key, value) =>
          isKilled() ? new Promise(() => undefined) : keyValueStore.setItem(key, value),
      },
      vibrator: {
        playPattern: (pattern) =>
          this.vibrationStore.setState(({ patterns }) => ({ patterns: [...patterns, pattern] })),
      },
    };
  }
}
