import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useGoBack } from '../../../hooks/useGoBack';
import { ONBOARDING_STEPS, type OnboardingStep } from '../../../services/account/onboardingService';
import { IconButton } from '../../ui/IconButton';
import { mergeClasses } from '../../ui/mergeClasses';

export function StepHeader({ step }: { step: OnboardingStep }): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const stepNumber = ONBOARDING_STEPS.indexOf(step) + 1;

  return (
    <View className="min-h-14 flex-row items-center pl-1 pr-[52px]">
      <IconButton icon="chevron-back" iconSize={24} label={t('common.back')} onPress={goBack} />
      <View
        accessible
        role="progressbar"
        aria-label={t('account.onboarding.progress', {
          stepNumber,
          stepCount: ONBOARDING_STEPS.length,
        })}
        className="flex-1 flex-row justify-center gap-1"
      >
        {ONBOARDING_STEPS.map((name, index) => (
          <View
            key={name}
            className={mergeClasses(
              'h-1 w-9 rounded-full bg-white/20',
              index < stepNumber && 'bg-primary',
            )}
          />
        ))}
      </View>
    </View>
  );
}
