import { SPACING } from '@furrow/theme';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList } from 'react-native';

import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { PendingRecordRow } from '../../components/sync/PendingRecordRow';
import { SyncNotices } from '../../components/sync/SyncNotices';
import { SyncRefreshControl } from '../../components/sync/SyncRefreshControl';
import { SyncSummary } from '../../components/sync/SyncSummary';
import { SyncTotals } from '../../components/sync/SyncTotals';
import { Button } from '../../components/ui/Button';
import { SectionHeading } from '../../components/ui/SectionHeading';
import { usePendingSections } from '../../hooks/sync/usePendingSections';
import { useSyncRefresh } from '../../hooks/sync/useSyncRefresh';
import { useDockedScrollProps } from '../../hooks/useToastDock';

export default function SyncScreen(): ReactElement {
  const { t } = useTranslation();
  const { isRefreshing, onRefresh } = useSyncRefresh();

  return (
    <Screen
      header={<ScreenHeader title={t('sync.title')} />}
      footer={
        <Button
          icon="sync-outline"
          label={t('sync.syncNow')}
          isLoading={isRefreshing}
          onPress={onRefresh}
        />
      }
    >
      <PendingRecordList />
    </Screen>
  );
}

function PendingRecordList(): ReactElement {
  const { t } = useTranslation();
  const sections = usePendingSections();
  const scrollProps = useDockedScrollProps({
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
  });

  return (
    <SectionList
      {...scrollProps}
      sections={sections}
      keyExtractor={({ record }) => `${record.entity}/${record.id}`}
      renderItem={({ item }) => <PendingRecordRow stored={item} />}
      renderSectionHeader={({ section }) => (
        <SectionHeading
          title={t(`sync.sections.${section.key}`)}
          detail={String(section.data.length)}
          className="pb-3 pt-5"
        />
      )}
      stickySectionHeadersEnabled={false}
      ListHeaderComponent={
        <>
          <SyncSummary />
          <SyncNotices />
        </>
      }
      ListEmptyComponent={SyncTotals}
      refreshControl={<SyncRefreshControl />}
      indicatorStyle="white"
    />
  );
}
