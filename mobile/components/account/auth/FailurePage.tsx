import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../../hooks/useServices';
import { useSession } from '../../../hooks/useSession';
import type { SignInAttempt } from '../../../services/account/auth/authService';
import type { SignInFailure } from '../../../services/account/auth/signInFailure';
import { describeProblem, getAccountName } from '../../../utils/account/authTexts';
import { Button } from '../../ui/Button';
import { OutcomePage, type OutcomeIllustration } from './OutcomePage';

interface FailureLayout {
  illustration: OutcomeIllustration;
  /** The action that submits the same `SignInProof` again. Undefined when no retry can succeed. */
  recovery?: 'retry' | 'createAccount';
}

const LAYOUT_BY_FAILURE: Record<SignInFailure, FailureLayout> = {
  offline: { illustration: 'offline', recovery: 'retry' },
  linkExpired: { illustration: 'link' },
  linkUsed: { illustration: 'link' },
  linkInvalid: { illustration: 'link' },
  providerRefused: { illustration: 'account' },
  accountNotFound: { illustration: 'notFound', recovery: 'createAccount' },
  rateLimited: { illustration: 'error', recovery: 'retry' },
  unknown: { illustration: 'error', recovery: 'retry' },
};

interface FailurePageProps {
  attempt: Extract<SignInAttempt, { status: 'failed' }>;
  onBack: () => void;
}

export function FailurePage({ attempt, onBack }: FailurePageProps): ReactElement {
  const { t } = useTranslation();
  const { authService } = useServices();
  const session = useSession();
  const { illustration, recovery } = LAYOUT_BY_FAILURE[attempt.problem.failure];
  const { title, message } = describeProblem(attempt.problem);
  const signedInMessage =
    session.status === 'signedIn' && !recovery
      ? t('account.auth.verify.stillSignedIn', { name: getAccountName(session.user) })
      : null;

  return (
    <OutcomePage
      illustration={illustration}
      title={title}
      message={signedInMessage ?? message}
      onBack={onBack}
    >
      {recovery === 'retry' && (
        <Button
          label={t('common.tryAgain')}
          onPress={() => authService.submitProof(attempt.proof, attempt.intent)}
        />
      )}
      {recovery === 'createAccount' && (
        <Button
          label={t('account.auth.verify.createAccount')}
          onPress={() => authService.submitProof(attempt.proof, 'signIn')}
        />
      )}
      <Button
        label={t(
          session.status === 'signedIn'
            ? 'account.auth.verify.backToApp'
            : 'account.auth.verify.backToSignIn',
        )}
        variant={recovery ? 'text' : 'primary'}
        onPress={onBack}
      />
    </OutcomePage>
  );
}
