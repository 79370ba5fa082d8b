import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Logo } from '../illustrations/Logo';
import { Text } from '../ui/Text';

export function BrandFooter(): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="mt-auto items-center gap-1 pt-6">
      <Logo size={40} />
      <Text variant="bodyBold">{t('common.appName')}</Text>
      <Text variant="caption" className="max-w-60 text-center">
        {t('more.privacyPromise')}
      </Text>
    </View>
  );
}
