import { SPACING } from '@furrow/theme';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { useDockedScrollProps } from '../../../hooks/useToastDock';
import { useUnplacedItems } from '../../../hooks/watch/useWatchItems';
import type { WatchRecord } from '../../../services/watch/watchItems';
import { Text } from '../../ui/Text';
import { WatchHeadline } from '../WatchHeadline';
import { UnplacedItemCard } from './UnplacedItemCard';
import { WatchTaskCards } from './WatchTaskCards';

function EmptyList(): ReactElement {
  const { t } = useTranslation();

  return (
    <View className="grow justify-center gap-8 pb-14">
      <WatchHeadline
        icon="checkmark-done"
        tone="flag"
        title={t('watch.triage.unplaced.emptyTitle')}
        message={t('watch.triage.unplaced.emptyMessage')}
      />
      <WatchTaskCards />
    </View>
  );
}

interface UnplacedItemListProps {
  onPlace: (item: WatchRecord) => void;
  onDiscard: (item: WatchRecord) => void;
}

export function UnplacedItemList({ onPlace, onDiscard }: UnplacedItemListProps): ReactElement {
  const { t } = useTranslation();
  const items = useUnplacedItems();
  const scrollProps = useDockedScrollProps({ gap: SPACING.md, paddingHorizontal: SPACING.lg });
  const introduction = <Text variant="footnote">{t('watch.triage.unplaced.introduction')}</Text>;

  return (
    <FlatList
      {...scrollProps}
      data={items}
      indicatorStyle="white"
      ListHeaderComponent={items.length > 0 ? introduction : null}
      ListEmptyComponent={EmptyList}
      renderItem={({ item }) => (
        <UnplacedItemCard item={item} onPlace={onPlace} onDiscard={onDiscard} />
      )}
    />
  );
}
