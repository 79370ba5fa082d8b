import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import type { SessionState } from '../services/account/session/sessionService';
import { useAppFonts } from './useAppFonts';
import { useServices } from './useServices';
import { useSession } from './useSession';

interface AppStartup {
  status: SessionState['status'] | 'failed';
  isRetrying: boolean;
  retryStartup: () => void;
}

/** Loads the fonts and the stored account, and hides the splash screen once both have settled. */
export function useAppStartup(): AppStartup {
  const { sessionService, errorLog } = useServices();
  const session = useSession();
  const areFontsReady = useAppFonts();
  const [attemptCount, setAttemptCount] = useState(1);
  const [failureCount, setFailureCount] = useState(0);

  const hasFailed = session.status === 'loading' && failureCount > 0;
  const accountStatus = hasFailed ? 'failed' : session.status;
  const status = areFontsReady ? accountStatus : 'loading';

  useEffect(() => {
    sessionService.loadAccount().catch((error: unknown) => {
      errorLog.logError('Load account', error);
      setFailureCount(attemptCount);
    });
  }, [attemptCount, errorLog, sessionService]);

  useEffect(() => {
    if (status !== 'loading') SplashScreen.hide();
  }, [status]);

  return {
    status,
    isRetrying: attemptCount > failureCount,
    retryStartup: () => setAttemptCount(failureCount + 1),
  };
}
