import type { OfflineArea } from '@furrow/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useAccount, useAdapters } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';

export function DownloadFailure({ area }: { area: OfflineArea }): ReactElement {
  const { t } = useTranslation();
  const { connectivity } = useAdapters();
  const { offlineAreaService } = useAccount();
  const { showToast } = useToast();
  const [retryDownload] = useAsyncAction('retryOfflineArea', async () => {
    if (await connectivity.isOnline()) await offlineAreaService.retryDownload(area.id);
    else showToast({ kind: 'info', message: t('offline.stillOffline') });
  });

  return (
    <View className="gap-3">
      <Text role="alert" variant="footnote" color="foreground">
        {t('offline.failure')}
      </Text>
      <Button
        icon="refresh"
        size="compact"
        label={t('common.tryAgain')}
        accessibilityLabel={t('offline.retryLabel', { name: area.name })}
        onPress={retryDownload}
      />
    </View>
  );
}
