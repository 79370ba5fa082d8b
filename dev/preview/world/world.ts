import type { StoreApi } from 'zustand/vanilla';

import { FakeClock } from '../../fakes/FakeClock';
import { FakeNotifier } from '../../fakes/FakeNotifier';
import { FakeLink } from '../../watch/FakeLink';
import type { PhoneStorage } from '../storage/phoneStorage';
import { createAppProcess, type AppProcess } from './appProcess';
import type { DevServerClient } from './devServerClient';
import { createPreviewShareSheet, type PreviewShareSheet } from './previewShareSheet';
import { createSystemPrompts, type SystemPrompts } from './systemPrompts';
import type { WorldState } from './worldState';

/** The field and the phone's operating system: everything that outlives a killed app. */
export interface World {
  store: StoreApi<WorldState>;
  appProcess: AppProcess;
  clock: FakeClock;
  devServer: DevServerClient;
  notifier: FakeNotifier;
  shareSheet: PreviewShareSheet;
  storage: PhoneStorage;
  systemPrompts: SystemPrompts;
  watchLink: FakeLink;
}

export function createWorld(
  store: StoreApi<WorldState>,
  storage: PhoneStorage,
  devServer: DevServerClient,
  launchRoute: string,
): World {
  const clock = new FakeClock(store.getState().nowMs);
  const systemPrompts = createSystemPrompts(store);
  return {
    store,
    appProcess: createAppProcess(launchRoute),
    clock,
    devServer,
    notifier: new FakeNotifier(clock),
    shareSheet: createPreviewShareSheet(systemPrompts),
    storage,
    systemPrompts,
    watchLink: new FakeLink(),
  };
}
