import type { StoreApi } from 'zustand/vanilla';

import { FakeClock } from '../../fakes/FakeClock';
import { FakeNotifier } from '../../fakes/FakeNotifier';
import { FakeLink } from '../../watch/FakeLink';
import type { PhoneStorage } from '../storage/phoneStorage';
import { createAppProcess, type AppProcess } from './appProcess';
import type { DevServerClient } from './devServerClient';
import type { HostState } from './hostState';
import { createPreviewShareSheet, type PreviewShareSheet } from './previewShareSheet';
import { createSystemPrompts, type SystemPrompts } from './systemPrompts';

/** The simulated hardware and operating system. They outlive the app's process. */
export interface PreviewHost {
  store: StoreApi<HostState>;
  appProcess: AppProcess;
  clock: FakeClock;
  devServer: DevServerClient;
  notifier: FakeNotifier;
  shareSheet: PreviewShareSheet;
  storage: PhoneStorage;
  systemPrompts: SystemPrompts;
  watchLink: FakeLink;
}

export function createPreviewHost(
  store: StoreApi<HostState>,
  storage: PhoneStorage,
  devServer: DevServerClient,
  launchRoute: string,
): PreviewHost {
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
