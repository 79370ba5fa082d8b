import type { OfflineArea } from '@furrow/core';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { GlowCard } from '../ui/GlowCard';
import { IconButton } from '../ui/IconButton';
import { StatusPill } from '../ui/StatusPill';
import { Text } from '../ui/Text';
import { AreaFacts } from './AreaFacts';
import { DownloadFailure } from './DownloadFailure';
import { DownloadProgress } from './DownloadProgress';

const STATUS_STYLES = {
  downloading: { tone: 'accent', icon: 'arrow-down' },
  ready: { tone: 'info', icon: 'checkmark' },
  failed: { tone: 'error', icon: 'alert-circle-outline' },
} as const;

interface AreaCardProps {
  area: OfflineArea;
  onDeletePress: () => void;
}

export function AreaCard({ area, onDeletePress }: AreaCardProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { id, name, status } = area;

  return (
    <GlowCard tone={STATUS_STYLES[status].tone} className="gap-2 pt-3">
      <View className="-mb-1 -mr-2 flex-row flex-wrap items-center gap-2">
        <StatusPill
          {...STATUS_STYLES[status]}
          label={t(`offline.status.${status}`)}
          className="grow"
        />
        <View className="flex-row gap-2">
          <IconButton
            icon="map-outline"
            iconSize={20}
            variant="secondary"
            label={t('offline.viewLabel', { name })}
            onPress={() => router.navigate(`/offline-areas/${id}`)}
          />
          <IconButton
            icon="trash-outline"
            iconSize={20}
            variant="secondary"
            label={t('offline.delete.label', { name })}
            onPress={onDeletePress}
          />
        </View>
      </View>
      <Text role="heading" variant="heading" numberOfLines={3}>
        {name}
      </Text>
      <AreaFacts area={area} />
      {status === 'downloading' && <DownloadProgress area={area} />}
      {status === 'failed' && <DownloadFailure area={area} />}
    </GlowCard>
  );
}
