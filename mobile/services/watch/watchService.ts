import { MS_PER_MINUTE, type WatchAcknowledgement, type WatchInboxEntry } from '@furrow/core';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ServiceAdapters } from '../../adapters/adapters';
import { coalesceCalls } from '../../utils/coalesceCalls';
import type { SessionService } from '../account/session/sessionService';
import type { ErrorLog } from '../diagnostics/errorLog';
import type { Account } from '../openAccount';
import type { WatchArrival } from './arrivals';
import { createChunkDebouncer } from './chunkDebouncer';
import { createAwayMonitor } from './hunts/awayMonitor';
import { recordInferredEnd } from './hunts/huntEnds';
import { createLinkMonitor, type WatchLinkState } from './linkMonitor';
import { mergeEntries, routeEntries } from './mergeEntries';
import { buildStateContent, subscribeToStateChanges } from './state/stateContent';
import { createStatePublisher } from './state/statePublisher';
import { createWatchSettingsService, type WatchSettingsService } from './watchSettingsService';

const POLL_INTERVAL_MS = 5 * MS_PER_MINUTE;

/** No method rejects. A message that was not saved stays in the inbox. */
export interface WatchService {
  linkStore: StoreApi<WatchLinkState>;
  /** Collects the changes since `clearArrivals`, so that the app can announce them together. */
  arrivalStore: StoreApi<{ arrivals: WatchArrival[] }>;
  settingsService: WatchSettingsService;
  clearArrivals(): void;
  /** Merges the inbox and brings the watch up to date. Calls during a run share one further run. */
  exchangeMessages(): Promise<void>;
  /** Reads the link status again, and exchanges messages. */
  refreshLink(): Promise<void>;
  /**
   * Calls `refreshLink` once per `POLL_INTERVAL_MS` while a watch is paired. The location task calls
   * it, because Android runs no timeout in the background.
   */
  pollLink(): Promise<void>;
}

export function createWatchService(
  adapters: ServiceAdapters,
  errorLog: ErrorLog,
  sessionService: SessionService,
): WatchService {
  const { clock, device, keyValueStore, watchLink } = adapters;
  const getAccount = (): Account | null => sessionService.store.getState().account;
  const linkMonitor = createLinkMonitor(adapters, errorLog);
  const isPaired = (): boolean => linkMonitor.store.getState().status !== 'notPaired';
  const settingsService = createWatchSettingsService(adapters);
  const requestExchange = coalesceCalls(() =>
    runExchange().catch((error: unknown) => errorLog.logError('exchangeWatchMessages', error)),
  );
  const publisher = createStatePublisher(adapters, errorLog, publishChanges);
  const debounceChunks = createChunkDebouncer(clock, exchangeMessages);
  const reportAwayStatus = createAwayMonitor(clock, linkMonitor.store, getAccount);
  const arrivalStore = createStore<{ arrivals: WatchArrival[] }>(() => ({ arrivals: [] }));
  const accountsWithoutDeferredMessages = new WeakSet<Account>();
  let isInboxReadRequested = false;
  let refreshedAtMs = -Infinity;

  async function publishState(acknowledgements: WatchAcknowledgement[]): Promise<void> {
    const settings = await settingsService.loadSettings();
    const content = buildStateContent(isPaired() ? getAccount() : null, settings, clock.getNowMs());
    await publisher.publishState(content, acknowledgements);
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
    const { storage, userId } = account;
    const entries = routeEntries(await storage.readCollection('deferredWatchMessages'), userId);
    const { mergedKeys, arrivals } = await mergeEntries(account, settingsService, entries);
    reportArrivals(account, arrivals);
    await keyValueStore.multiRemove(mergedKeys);
    if (mergedKeys.length === entries.length) accountsWithoutDeferredMessages.add(account);
  }

  /** Writes, acknowledges, then removes. A restart between two steps repeats work and loses none. */
  async function drainInbox(account: Account, inboxEntries: WatchInboxEntry[]): Promise<void> {
    const entries = debounceChunks(routeEntries(inboxEntries, account.userId));
    const batch = await mergeEntries(account, settingsService, entries);
    linkMonitor.store.setState({ hasUnsavedItems: batch.mergedKeys.length < entries.length });
    reportArrivals(account, batch.arrivals);
    await publishState(batch.acknowledgements);
    if (batch.mergedKeys.length === 0) return;
    await watchLink.removeInboxEntries(batch.mergedKeys);
    if (linkMonitor.store.getState().status === 'linked') await linkMonitor.recordContact();
  }

  async function runExchange(): Promise<void> {
    const shouldReadInbox = isInboxReadRequested;
    isInboxReadRequested = false;
    const entries = shouldReadInbox ? await watchLink.readInbox() : [];
    // A headless launch opens the account only for a message.
    if (entries.length === 0 && sessionService.store.getState().status === 'loading') return;

    const account = await sessionService.loadAccount();
    if (account) await mergeDeferredMessages(account);
    // Without an account, messages wait in the inbox and on the watch for the next sign-in.
    if (account && entries.length > 0) await drainInbox(account, entries);
    else await publishState([]);
  }

  function exchangeMessages(): Promise<void> {
    isInboxReadRequested = true;
    return requestExchange();
  }

  function publishChanges(): void {
    if (isPaired()) void requestExchange();
  }

  async function refreshLink(): Promise<void> {
    refreshedAtMs = clock.getNowMs();
    await linkMonitor.refreshStatus();
    await exchangeMessages();
  }

  function observeAccount(account: Account): void {
    clearArrivals();
    subscribeToStateChanges(account, publishChanges);
    account.recordingService.store.subscribe(({ huntId }, previous) => {
      if (huntId === previous.huntId || !isPaired()) return;
      reportAwayStatus();
      recordInferredEnd(account, previous).catch((error: unknown) =>
        errorLog.logError('recordInferredEnd', error),
      );
    });
  }

  // The session's first change is the launch.
  sessionService.store.subscribe(({ account }, previous) => {
    if (account && account !== previous.account) observeAccount(account);
    void refreshLink();
  });
  linkMonitor.store.subscribe(({ status }, previous) => {
    if (previous.status === 'notPaired' && status !== 'notPaired') publishChanges();
  });
  settingsService.store.subscribe(publishChanges);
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

    async pollLink() {
      const isDue = Math.abs(clock.getNowMs() - refreshedAtMs) >= POLL_INTERVAL_MS;
      if (isDue && isPaired()) await refreshLink();
    },
  };
}
