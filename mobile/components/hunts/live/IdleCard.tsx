import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useRecords } from '../../../hooks/useRecords';
import { findLatestFinishedHunt } from '../../../services/hunts/latestHunt';
import { Logo } from '../../illustrations/Logo';
import { Text } from '../../ui/Text';
import { LastHuntRow } from './LastHuntRow';
import { MapCard } from './MapCard';

export function IdleCard(): ReactElement {
  const { t } = useTranslation();
  const lastHunt = findLatestFinishedHunt(useRecords('hunt'));

  return (
    <MapCard
      title={t('hunts.live.idle.title')}
      trailing={
        <View className="h-12 w-12 items-center justify-center">
          <Logo size={36} />
        </View>
      }
    >
      {lastHunt ? (
        <LastHuntRow hunt={lastHunt} />
      ) : (
        <Text variant="footnote" className="px-[18px] pb-3.5 pt-0.5">
          {t('hunts.live.idle.firstHuntHint')}
        </Text>
      )}
    </MapCard>
  );
}
