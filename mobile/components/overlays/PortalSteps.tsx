import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAdapters } from '../../hooks/useServices';
import { useSession } from '../../hooks/useSession';
import { Text } from '../ui/Text';

const STEPS = ['signIn', 'align', 'hunt'] as const;

/** Displays `email`, because a user of Apple's Hide My Email does not know that relay address. */
function SignInDetails(): ReactElement {
  const { t } = useTranslation();
  const { portalUrl } = useAdapters();
  const email = useSession().user?.email;

  return (
    <>
      <Text selectable variant="labelBold" color="accent">
        {portalUrl.replace(/^https?:\/\//, '')}
      </Text>
      <Text selectable variant="footnote" color={email ? 'secondary' : 'warning'}>
        {email ? t('overlays.portal.signInAs', { email }) : t('overlays.portal.noEmail')}
      </Text>
    </>
  );
}

export function PortalSteps(): ReactElement {
  const { t } = useTranslation();

  return (
    <View className="gap-4 rounded-tile bg-surface p-4">
      {STEPS.map((step, index) => (
        <View key={step} className="flex-row gap-3">
          <View className="h-7 w-7 items-center justify-center rounded-full bg-accent">
            <Text variant="labelBold" color="background" maxFontSizeMultiplier={1.3}>
              {index + 1}
            </Text>
          </View>
          <View className="flex-1 gap-0.5 pt-0.5">
            <Text variant="bodyBold">{t(`overlays.portal.steps.${step}.title`)}</Text>
            <Text variant="footnote">{t(`overlays.portal.steps.${step}.message`)}</Text>
            {step === 'signIn' && <SignInDetails />}
          </View>
        </View>
      ))}
    </View>
  );
}
