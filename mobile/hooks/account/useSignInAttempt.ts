import { useLocalSearchParams, useRouter } from 'expo-router';
import { useCallback, useEffect } from 'react';
import { useStore } from 'zustand';

import type { SignInAttempt } from '../../services/account/auth/authService';
import { useServices } from '../useServices';

interface VerifyScreenState {
  attempt: SignInAttempt | null;
  leaveScreen: () => void;
}

/** Submits the route's `token`. Without one, it follows the attempt that is already running. */
export function useSignInAttempt(): VerifyScreenState {
  const router = useRouter();
  const { token } = useLocalSearchParams<{ token?: string }>();
  const { authService, errorLog, sessionService } = useServices();
  const attempt = useStore(authService.store, (state) => state.attempt);
  const isSignedIn = attempt?.status === 'signedIn';
  const hasNoProof = !attempt && !token;

  const leaveScreen = useCallback(() => {
    // After a cold start there is no history, and only one of the two route groups is available.
    if (router.canGoBack()) router.back();
    else
      router.replace(sessionService.store.getState().status === 'signedIn' ? '/' : '/onboarding');
  }, [router, sessionService]);

  useEffect(() => {
    if (token) void authService.openLink(token);
    return () => {
      authService.discardAttempt().catch((error) => errorLog.logError('discardAttempt', error));
    };
  }, [authService, errorLog, token]);

  useEffect(() => {
    if (isSignedIn) router.dismissTo('/');
    if (hasNoProof) leaveScreen();
  }, [hasNoProof, isSignedIn, leaveScreen, router]);

  return { attempt, leaveScreen };
}
