import { WATCH_PROTOCOL_VERSION, type WatchAcknowledgement } from '@furrow/core';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ServiceAdapters } from '../../adapters/adapters';
import { coalesceCalls } from '../../utils/coalesceCalls';
import type { SessionService } from '../account/session/sessionService';
import type { ErrorLog } from '../diagnostics/errorLog';
import type { Account } from '../openAccount';
import type { WatchArrival } from './arrivals';
import { buildWatchHunt, subscribeToHuntChanges } from './huntState';
import { createLinkMonitor, type WatchLinkState } from './linkMonitor';
import { mergeEntries } from './mergeEntries';
import { buildRecentItems } from './recentItems';
import { readDeferredMessages } from './retainedMessages';
import { createStatePublisher } from './statePublisher';
import { createWatchSettingsService, type WatchSettingsService } from './watchSettingsService';

export interface WatchService {
  linkStore: StoreApi<WatchLinkState>;
  /** Collects the changes since `clearArrivals`, so that the app can announce them together. */
  arrivalStore: StoreApi<{ arrivals: WatchArrival[] }>;
  settingsService: WatchSettingsService;
  clearArrivals(): void;
  /**
   * Merges the inbox and brings the watch up to date. Calls during a run share one further run.
   * It never rejects: a message that was not saved stays in the inbox.
   */
  exchangeMessages(): Promise<void>;
  /** Reads the link status again, and exchanges messages. It never rejects. */
  refreshLink(): Promise<void>;
}

export function createWatchService(
  adapters: ServiceAdapters,
  errorLog: ErrorLog,
  sessionService: SessionService,
): WatchService {
  const { clock, device, keyValueStore, watchLink } = adapters;
  const linkMonitor = createLinkMonitor(adapters, errorLog);
  const settingsService = createWatchSettingsService(keyValueStore);
  const exchangeMessages = coalesceCalls(() =>
    runExchange().catch((error: unknown) => errorLog.logError('exchangeWatchMessages', error)),
  );
  const publisher = createStatePublisher(adapters, errorLog, exchangeMessages);
  const arrivalStore = createStore<{ arrivals: WatchArrival[] }>(() => ({ arrivals: [] }));
  const accountsWithoutDeferredMessages = new WeakSet<Account>();

  async function publishState(acknowledgements: WatchAcknowledgement[]): Promise<void> {
    const settings = await settingsService.loadSettings();
    const { account } = sessionService.store.getState();
    const hunt = account && buildWatchHunt(account, clock.getNowMs());
    const userId = account?.userId ?? null;
    await publisher.publishState(
      {
        protocolVersion: WATCH_PROTOCOL_VERSION,
        userId,
        hunt,
        settings,
        unitSystem: 'metric',
        nextFindNumber: null,
        recentItems: account ? buildRecentItems(account) : [],
        openFlags: [],
        reminders: [],
      },
      acknowledgements,
    );
  }

  function reportArrivals(account: Account, arrivals: WatchArrival[]): void {
    if (arrivals.length === 0 || account.closeSignal.aborted) return;
    arrivalStore.setState((state) => ({ arrivals: [...state.arrivals, ...arrivals] }));
  }

  function clearArrivals(): void {
    arrivalStore.setState({ arrivals: [] });
  }

  async function mergeDeferredMessages(account: Account): Promise<void> {
    if (accountsWithoutDeferredMessages.has(account)) return;
    const entries = await readDeferredMessages(keyValueStore, account.userId);
    const { mergedKeys, arrivals } = await mergeEntries(account, entries);
    reportArrivals(account, arrivals);
    await keyValueStore.multiRemove(mergedKeys);
    if (mergedKeys.length === entries.length) accountsWithoutDeferredMessages.add(account);
  }

  /** Writes, acknowledges, then removes. A restart between two steps repeats work and loses none. */
  async function drainInbox(account: Account): Promise<void> {
    const entries = await watchLink.readInbox();
    const { mergedKeys, acknowledgements, arrivals } = await mergeEntries(account, entries);
    const hasUnsavedItems = mergedKeys.length < entries.length;
    if (hasUnsavedItems !== linkMonitor.store.getState().hasUnsavedItems) {
      linkMonitor.store.setState({ hasUnsavedItems });
    }
    reportArrivals(account, arrivals);
    await publishState(acknowledgements);
    if (mergedKeys.length === 0) return;
    await watchLink.removeInboxEntries(mergedKeys);
    if (linkMonitor.store.getState().status === 'linked') await linkMonitor.recordContact();
  }

  async function runExchange(): Promise<void> {
    const account = await sessionService.loadAccount();
    // Without an account, messages wait in the inbox and on the watch for the next sign-in.
    if (!account) return publishState([]);
    await mergeDeferredMessages(account);
    await drainInbox(account);
  }

  async function refreshLink(): Promise<void> {
    await Promise.all([linkMonitor.refreshStatus(), exchangeMessages()]);
  }

  // The session's first change is the launch.
  sessionService.store.subscribe(({ account }, previous) => {
    if (account && account !== previous.account) {
      clearArrivals();
      subscribeToHuntChanges(account, exchangeMessages);
    }
    void refreshLink();
  });
  settingsService.store.subscribe(exchangeMessages);
  watchLink.onArrival(exchangeMessages);
  device.onForegroundChange((isInForeground) => {
    if (isInForeground) void refreshLink();
  });

  return {
    linkStore: linkMonitor.store,
    arrivalStore,
    settingsService,
    clearArrivals,
    exchangeMessages,
    refreshLink,
  };
}
