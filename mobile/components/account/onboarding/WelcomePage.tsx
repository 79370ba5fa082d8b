import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { WelcomeScene } from '../../illustrations/FieldScenes';
import { Logo } from '../../illustrations/Logo';
import { Button } from '../../ui/Button';
import { Text } from '../../ui/Text';
import { OnboardingPage } from './OnboardingPage';

export function WelcomePage(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();

  return (
    <OnboardingPage
      header={
        <View className="mt-2 min-h-14 flex-row items-center justify-center gap-2">
          <Logo size={34} />
          <Text variant="title">{t('common.appName')}</Text>
        </View>
      }
      tone="accent"
      scene={<WelcomeScene />}
      title={t('account.onboarding.welcome.title')}
      message={t('account.onboarding.welcome.message')}
    >
      <Button
        label={t('account.onboarding.welcome.action')}
        onPress={() => router.navigate('/onboarding/privacy')}
      />
    </OnboardingPage>
  );
}
