import { SPACING } from '@furrow/theme';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { PERMISSION_STATUS_STYLES } from '../../constants/permissionStatus';
import { usePermissionEntries } from '../../hooks/permissions/usePermissionEntries';
import { useDockedScrollProps } from '../../hooks/useToastDock';
import { STATUS_ORDER, type DisplayStatus } from '../../utils/permissions/permissionList';
import { FirstPullGate } from '../sync/FirstPullGate';
import { SyncRefreshControl } from '../sync/SyncRefreshControl';
import { EmptyState } from '../ui/EmptyState';
import { FilterChips } from '../ui/FilterChips';
import { PermissionCard } from './PermissionCard';

/** Only a status that occurs has a chip, so no filter gives an empty list. */
export function PermissionList({ footer }: { footer: ReactElement | null }): ReactElement {
  const { t } = useTranslation();
  const entries = usePermissionEntries();
  const scrollProps = useDockedScrollProps({ gap: SPACING.md, paddingHorizontal: SPACING.lg });
  const [selectedStatus, setSelectedStatus] = useState<DisplayStatus | null>(null);
  const statuses = STATUS_ORDER.filter((status) =>
    entries.some((entry) => entry.status === status),
  );
  const filterStatus = statuses.find((status) => status === selectedStatus) ?? null;
  const statusOptions = statuses.map((status) => ({
    value: status,
    label: t(`permissions.status.${status}`),
    tone: PERMISSION_STATUS_STYLES[status].tone,
  }));

  return (
    <>
      {entries.length > 0 && (
        <View className="px-4 pb-2">
          <FilterChips
            accessibilityLabel={t('permissions.list.filter')}
            options={[{ value: null, label: t('permissions.list.all') }, ...statusOptions]}
            value={filterStatus}
            onChange={setSelectedStatus}
          />
        </View>
      )}
      <FlatList
        data={entries.filter(({ status }) => filterStatus === null || status === filterStatus)}
        keyExtractor={({ permission }) => permission.id}
        renderItem={({ item }) => <PermissionCard entry={item} />}
        refreshControl={<SyncRefreshControl />}
        ListEmptyComponent={
          <FirstPullGate layout="permissions">
            <EmptyState
              illustration="permission"
              title={t('permissions.list.emptyTitle')}
              message={t('permissions.list.emptyMessage')}
            />
          </FirstPullGate>
        }
        ListFooterComponent={footer}
        indicatorStyle="white"
        {...scrollProps}
      />
    </>
  );
}
