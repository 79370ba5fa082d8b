import { SPACING } from '@furrow/theme';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { useBottomInset } from '../../../hooks/useBottomInset';
import { useUnassignedItems } from '../../../hooks/watch/useUnassignedItems';
import type { WatchReview } from '../../../hooks/watch/useWatchReview';
import { Text } from '../../ui/Text';
import { WatchHeadline } from '../WatchHeadline';
import { ReviewCard } from './ReviewCard';
import { WatchTaskCards } from './WatchTaskCards';

function EmptyReview(): ReactElement {
  const { t } = useTranslation();

  return (
    <View className="grow justify-center gap-8 pb-14">
      <WatchHeadline
        icon="checkmark-done"
        tone="flag"
        title={t('watch.triage.review.emptyTitle')}
        message={t('watch.triage.review.emptyMessage')}
      />
      <WatchTaskCards />
    </View>
  );
}

export function ReviewList({ review }: { review: WatchReview }): ReactElement {
  const { t } = useTranslation();
  const items = useUnassignedItems();
  const paddingBottom = useBottomInset();
  const introduction = <Text variant="footnote">{t('watch.triage.review.introduction')}</Text>;

  return (
    <FlatList
      data={items}
      indicatorStyle="white"
      contentContainerStyle={{
        flexGrow: 1,
        gap: SPACING.md,
        paddingHorizontal: SPACING.lg,
        paddingBottom,
      }}
      ListHeaderComponent={items.length > 0 ? introduction : null}
      ListEmptyComponent={EmptyReview}
      renderItem={({ item }) => (
        <ReviewCard item={item} onPlace={review.startPlacement} onDiscard={review.startDiscard} />
      )}
    />
  );
}
