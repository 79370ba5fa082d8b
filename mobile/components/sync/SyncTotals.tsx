import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useRecords } from '../../hooks/useRecords';
import { useSyncState } from '../../hooks/useSyncState';
import { hasCompletedFirstPull } from '../../services/sync/syncState';
import { Icon } from '../ui/Icon';
import { SectionHeading } from '../ui/SectionHeading';
import { Text } from '../ui/Text';

/** What the server holds. Only true while no record is pending. */
export function SyncTotals(): ReactElement | null {
  const { t } = useTranslation();
  const hunts = useRecords('hunt');
  const finds = useRecords('find');
  if (!useSyncState(hasCompletedFirstPull)) return null;

  const totals = [
    { name: 'hunts', icon: 'footsteps-outline', count: hunts.length },
    { name: 'finds', icon: 'pricetag-outline', count: finds.length },
    {
      name: 'photos',
      icon: 'images-outline',
      count: finds.flatMap((find) => find.photoKeys).length,
    },
  ] as const;

  return (
    <View className="gap-2">
      <SectionHeading title={t('sync.sections.backedUp')} className="pb-1 pt-5" />
      {totals.map(({ name, icon, count }) => (
        <View
          key={name}
          accessible
          className="min-h-[52px] flex-row items-center gap-3 rounded-row bg-surface px-3.5 py-2.5"
        >
          <Icon name={icon} />
          <Text className="flex-1">{t(`sync.totals.${name}`)}</Text>
          <Text variant="bodyBold">{count}</Text>
        </View>
      ))}
    </View>
  );
}
