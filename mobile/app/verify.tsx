import type { ReactElement } from 'react';

import { ConfirmAccountPage } from '../components/account/auth/ConfirmAccountPage';
import { ConfirmEmailPage } from '../components/account/auth/ConfirmEmailPage';
import { DeletedAccountPage } from '../components/account/auth/DeletedAccountPage';
import { FailurePage } from '../components/account/auth/FailurePage';
import { PendingPage } from '../components/account/auth/PendingPage';
import { useSignInAttempt } from '../hooks/account/useSignInAttempt';

/** Outside both route groups, because a link can arrive whether or not a user is signed in. */
export default function VerifyScreen(): ReactElement {
  const { attempt, leaveScreen } = useSignInAttempt();

  switch (attempt?.status) {
    case 'unconfirmed':
      return <ConfirmAccountPage nextUser={attempt.session.user} onBack={leaveScreen} />;
    case 'accountDeleted':
      return <DeletedAccountPage attempt={attempt} onBack={leaveScreen} />;
    case 'linkRequired':
      return <ConfirmEmailPage linkRequest={attempt.linkRequest} onBack={leaveScreen} />;
    case 'failed':
      return <FailurePage attempt={attempt} onBack={leaveScreen} />;
    default:
      return <PendingPage />;
  }
}
