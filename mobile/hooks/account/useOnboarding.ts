import { useRouter } from 'expo-router';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { OnboardingStep } from '../../services/account/onboardingService';
import { useAsyncAction } from '../useAsyncAction';
import { useServices } from '../useServices';

type OnboardingStatus = 'loading' | 'pending' | 'completed';

interface OnboardingStepActions {
  acceptStep: () => void;
  skipStep: () => void;
  isAccepting: boolean;
}

export function useOnboardingStatus(): OnboardingStatus {
  const { errorLog, onboardingService } = useServices();
  const [status, setStatus] = useState<OnboardingStatus>('loading');

  useEffect(() => {
    onboardingService
      .isCompleted()
      .then((isCompleted) => setStatus(isCompleted ? 'completed' : 'pending'))
      .catch((error: unknown) => {
        errorLog.logError('readOnboardingStatus', error);
        setStatus('pending');
      });
  }, [errorLog, onboardingService]);

  return status;
}

/** Each step is a stack screen, so the back gesture and Android's back button return one step. */
export function useOnboardingStep(step: OnboardingStep): OnboardingStepActions {
  const { t } = useTranslation();
  const router = useRouter();
  const { onboardingService } = useServices();

  const [finishStep] = useAsyncAction('finishOnboardingStep', async () => {
    const nextStep = await onboardingService.finishStep(step);
    if (nextStep) {
      router.navigate(`/onboarding/${nextStep}`);
      return;
    }
    if (router.canDismiss()) router.dismissAll();
    router.replace('/sign-in');
  });

  const [acceptStep, isAccepting] = useAsyncAction(
    'requestSystemPermission',
    async () => {
      await onboardingService.requestPermission(step);
      await finishStep();
    },
    t('account.onboarding.requestFailed'),
  );

  return { acceptStep, skipStep: finishStep, isAccepting };
}
