import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';

import { WelcomePage } from '../../../components/account/onboarding/WelcomePage';
import { Screen } from '../../../components/layout/Screen';
import { useOnboardingStatus } from '../../../hooks/account/useOnboarding';

export default function OnboardingScreen(): ReactElement {
  const status = useOnboardingStatus();

  if (status === 'loading') return <Screen />;
  if (status === 'completed') return <Redirect href="/sign-in" />;
  return <WelcomePage />;
}
