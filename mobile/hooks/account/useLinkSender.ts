import { useState } from 'react';

import type { LinkRequest } from '../../services/account/auth/authService';
import { getSignInProblem, type SignInProblem } from '../../services/account/auth/signInFailure';
import { useAsyncAction } from '../useAsyncAction';
import { useServices } from '../useServices';

interface LinkSender {
  sendLink: (request: LinkRequest) => Promise<void>;
  isSending: boolean;
  /** Why the last link was not sent. */
  problem: SignInProblem | null;
}

export function useLinkSender(onSent: () => void): LinkSender {
  const { authService, errorLog } = useServices();
  const [problem, setProblem] = useState<SignInProblem | null>(null);

  const [sendLink, isSending] = useAsyncAction('sendLink', async (request: LinkRequest) => {
    setProblem(null);
    try {
      await authService.sendLink(request.email, request.intent);
      onSent();
    } catch (error) {
      errorLog.logError('sendLink', error);
      setProblem(getSignInProblem(error));
    }
  });

  return { sendLink, isSending, problem };
}
