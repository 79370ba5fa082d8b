import type { SyncRecord } from '@furrow/core';
import type { Tone } from '@furrow/theme';
import { useRouter, type Href } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { useIsLargeText } from '../../hooks/useIsLargeText';
import { i18n } from '../../i18n/i18n';
import type { StoredRecord } from '../../services/storage/storedRecord';
import { hasSyncProblem } from '../../services/sync/syncState';
import { getFindTitle } from '../../utils/finds/findTitle';
import { getHuntTitle } from '../../utils/hunts/huntTitle';
import { describePendingRecord } from '../../utils/sync/describePendingRecord';
import { Icon, type IconName } from '../ui/Icon';
import { Pressable } from '../ui/Pressable';
import { Text } from '../ui/Text';

interface RecordLabel {
  title: string;
  icon: IconName;
  tone: Tone;
  /** The screen on which the record can be corrected. */
  route?: Href;
}

function getRecordLabel(record: SyncRecord): RecordLabel {
  const { id, updatedAt } = record;
  if (!record.payload) {
    return {
      title: i18n.t(`sync.records.deleted.${record.entity}`),
      icon: 'trash-outline',
      tone: 'neutral',
    };
  }
  switch (record.entity) {
    case 'hunt': {
      const title = getHuntTitle({ ...record.payload, id, updatedAt });
      return { title, icon: 'footsteps-outline', tone: 'accent', route: `/hunt/${id}` };
    }
    case 'find': {
      const { category } = record.payload;
      return {
        title: getFindTitle(record.payload),
        icon: category,
        tone: category,
        route: `/find/${id}`,
      };
    }
    case 'flag': {
      const { huntId } = record.payload;
      const route: Href | undefined = huntId ? `/hunt/${huntId}` : undefined;
      return { title: i18n.t('sync.records.flag'), icon: 'flag', tone: 'flag', route };
    }
    case 'site':
      return {
        title: record.payload.name,
        icon: 'map-outline',
        tone: 'accent',
        route: `/site/${id}`,
      };
    case 'overlay':
      return { title: record.payload.name, icon: 'map-outline', tone: 'accent', route: '/portal' };
    case 'permission': {
      const title = record.payload.siteName || i18n.t('sync.records.permission');
      return { title, icon: 'document-text-outline', tone: 'success', route: `/permissions/${id}` };
    }
    case 'preferences':
      return {
        title: i18n.t('sync.records.preferences'),
        icon: 'options-outline',
        tone: 'neutral',
      };
  }
}

export const PendingRecordRow = memo(function PendingRecordRow({
  stored,
}: {
  stored: StoredRecord;
}): ReactElement {
  const router = useRouter();
  const isLargeText = useIsLargeText();
  const { title, icon, tone, route } = getRecordLabel(stored.record);

  return (
    <Pressable
      role={route ? 'button' : undefined}
      disabled={!route}
      onPress={() => route && router.push(route)}
      className="mb-2 flex-row items-center gap-3 rounded-row bg-surface p-3 active:opacity-70"
    >
      {!isLargeText && (
        <View className="h-11 w-11 items-center justify-center rounded-xl bg-background">
          <Icon name={icon} size={22} color={tone} />
        </View>
      )}
      <View className="flex-1">
        <Text variant="bodyBold" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="footnote" color={hasSyncProblem(stored) ? 'error' : 'secondary'}>
          {describePendingRecord(stored)}
        </Text>
      </View>
      {route ? <Icon name="chevron-forward" size={18} color="secondary" /> : null}
    </Pressable>
  );
});
