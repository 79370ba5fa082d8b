import type { ReactElement } from 'react';

import type { SignInProblem } from '../../../services/account/auth/signInFailure';
import { describeProblem } from '../../../utils/account/authTexts';
import { Notice } from '../../ui/Notice';

export function ProblemNotice({ problem }: { problem: SignInProblem }): ReactElement {
  const icon = problem.failure === 'offline' ? 'cloud-offline-outline' : 'alert-circle-outline';
  return <Notice tone="error" icon={icon} {...describeProblem(problem)} />;
}
