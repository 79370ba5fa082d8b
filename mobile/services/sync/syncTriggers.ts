import { Mutex } from 'async-mutex';

import type { ServiceAdapters } from '../../adapters/adapters';
import type { SessionService } from '../account/session/sessionService';
import type { ErrorLog } from '../diagnostics/errorLog';

/** Starts a sync at launch and after each sign-in, including the one that follows a 401. */
export function syncOnSignIn(sessionService: SessionService): void {
  sessionService.store.subscribe(({ status, account }) => {
    if (status === 'signedIn') void account.syncService.syncRecords();
  });
}

/**
 * Starts a sync for each push message. The app is registered only while it is signed in and in
 * the foreground, so a hunt that records in the background does not keep the radio on.
 */
export function syncOnPush(
  { device, push, tokenStore }: ServiceAdapters,
  errorLog: ErrorLog,
  sessionService: SessionService,
): void {
  const mutex = new Mutex();
  let registeredToken: string | null = null;
  let unregister: (() => void) | null = null;

  async function updateRegistration(): Promise<void> {
    const isActive =
      sessionService.store.getState().status === 'signedIn' && device.isInForeground();
    const sessionToken = isActive ? await tokenStore.readToken() : null;
    if (sessionToken === registeredToken) return;
    unregister?.();
    unregister = sessionToken === null ? null : push.register(sessionToken);
    registeredToken = sessionToken;
  }

  function enqueueUpdate(): void {
    mutex
      .runExclusive(updateRegistration)
      .catch((error: unknown) => errorLog.logError('registerPush', error));
  }

  sessionService.store.subscribe(enqueueUpdate);
  device.onForegroundChange(enqueueUpdate);
  push.onMessage(() => void sessionService.store.getState().account?.syncService.syncRecords());
}
