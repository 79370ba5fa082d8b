import { parseJson, phoneMessageSchema } from '@furrow/core';

import { addPhoneMessage } from '../store/durableState';
import type { StateStorage } from './stateStorage';
import { combineStops, runInBackground, type StopService, type WearContext } from './wearContext';

/** Loads the stored state, then keeps the link status, hunt state and acknowledgements current. */
export function startPhoneReceiver(
  { adapters: { clock, phoneLink }, store }: WearContext,
  storage: StateStorage,
): StopService {
  let isReading = false;
  let isReadRequested = false;

  /** Applying a phone message twice changes nothing, so a restart between the steps is safe. */
  async function applyArrivals(): Promise<void> {
    const entries = await phoneLink.readInbox();
    const jsonTexts = [...entries.map(({ json }) => json), await phoneLink.readPeerState()];
    const messages = jsonTexts.flatMap((json) => parseJson(json, phoneMessageSchema) ?? []);
    await storage.updateState((storedState) =>
      messages.reduce(
        (state, message) => addPhoneMessage(state, message, clock.getNowMs()),
        storedState,
      ),
    );
    await phoneLink.removeInboxEntries(entries.map(({ key }) => key));
  }

  /** Coalesces a burst of arrivals into at most one further read. */
  async function readArrivals(): Promise<void> {
    isReadRequested = true;
    if (isReading) return;

    isReading = true;
    try {
      while (isReadRequested) {
        isReadRequested = false;
        await applyArrivals();
      }
    } finally {
      isReading = false;
    }
  }

  async function refreshLink(): Promise<void> {
    store.setState({ isPhoneReachable: (await phoneLink.getStatus()) === 'linked' });
    await readArrivals();
  }

  async function loadInitialState(): Promise<void> {
    try {
      await storage.loadState();
      await refreshLink();
    } finally {
      store.setState({ isLoaded: true });
    }
  }

  runInBackground('loadInitialState', loadInitialState());
  return combineStops([
    phoneLink.onArrival(() => runInBackground('readArrivals', readArrivals())),
    phoneLink.onStatusChange((status) => store.setState({ isPhoneReachable: status === 'linked' })),
    store.subscribe(({ isDimmed }, previous) => {
      if (previous.isDimmed && !isDimmed) runInBackground('refreshLink', refreshLink());
    }),
  ]);
}
