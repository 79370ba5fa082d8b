import type { KeyValueStore } from '@furrow/core';
import type { VibrationPattern, WearAdapters } from '@furrow/wear/adapters/adapters';
import { createWearServices, type WearServices } from '@furrow/wear/services/createWearServices';
import { createStore } from 'zustand/vanilla';

import { FakeKeyValueStore } from '../fakes/FakeKeyValueStore';
import { FakeDisplay } from './FakeDisplay';
import { FakeWearDevice } from './FakeWearDevice';
import { FakeWearLocationProvider } from './FakeWearLocationProvider';

type FakeWatchOptions = Pick<WearAdapters, 'clock' | 'phoneLink'> &
  Partial<Record<'keyValueStore' | 'legacyStore', KeyValueStore>>;

interface AppProcess {
  /** Changes whenever the app is killed. */
  processId: number;
  /** Null while the app is not running. */
  services: WearServices | null;
}

/** Once `isKilled` returns true, a write neither happens nor settles, which halts pending work. */
function haltWritesWhen(isKilled: () => boolean, store: KeyValueStore): KeyValueStore {
  const runWrite = (write: () => Promise<void>): Promise<void> =>
    isKilled() ? new Promise(() => undefined) : write();

  return {
    getItem: (key) => store.getItem(key),
    getAllKeys: () => store.getAllKeys(),
    multiGet: (keys) => store.multiGet(keys),
    setItem: (key, value) => runWrite(() => store.setItem(key, value)),
    removeItem: (key) => runWrite(() => store.removeItem(key)),
    multiSet: (entries) => runWrite(() => store.multiSet(entries)),
    multiRemove: (keys) => runWrite(() => store.multiRemove(keys)),
  };
}

/** A headless watch that runs the real Wear services. Call `launchApp` to start them. */
export class FakeWatch {
  readonly hardware = new FakeWearDevice(async () => this.killApp());
  readonly display = new FakeDisplay();
  readonly locationProvider = new FakeWearLocationProvider();
  readonly processStore = createStore<AppProcess>(() => ({ processId: 0, services: null }));
  readonly vibrationStore = createStore<{ patterns: VibrationPattern[] }>(() => ({ patterns: [] }));
  private readonly options: Required<FakeWatchOptions>;
  private stopServices: (() => void) | null = null;

  constructor({
    keyValueStore = new FakeKeyValueStore(),
    legacyStore = new FakeKeyValueStore(),
    ...options
  }: FakeWatchOptions) {
    this.options = { ...options, keyValueStore, legacyStore };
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
      this.stopServices = services.startServices();
    });
  }

  /** Only storage and the link keep their content. */
  killApp(): void {
    this.processStore.setState(({ processId }) => ({ processId: processId + 1, services: null }));
    this.stopServices?.();
    this.stopServices = null;
    this.locationProvider.isRunning = false;
  }

  private createAdapters(): WearAdapters {
    const { clock, phoneLink, keyValueStore, legacyStore } = this.options;
    const { processId } = this.processStore.getState();
    const isKilled = (): boolean => this.processStore.getState().processId !== processId;

    return {
      clock,
      phoneLink,
      device: this.hardware,
      display: this.display,
      locationProvider: this.locationProvider,
      keyValueStore: haltWritesWhen(isKilled, keyValueStore),
      legacyStore: haltWritesWhen(isKilled, legacyStore),
      vibrator: {
        playPattern: (pattern) =>
          this.vibrationStore.setState(({ patterns }) => ({ patterns: [...patterns, pattern] })),
      },
    };
  }
}
