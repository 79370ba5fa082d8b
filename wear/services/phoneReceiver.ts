import {
  applyPhoneMessage,
  getPendingMessages,
  parseJson,
  phoneMessageSchema,
  type PhoneMessage,
} from '@furrow/core';

import type { FixStorage } from './fixStorage';
import type { NoticeService } from './noticeService';
import type { StateStorage } from './stateStorage';
import { combineStops, runInBackground, type StopService, type WearContext } from './wearContext';

interface PhoneReceiverDependencies {
  storage: StateStorage;
  fixStorage: FixStorage;
  noticeService: NoticeService;
}

/** Loads the stored state, then keeps the link status, hunt state and acknowledgements current. */
export function startPhoneReceiver(
  { adapters: { clock, phoneLink }, store }: WearContext,
  { storage, fixStorage, noticeService }: PhoneReceiverDependencies,
): StopService {
  let isReading = false;
  let isReadRequested = false;

  async function applyMessages(messages: PhoneMessage[]): Promise<void> {
    const acknowledgements = messages.flatMap((message) => message.acknowledgements);
    const undos = getPendingMessages(store.getState().outbox).filter(
      (message) => message.type === 'undo',
    );

    // Removing chunks first frees the space that writing the state may need.
    await fixStorage.removeChunks(acknowledgements.map(({ id }) => id));
    await storage.updateState((state) => ({
      outbox: messages.reduce(
        (outbox, message) => applyPhoneMessage(outbox, message, clock.getNowMs()),
        state.outbox,
      ),
    }));

    for (const undo of undos) {
      const answer = acknowledgements.find(({ id }) => id === undo.id);
      if (answer) noticeService.reportUndoResult(undo, answer.isItemKept ?? false);
    }
  }

  /** Applying a phone message twice changes nothing, so a restart between the steps is safe. */
  async function applyArrivals(): Promise<void> {
    const entries = await phoneLink.readInbox();
    const jsonTexts = [...entries.map(({ json }) => json), await phoneLink.readPeerState()];
    await applyMessages(jsonTexts.flatMap((json) => parseJson(json, phoneMessageSchema) ?? []));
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
