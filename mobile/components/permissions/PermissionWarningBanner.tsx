import { useRouter } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { useAccount } from '../../hooks/useServices';
import { playHaptic } from '../../utils/haptics';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

export function PermissionWarningBanner(): ReactElement | null {
  const { t } = useTranslation();
  const router = useRouter();
  const { permissionMonitor } = useAccount();
  const { warning } = useStore(permissionMonitor.store);

  useEffect(() => {
    if (warning) playHaptic('error');
  }, [warning]);

  if (!warning) return null;

  const { id, siteName, ownerName } = warning.permission;
  return (
    <Notice
      icon="warning-outline"
      title={t(`permissions.hunt.warningTitles.${warning.reason}`)}
      message={t('permissions.hunt.liveWarning', { siteName, ownerName })}
    >
      <View className="flex-row flex-wrap gap-2">
        <Button
          size="compact"
          label={t('permissions.hunt.dismiss')}
          onPress={permissionMonitor.dismissWarning}
        />
        <Button
          size="compact"
          variant="secondary"
          label={t('permissions.answers.view')}
          onPress={() => router.navigate(`/permissions/${id}`)}
        />
      </View>
    </Notice>
  );
}
