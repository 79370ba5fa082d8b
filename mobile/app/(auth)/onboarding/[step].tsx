import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { StepPage } from '../../../components/account/onboarding/StepPage';
import { ONBOARDING_STEPS } from '../../../services/account/onboardingService';

export default function OnboardingStepScreen(): ReactElement {
  const params = useLocalSearchParams<{ step: string }>();
  const step = ONBOARDING_STEPS.find((name) => name === params.step);

  return step ? <StepPage step={step} /> : <Redirect href="/onboarding" />;
}
