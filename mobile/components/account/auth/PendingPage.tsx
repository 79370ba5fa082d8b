import { COLORS } from '@furrow/theme';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { Logo } from '../../illustrations/Logo';
import { Screen } from '../../layout/Screen';
import { Text } from '../../ui/Text';

export function PendingPage(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen glowTone="accent">
      <View className="flex-1 items-center justify-center gap-4 px-6 pb-16">
        <Logo size={88} />
        <Text role="status" aria-live="polite" variant="heading" className="text-center">
          {t('account.auth.verify.pending')}
        </Text>
        <ActivityIndicator aria-hidden color={COLORS.accent} />
      </View>
    </Screen>
  );
}
