import { getUsedOfflineBytes, OFFLINE_LIMITS, type OfflineArea } from '@furrow/core';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useProAccess } from '../../hooks/billing/useProAccess';
import { useOfflineAreas } from '../../hooks/offline/useOfflineAreas';
import { useConfirmDialog } from '../../hooks/useConfirmDialog';
import { useAccount } from '../../hooks/useServices';
import { describeLimit, formatMegabytes } from '../../utils/offline/areaTexts';
import { ScreenHeader } from '../layout/ScreenHeader';
import { ScrollScreen } from '../layout/ScrollScreen';
import { Button } from '../ui/Button';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { EmptyState } from '../ui/EmptyState';
import { Text } from '../ui/Text';
import { AreaCard } from './AreaCard';
import { UsageMeters } from './UsageMeters';

function UsageSummary({ areas }: { areas: readonly OfflineArea[] }): ReactElement {
  const { t } = useTranslation();
  const { areaCount: maxAreaCount, totalSizeBytes } = OFFLINE_LIMITS;
  const { hasPro } = useProAccess();
  const usedBytes = getUsedOfflineBytes(areas);
  return (
    <View className="gap-2 px-1 pb-2">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text variant="footnote">
          <Text variant="largeTitle">{formatMegabytes(usedBytes)} </Text>
          {t('offline.usage.maxSize', { maxSize: formatMegabytes(totalSizeBytes) })}
        </Text>
        <Text variant="footnote">
          {t('offline.usage.areaCount', { areaCount: areas.length, maxAreaCount })}
        </Text>
      </View>
      <UsageMeters areas={areas} />
      {(areas.length >= maxAreaCount || !hasPro) && (
        <Text variant="footnote" color="warning" className="pt-1">
          {hasPro ? describeLimit('areaCount', areas) : t('offline.lapsed')}
        </Text>
      )}
    </View>
  );
}

function ListFooter({ areas }: { areas: readonly OfflineArea[] }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { hasPro, openPaywall } = useProAccess();

  return hasPro ? (
    <Button
      icon="add"
      label={t('offline.add')}
      isDisabled={areas.length >= OFFLINE_LIMITS.areaCount}
      onPress={() => router.navigate('/offline-areas/new')}
    />
  ) : (
    <Button
      variant="accent"
      icon="sparkles"
      label={t('billing.locked.lapsed.action')}
      onPress={openPaywall}
    />
  );
}

export function AreaList(): ReactElement {
  const { t } = useTranslation();
  const areas = useOfflineAreas();
  const { offlineAreaService } = useAccount();
  const deletion = useConfirmDialog<OfflineArea>({
    operation: 'deleteOfflineArea',
    errorMessage: t('offline.delete.failed'),
    onConfirm: (area) => offlineAreaService.deleteArea(area.id),
  });

  return (
    <>
      <ScrollScreen
        header={<ScreenHeader title={t('offline.title')} />}
        footer={<ListFooter areas={areas} />}
        contentClassName="gap-3"
      >
        {areas.length > 0 ? (
          <UsageSummary areas={areas} />
        ) : (
          <EmptyState
            illustration="offlineMap"
            title={t('offline.empty.title')}
            message={t('offline.empty.message')}
          />
        )}
        {areas.map((area) => (
          <AreaCard key={area.id} area={area} onDeletePress={() => deletion.openDialog(area)} />
        ))}
      </ScrollScreen>
      <ConfirmDialog
        {...deletion.dialogProps}
        isDestructive
        icon="trash-outline"
        title={t('offline.delete.title')}
        message={t('offline.delete.message', { name: deletion.subject?.name ?? '' })}
        confirmLabel={t('offline.delete.confirm')}
      />
    </>
  );
}
