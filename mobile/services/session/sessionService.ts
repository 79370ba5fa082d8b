import { userSchema, type Session, type User } from '@furrow/core';
import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ServiceAdapters } from '../../adapters/adapters';
import type { Account } from '../openAccount';
import { checkFormatVersion } from '../storage/formatVersion';
import { createStoredValue } from '../storage/storedValue';

export type SessionState =
  | { status: 'loading' | 'signedOut'; user: null; account: null }
  | { status: 'signedIn'; user: User; account: Account };

export interface SessionService {
  store: StoreApi<SessionState>;
  /**
   * Opens the stored user's account on the first call, and resolves to the open account on every
   * call. A storage error rejects, and the next call tries again.
   */
  loadAccount(): Promise<Account | null>;
  /** Closes the open account first when `session` belongs to another user. */
  startSession(session: Session): Promise<Account>;
}

export function createSessionService(
  { keyValueStore, tokenStore }: ServiceAdapters,
  openAccount: (userId: string) => Promise<Account>,
): SessionService {
  const store = createStore<SessionState>(() => ({ status: 'loading', user: null, account: null }));
  const storedUser = createStoredValue(keyValueStore, 'currentUser', userSchema);
  const mutex = new Mutex();

  async function restoreSession(): Promise<void> {
    await checkFormatVersion(keyValueStore);
    const user = await storedUser.readValue();
    if (user) {
      store.setState({ status: 'signedIn', user, account: await openAccount(user.id) });
    } else {
      store.setState({ status: 'signedOut' });
    }
  }

  return {
    store,

    loadAccount: () =>
      mutex.runExclusive(async () => {
        if (store.getState().status === 'loading') await restoreSession();
        return store.getState().account;
      }),

    startSession: ({ sessionToken, user }) =>
      mutex.runExclusive(async () => {
        const previousAccount = store.getState().account;
        if (previousAccount && previousAccount.userId !== user.id) {
          await previousAccount.closeAccount();
          store.setState({ status: 'signedOut', user: null, account: null });
        }
        // A crash between these writes must not pair one user's token with another's records.
        await tokenStore.deleteToken();
        await storedUser.writeValue(user);
        await tokenStore.writeToken(sessionToken);
        const account = store.getState().account ?? (await openAccount(user.id));
        store.setState({ status: 'signedIn', user, account });
        return account;
      }),
  };
}
