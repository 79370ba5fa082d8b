import type { Session, User } from '@furrow/core';
import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import type { ServiceAdapters } from '../../../adapters/adapters';
import type { ErrorLog } from '../../diagnostics/errorLog';
import type { Account } from '../../openAccount';
import { createDeviceState } from '../../storage/storedState';
import { createAccountEraser } from './accountEraser';
import { createTokenRevoker } from './tokenRevoker';

/** `expired`: the user has no valid token. The account stays open, so a hunt keeps recording. */
export type SessionState =
  | { status: 'loading' | 'signedOut'; user: null; account: null }
  | { status: 'signedIn'; user: User; account: Account }
  | {
      status: 'expired';
      user: User;
      account: Account;
      /** Null unless the account is deleted. It is in the past once the account is purged. */
      restorableUntil: string | null;
    };

export interface SessionService {
  store: StoreApi<SessionState>;
  /**
   * Opens the stored user's account on the first call, and resolves to the open account on every
   * call. A storage error rejects, and the next call tries again.
   */
  loadAccount(): Promise<Account | null>;
  /** Signs the current user out first when `session` belongs to another. */
  startSession(session: Session): Promise<Account>;
  /** Revokes a session that was never started. */
  discardSession(session: Session): Promise<void>;
  /** Reports that the server refused the current token. Never rejects. */
  expireSession(restorableUntil?: string): Promise<void>;
  /** Stores the server's copy of the current user, and ignores any other user. Never rejects. */
  updateUser(user: User): Promise<void>;
  /** Finishes the hunt and revokes the session. The user's data stays on the phone. */
  endSession(): Promise<void>;
  /** Ends the session of `userId` and erases its data, at the next launch if that fails now. */
  eraseAccount(userId: string): Promise<void>;
}

export function createSessionService(
  adapters: ServiceAdapters,
  errorLog: ErrorLog,
  openAccount: (userId: string) => Promise<Account>,
): SessionService {
  const { keyValueStore, tokenStore } = adapters;
  const store = createStore<SessionState>(() => ({ status: 'loading', user: null, account: null }));
  const storedUser = createDeviceState(keyValueStore, 'currentUser');
  const storedDeadline = createDeviceState(keyValueStore, 'restorableUntil');
  const eraser = createAccountEraser(adapters);
  const revoker = createTokenRevoker(adapters, errorLog);
  const mutex = new Mutex();
  let currentToken: string | null = null;

  function runLoggedTask(operation: string, task: () => Promise<void>): Promise<void> {
    return mutex.runExclusive(task).catch((error: unknown) => errorLog.logError(operation, error));
  }

  async function revokeCurrentToken(): Promise<void> {
    if (currentToken) await revoker.enqueueToken(currentToken);
    await tokenStore.deleteToken();
    currentToken = null;
  }

  /** Also runs at a launch without a user, because the iOS keychain outlives an installation. */
  async function enterSignedOutState(): Promise<void> {
    store.setState({ status: 'signedOut', user: null, account: null });
    await revokeCurrentToken().catch((error: unknown) => errorLog.logError('revokeToken', error));
  }

  function updateUser(user: User): Promise<void> {
    return runLoggedTask('updateUser', async () => {
      const state = store.getState();
      if (state.user?.id !== user.id || shallow(state.user, user)) return;
      await storedUser.writeState(user);
      store.setState({ user });
    });
  }

  /** Each pull and each billing status carries the server's copy of the user. */
  async function openObservedAccount(userId: string): Promise<Account> {
    const account = await openAccount(userId);
    account.syncService.onSyncSuccess((user) => void updateUser(user));
    account.billingService.store.subscribe(({ status }, previousState) => {
      if (status && status !== previousState.status) void updateUser(status.user);
    });
    return account;
  }

  async function restoreSession(): Promise<void> {
    await eraser.runScheduledErasure();
    const user = await storedUser.loadState();
    // An unreadable keychain must not lock the user's data or stop a recording.
    currentToken = await tokenStore.readToken().catch((error: unknown) => {
      errorLog.logError('readToken', error);
      return null;
    });
    void revoker.revokeQueuedTokens();
    if (!user) return enterSignedOutState();
    const restorableUntil = await storedDeadline.loadState();
    const account = await openObservedAccount(user.id);
    if (currentToken && !restorableUntil)
      return store.setState({ status: 'signedIn', user, account });
    store.setState({ status: 'expired', user, account, restorableUntil });
    // The 401 of this request reports whether another phone has restored the account.
    if (restorableUntil) void account.syncService.syncRecords();
  }

  /** The steps that can fail come first, so a failure leaves the account open. */
  async function endSession(): Promise<void> {
    const { account } = store.getState();
    if (!account) return;
    await account.recordingService.endActiveHunt();
    await storedUser.writeState(null);
    await account.closeAccount();
    await enterSignedOutState();
  }

  async function startSession({ sessionToken, user }: Session): Promise<Account> {
    if (store.getState().user?.id !== user.id) await endSession();
    await eraser.runScheduledErasure();
    // A crash between these writes must not pair one user's token with another's records.
    if (currentToken !== sessionToken) await revokeCurrentToken();
    await storedDeadline.updateState(() => null);
    await storedUser.writeState(user);
    await tokenStore.writeToken(sessionToken);
    currentToken = sessionToken;
    const account = store.getState().account ?? (await openObservedAccount(user.id));
    store.setState({ status: 'signedIn', user, account });
    return account;
  }

  async function expireSession(restorableUntil: string | null): Promise<void> {
    const { user, account } = store.getState();
    if (!account) return;
    store.setState({ status: 'expired', user, account, restorableUntil });
    // The token of a deleted account is kept for the request in `restoreSession`.
    if (!restorableUntil) {
      currentToken = null;
      await tokenStore.deleteToken();
    } else if (restorableUntil !== (await storedDeadline.loadState())) {
      await account.contributionService.deleteContributions();
    }
    await storedDeadline.updateState(() => restorableUntil);
  }

  return {
    store,
    updateUser,
    startSession: (session) => mutex.runExclusive(() => startSession(session)),
    discardSession: ({ sessionToken }) => revoker.enqueueToken(sessionToken),
    endSession: () => mutex.runExclusive(endSession),

    loadAccount: () =>
      mutex.runExclusive(async () => {
        if (store.getState().status === 'loading') await restoreSession();
        return store.getState().account;
      }),

    expireSession(restorableUntil) {
      const refusedToken = currentToken;
      return runLoggedTask('expireSession', async () => {
        if (currentToken && currentToken === refusedToken)
          await expireSession(restorableUntil ?? null);
      });
    },

    eraseAccount: (userId) =>
      mutex.runExclusive(async () => {
        if (store.getState().user?.id === userId) await endSession();
        await eraser.scheduleErasure(userId);
        await eraser
          .runScheduledErasure()
          .catch((error: unknown) => errorLog.logError('eraseAccount', error));
      }),
  };
}
