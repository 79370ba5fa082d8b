import type { SessionService } from '../account/session/sessionService';

/** Starts a sync at launch and after each sign-in, including the one that follows a 401. */
export function syncOnSignIn(sessionService: SessionService): void {
  sessionService.store.subscribe(({ status, account }) => {
    if (status === 'signedIn') void account.syncService.syncRecords();
  });
}
