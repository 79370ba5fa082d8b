import type { WatchLink, WatchLinkStatus } from '@furrow/core';
import type { PhoneLink } from '@furrow/wear/adapters/adapters';
import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';

import { FakeLinkChannel, type LinkFault } from './FakeLinkChannel';
import { Listeners } from './Listeners';

/**
 * Both ends of the transport. Its queues and inboxes stand for the native side, so they keep their
 * content while either app restarts, and receive messages while no listener is registered.
 */
export class FakeLink {
  readonly phoneEnd: WatchLink;
  readonly watchEnd: PhoneLink;
  /** The probability, from 0 to 1, of each fault per delivery attempt in either direction. */
  faultRates: Partial<Record<LinkFault, number>> = {};

  private status: WatchLinkStatus = 'linked';
  private publishedState: string | null = null;
  private deliveredState: string | null = null;
  private readonly statusListeners = new Listeners<WatchLinkStatus>();
  private readonly toPhone: FakeLinkChannel;
  private readonly toWatch: FakeLinkChannel;

  constructor(seed = 1) {
    const generator = xoroshiro128plus(seed);
    const shouldInjectFault = (fault: LinkFault): boolean =>
      uniformFloat64(generator) < (this.faultRates[fault] ?? 0);
    this.toPhone = new FakeLinkChannel(shouldInjectFault);
    this.toWatch = new FakeLinkChannel(shouldInjectFault);

    this.phoneEnd = {
      ...this.createEnd(this.toWatch, this.toPhone),
      publishState: async (json) => {
        this.publishedState = json;
        this.deliverMessages();
      },
    };
    this.watchEnd = {
      ...this.createEnd(this.toPhone, this.toWatch),
      readPeerState: async () => this.deliveredState,
    };
  }

  /** The phone's end for one app process. Its listeners are removed when `exitSignal` aborts. */
  createPhoneEnd(exitSignal: AbortSignal): WatchLink {
    function removeOnExit(removeListener: () => void): () => void {
      exitSignal.addEventListener('abort', removeListener);
      return removeListener;
    }

    return {
      ...this.phoneEnd,
      onArrival: (listener) => removeOnExit(this.phoneEnd.onArrival(listener)),
      onStatusChange: (listener) => removeOnExit(this.phoneEnd.onStatusChange(listener)),
    };
  }

  getStatus(): WatchLinkStatus {
    return this.status;
  }

  /** Returning to `linked` replays what both ends queued. */
  setStatus(status: WatchLinkStatus): void {
    this.status = status;
    this.statusListeners.emitValue(status);
    this.deliverMessages();
  }

  /** Runs after every send. Call it directly to release the messages that a fault delayed. */
  deliverMessages(): void {
    if (this.status !== 'linked') return;

    this.toPhone.deliverMessages();
    this.toWatch.deliverMessages();
    if (this.deliveredState !== this.publishedState) {
      this.deliveredState = this.publishedState;
      this.toWatch.arrivalListeners.emitValue();
    }
  }

  private createEnd(
    outgoing: FakeLinkChannel,
    incoming: FakeLinkChannel,
  ): Omit<WatchLink, 'publishState'> {
    return {
      sendMessage: async (id, json) => {
        if (this.status === 'notPaired' || this.status === 'appNotInstalled') return;
        outgoing.enqueueMessage(id, json);
        this.deliverMessages();
      },
      readInbox: async () => incoming.readInbox(),
      removeInboxEntries: async (keys) => incoming.removeInboxEntries(keys),
      onArrival: (listener) => incoming.arrivalListeners.addListener(listener),
      getStatus: async () => this.status,
      onStatusChange: (listener) => this.statusListeners.addListener(listener),
    };
  }
}
