import { NativeModule, requireNativeModule } from 'expo';

/** The peer is the watch on a phone, and the phone on a watch. */
export type LinkStatus = 'notPaired' | 'appNotInstalled' | 'linked' | 'outOfRange';

export interface InboxEntry {
  /** Identifies the entry to `removeInboxEntries`. It is not the sender's message id. */
  key: string;
  json: string;
}

declare class WatchLinkModule extends NativeModule<{
  onArrival(): void;
  onStatusChange(event: { status: LinkStatus }): void;
}> {
  sendMessage(id: string, json: string): Promise<void>;
  publishState(json: string): Promise<void>;
  readPeerState(): Promise<string | null>;
  readInbox(): Promise<InboxEntry[]>;
  removeInboxEntries(keys: string[]): Promise<void>;
  getStatus(): Promise<LinkStatus>;
}

const nativeModule = requireNativeModule<WatchLinkModule>('WatchLink');

/**
 * Resolves once the platform has queued `json`, which is no proof of delivery. Sending an `id`
 * again replaces its queued message, and delivers it again if the peer already received it.
 */
export function sendMessage(id: string, json: string): Promise<void> {
  return nativeModule.sendMessage(id, json);
}

/** Replaces the state that the peer reads, now or when it next connects. */
export function publishState(json: string): Promise<void> {
  return nativeModule.publishState(json);
}

/** The state that the phone last published, also while it is out of range. Wear OS only. */
export function readPeerState(): Promise<string | null> {
  return nativeModule.readPeerState();
}

/**
 * The received messages, oldest first, including those that arrived while JavaScript was not
 * running. Identical messages share one entry, which stays until `removeInboxEntries` removes it.
 */
export function readInbox(): Promise<InboxEntry[]> {
  return nativeModule.readInbox();
}

export function removeInboxEntries(keys: string[]): Promise<void> {
  return nativeModule.removeInboxEntries(keys);
}

/**
 * Calls `listener` after a message was stored in the inbox or the peer's state changed. Returns a
 * function that removes `listener`.
 */
export function onArrival(listener: () => void): () => void {
  const subscription = nativeModule.addListener('onArrival', () => listener());
  return () => subscription.remove();
}

export function getStatus(): Promise<LinkStatus> {
  return nativeModule.getStatus();
}

/** `listener` can receive the same status twice. Returns a function that removes it. */
export function onStatusChange(listener: (status: LinkStatus) => void): () => void {
  const subscription = nativeModule.addListener('onStatusChange', ({ status }) => listener(status));
  return () => subscription.remove();
}
