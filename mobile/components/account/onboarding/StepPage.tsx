import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useOnboardingStep } from '../../../hooks/account/useOnboarding';
import type { OnboardingStep } from '../../../services/account/onboardingService';
import { CameraScene } from '../../illustrations/CameraScene';
import { LocationScene, PrivacyScene } from '../../illustrations/FieldScenes';
import { PocketScene } from '../../illustrations/PocketScene';
import { Button } from '../../ui/Button';
import { OnboardingPage } from './OnboardingPage';
import { StepHeader } from './StepHeader';

const STEP_PAGES = {
  privacy: { tone: 'success', Scene: PrivacyScene, isSkippable: false },
  location: { tone: 'info', Scene: LocationScene, isSkippable: true },
  background: { tone: 'flag', Scene: PocketScene, isSkippable: true },
  camera: { tone: 'accent', Scene: CameraScene, isSkippable: true },
} as const;

export function StepPage({ step }: { step: OnboardingStep }): ReactElement {
  const { t } = useTranslation();
  const { acceptStep, skipStep, isAccepting } = useOnboardingStep(step);
  const { tone, Scene, isSkippable } = STEP_PAGES[step];

  return (
    <OnboardingPage
      header={<StepHeader step={step} />}
      tone={tone}
      scene={<Scene />}
      title={t(`account.onboarding.${step}.title`)}
      message={t(`account.onboarding.${step}.message`)}
    >
      <Button
        label={t(`account.onboarding.${step}.action`)}
        isLoading={isAccepting}
        onPress={acceptStep}
      />
      {isSkippable && (
        <Button
          label={t('account.onboarding.skip')}
          variant="text"
          isDisabled={isAccepting}
          onPress={skipStep}
        />
      )}
    </OnboardingPage>
  );
}
