import {
  ApiError,
  type Session,
  type SignInIntent,
  type SignInProof,
  type User,
} from '@furrow/core';
import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ServiceAdapters } from '../../../adapters/adapters';
import type { ErrorLog } from '../../diagnostics/errorLog';
import type { Account } from '../../openAccount';
import { createDeviceState } from '../../storage/storedState';
import type { OnboardingService } from '../onboardingService';
import type { SessionService } from '../session/sessionService';
import {
  linkGoogleAccount,
  requestAccountDeletion,
  requestMagicLink,
  requestSession,
} from './authApi';
import { getSignInProblem, type SignInProblem } from './signInFailure';

export interface LinkRequest {
  email: string;
  intent: SignInIntent;
}

/** `unconfirmed`: the session would replace another user's, or came from an unrequested link. */
export type SignInAttempt =
  | { status: 'pending' | 'signedIn' }
  | { status: 'unconfirmed'; session: Session }
  | { status: 'accountDeleted'; proof: SignInProof; restorableUntil: string }
  | { status: 'linkRequired'; linkRequest: LinkRequest }
  | { status: 'failed'; proof: SignInProof; intent: SignInIntent; problem: SignInProblem };

interface AuthState {
  attempt: SignInAttempt | null;
  /** The last link that was mailed since launch. */
  linkRequest: LinkRequest | null;
  /** Set from the deletion of an account until the next sign-in. */
  restorableUntil: string | null;
}

/** Attempts run one at a time. The server's refusals are reported in `store`, not thrown. */
export interface AuthService {
  store: StoreApi<AuthState>;
  /** `email` is the output of `emailSchema`. Rejects with an `ApiError`. */
  sendLink(email: string, intent: SignInIntent): Promise<void>;
  /** Submits a mailed link's `token` with the intent that the last link was requested with. */
  openLink(token: string): Promise<void>;
  submitProof(proof: SignInProof, intent: SignInIntent): Promise<void>;
  /** Starts the session of an `unconfirmed` attempt. Erases a purged account that it replaces. */
  confirmAttempt(): Promise<void>;
  /** Clears the attempt, and revokes its session if it is `unconfirmed`. */
  discardAttempt(): Promise<void>;
  /** Erases the phone's copy only after the server has confirmed the deletion. */
  deleteAccount(): Promise<void>;
}

interface AuthDependencies {
  errorLog: ErrorLog;
  onboardingService: OnboardingService;
  sessionService: SessionService;
}

/** An address passes to a new account only after its earlier account is purged. */
export function isPurgedAccountReplaced(user: User, nextUser: User): boolean {
  return user.email !== null && user.email === nextUser.email && user.id !== nextUser.id;
}

/** A restored account would resume a hunt that the server holds as unfinished. */
async function finishHuntOnServer({ recordingService, syncService }: Account): Promise<void> {
  if (recordingService.store.getState().huntId === null) return;
  // When the server is unreachable the deletion fails too, and must leave the hunt recording.
  const failureCode = await syncService.syncRecords();
  if (failureCode) return;
  await recordingService.endActiveHunt();
  await syncService.syncRecordsAndMedia();
}

export function createAuthService(
  { apiClient, keyValueStore }: ServiceAdapters,
  { errorLog, onboardingService, sessionService }: AuthDependencies,
): AuthService {
  const store = createStore<AuthState>(() => ({
    attempt: null,
    linkRequest: null,
    restorableUntil: null,
  }));
  // Stored, because the system can kill the app while the user reads the mail.
  const storedLinkRequest = createDeviceState(keyValueStore, 'linkRequest');
  const mutex = new Mutex();
  /** Google's proofs that were answered with `email_unconfirmed`. */
  const refusedProofsByEmail = new Map<string | null, SignInProof>();

  /** A `token` that this phone did not request may sign in to the account of the link's sender. */
  async function needsConfirmation({ user }: Session, proof: SignInProof): Promise<boolean> {
    const account = await sessionService.loadAccount();
    if (account) return account.userId !== user.id;
    if (proof.provider !== 'email') return false;
    return (await storedLinkRequest.loadState())?.email !== user.email;
  }

  /** After a failure or a relaunch, the next sign-in with Google asks for a mailed link again. */
  async function linkRefusedProof(session: Session): Promise<void> {
    const proof = refusedProofsByEmail.get(session.user.email);
    refusedProofsByEmail.clear();
    if (!proof) return;
    await linkGoogleAccount(apiClient, session, proof).catch((error: unknown) =>
      errorLog.logError('linkGoogleAccount', error),
    );
  }

  async function startSession(session: Session): Promise<void> {
    await onboardingService.completeOnboarding();
    await storedLinkRequest.writeState(null);
    await sessionService.startSession(session);
    store.setState({ attempt: { status: 'signedIn' }, linkRequest: null, restorableUntil: null });
    await linkRefusedProof(session);
  }

  async function replaceAttempt(nextAttempt: SignInAttempt | null): Promise<void> {
    const { attempt } = store.getState();
    store.setState({ attempt: nextAttempt });
    if (attempt?.status === 'unconfirmed') await sessionService.discardSession(attempt.session);
  }

  function buildRefusal(error: unknown, proof: SignInProof, intent: SignInIntent): SignInAttempt {
    const { restorableUntil, email } = error instanceof ApiError ? error.details : {};
    if (email) return { status: 'linkRequired', linkRequest: { email, intent } };
    if (restorableUntil) return { status: 'accountDeleted', proof, restorableUntil };
    const problem = getSignInProblem(error);
    if (problem.failure === 'unknown') errorLog.logError('submitProof', error);
    return { status: 'failed', proof, intent, problem };
  }

  async function runAttempt(proof: SignInProof, requestedIntent?: SignInIntent): Promise<void> {
    let intent: SignInIntent = 'signIn';
    try {
      await replaceAttempt({ status: 'pending' });
      intent = requestedIntent ?? (await storedLinkRequest.loadState())?.intent ?? intent;
      const session = await requestSession(apiClient, proof, intent);
      if (await needsConfirmation(session, proof)) {
        store.setState({ attempt: { status: 'unconfirmed', session } });
      } else {
        await startSession(session);
      }
    } catch (error) {
      const attempt = buildRefusal(error, proof, intent);
      if (attempt.status === 'linkRequired') {
        refusedProofsByEmail.set(attempt.linkRequest.email, proof);
      }
      store.setState({ attempt });
    }
  }

  /** `attempt` is non-null as soon as this returns, so a screen can open on it at once. */
  function enqueueAttempt(proof: SignInProof, intent?: SignInIntent): Promise<void> {
    store.setState(({ attempt }) => ({ attempt: attempt ?? { status: 'pending' } }));
    return mutex.runExclusive(() => runAttempt(proof, intent));
  }

  return {
    store,
    openLink: (token) => enqueueAttempt({ provider: 'email', token }),
    submitProof: enqueueAttempt,
    discardAttempt: () => mutex.runExclusive(() => replaceAttempt(null)),

    confirmAttempt: () =>
      mutex.runExclusive(async () => {
        const { attempt } = store.getState();
        if (attempt?.status !== 'unconfirmed') return;
        const { user } = sessionService.store.getState();
        await startSession(attempt.session);
        if (user && isPurgedAccountReplaced(user, attempt.session.user)) {
          await sessionService.eraseAccount(user.id);
        }
      }),

    async sendLink(email, intent) {
      await requestMagicLink(apiClient, email, intent);
      const linkRequest = { email, intent };
      await storedLinkRequest.writeState(linkRequest);
      store.setState({ linkRequest });
    },

    async deleteAccount() {
      const account = await sessionService.loadAccount();
      if (!account) throw new Error('Cannot delete the account: no user is signed in');
      await finishHuntOnServer(account);
      const { restorableUntil } = await requestAccountDeletion(account.apiClient);
      store.setState({ restorableUntil });
      // Runs before `eraseAccount`, which removes the secrets of the contributions' ids.
      await account.contributionService.deleteContributions();
      await sessionService.eraseAccount(account.userId);
    },
  };
}
