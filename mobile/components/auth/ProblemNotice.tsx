import type { ReactElement } from 'react';

import { describeProblem } from '../../services/auth/authTexts';
import type { SignInProblem } from '../../services/auth/signInFailure';
import { Notice } from '../ui/Notice';

export function ProblemNotice({ problem }: { problem: SignInProblem }): ReactElement {
  const icon = problem.failure === 'offline' ? 'cloud-offline-outline' : 'alert-circle-outline';
  return <Notice tone="error" icon={icon} {...describeProblem(problem)} />;
}
