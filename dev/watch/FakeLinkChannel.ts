import type { WatchInboxEntry } from '@furrow/core';

import { Listeners } from './Listeners';

export type LinkFault = 'drop' | 'duplicate' | 'reorder';

/** One direction of the link: the sender's platform queue and the receiver's native inbox. */
export class FakeLinkChannel {
  readonly arrivalListeners = new Listeners();
  private queue: { id: string; json: string }[] = [];
  private readonly inboxKeysByJson = new Map<string, string>();
  private arrivalCount = 0;

  constructor(private readonly shouldInjectFault: (fault: LinkFault) => boolean) {}

  enqueueMessage(id: string, json: string): void {
    this.queue = [...this.queue.filter((message) => message.id !== id), { id, json }];
  }

  /** A reordered message, and the copy of a duplicated one, stay queued for a later call. */
  deliverMessages(): void {
    const previousArrivalCount = this.arrivalCount;
    for (const message of this.queue.splice(0)) {
      if (this.shouldInjectFault('drop')) continue;

      const isDelayed = this.shouldInjectFault('reorder');
      if (!isDelayed) this.storeArrival(message.json);
      if (isDelayed || this.shouldInjectFault('duplicate')) this.queue.push(message);
    }
    if (this.arrivalCount > previousArrivalCount) this.arrivalListeners.emitValue();
  }

  readInbox(): WatchInboxEntry[] {
    return [...this.inboxKeysByJson].map(([json, key]) => ({ key, json }));
  }

  removeInboxEntries(keys: string[]): void {
    const removedKeys = new Set(keys);
    for (const [json, key] of this.inboxKeysByJson) {
      if (removedKeys.has(key)) this.inboxKeysByJson.delete(json);
    }
  }

  private storeArrival(json: string): void {
    this.arrivalCount += 1;
    if (!this.inboxKeysByJson.has(json)) this.inboxKeysByJson.set(json, `${this.arrivalCount}`);
  }
}
