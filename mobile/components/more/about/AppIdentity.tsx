import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAdapters } from '../../../hooks/useServices';
import { Logo } from '../../illustrations/Logo';
import { Text } from '../../ui/Text';

export function AppIdentity(): ReactElement {
  const { t } = useTranslation();
  const { appVersion } = useAdapters().device.getDeviceInfo();

  return (
    <View className="items-center pb-2 pt-4">
      <Logo size={88} />
      <Text variant="largeTitle" className="pt-2">
        {t('common.appName')}
      </Text>
      <Text variant="footnote">{t('more.about.version', { appVersion })}</Text>
    </View>
  );
}
