import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useSyncState } from '../../hooks/sync/useSyncState';
import { useRecordCounts } from '../../hooks/useRecordCounts';
import { hasCompletedFirstPull } from '../../services/sync/syncState';
import { formatNumber } from '../../utils/measureFormatters';
import { Icon } from '../ui/Icon';
import { SectionHeading } from '../ui/SectionHeading';
import { Text } from '../ui/Text';

const TOTALS = [
  { name: 'hunts', icon: 'footsteps-outline' },
  { name: 'finds', icon: 'pricetag-outline' },
  { name: 'photos', icon: 'images-outline' },
] as const;

/** This phone's counts, which equal the server's while no record is pending. */
export function SyncTotals(): ReactElement | null {
  const { t } = useTranslation();
  const counts = useRecordCounts();
  const areTotalsKnown = useSyncState(
    (state) => hasCompletedFirstPull(state) && !state.isRestoring,
  );
  if (!areTotalsKnown) return null;

  return (
    <View className="gap-2">
      <SectionHeading title={t('sync.sections.backedUp')} className="pb-1 pt-5" />
      {TOTALS.map(({ name, icon }) => (
        <View
          key={name}
          accessible
          className="min-h-[52px] flex-row items-center gap-3 rounded-row bg-surface px-3.5 py-2.5"
        >
          <Icon name={icon} />
          <Text className="flex-1">{t(`sync.totals.${name}`)}</Text>
          <Text variant="bodyBold">{formatNumber(counts[name])}</Text>
        </View>
      ))}
    </View>
  );
}
