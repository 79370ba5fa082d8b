import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import { useRecord } from '../../hooks/useRecords';
import { useAdapters } from '../../hooks/useServices';
import { getHuntTitle } from '../../services/history/huntTitle';
import type { UnassignedItem } from '../../services/watch/watchReviewService';
import { formatLocalTime } from '../../utils/timeFormatters';
import { formatWatchItemText } from '../../utils/watchItemText';
import { Button } from '../ui/Button';
import { Icon, type IconName } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { ItemDisc } from '../watch/ItemDisc';

interface ItemFieldProps {
  icon: IconName;
  value: string | null | undefined;
  missingLabel: string;
}

function ItemField({ icon, value, missingLabel }: ItemFieldProps): ReactElement {
  return (
    <View className="flex-row items-center gap-2">
      <Icon name={icon} size={18} color={value ? 'secondary' : 'warning'} />
      <Text
        variant="label"
        color={value ? 'foreground' : 'warning'}
        numberOfLines={2}
        className="flex-1"
      >
        {value ?? missingLabel}
      </Text>
    </View>
  );
}

interface ReviewCardProps {
  item: UnassignedItem;
  onPlace: (item: UnassignedItem) => void;
  onDiscard: (item: UnassignedItem) => void;
}

export function ReviewCard({ item, onPlace, onDiscard }: ReviewCardProps): ReactElement {
  const { t } = useTranslation();
  const { clock } = useAdapters();
  const { formatFindspot } = useFormatters();
  const hunt = useRecord('hunt', item.huntId);
  const { type, atMs, findNumber, position } = item;
  const name = formatWatchItemText('watchReview.itemName', findNumber);
  const utcOffsetMinutes = hunt?.utcOffsetMinutes ?? clock.getUtcOffsetMinutes(atMs);

  return (
    <View role="group" aria-label={name} className="gap-3 rounded-card bg-surface p-4">
      <View className="flex-row items-center gap-3">
        <ItemDisc type={type} size={44} />
        <View className="flex-1">
          <Text variant="heading">{name}</Text>
          <Text variant="footnote">{formatLocalTime(atMs, utcOffsetMinutes, 'dateTime')}</Text>
        </View>
        <IconButton
          icon="trash-outline"
          color="secondary"
          label={formatWatchItemText('watchReview.discard.label', findNumber)}
          onPress={() => onDiscard(item)}
          className="-mr-2"
        />
      </View>
      <View className="gap-1.5 px-1">
        <ItemField
          icon="footsteps-outline"
          value={hunt && getHuntTitle(hunt)}
          missingLabel={t('watchReview.review.noHunt')}
        />
        <ItemField
          icon="location-outline"
          value={position && formatFindspot(position)}
          missingLabel={t('watchReview.review.noPosition')}
        />
      </View>
      <Button
        label={t(`watchReview.review.${hunt ? 'placePin' : 'chooseHunt'}`)}
        size="compact"
        onPress={() => onPlace(item)}
      />
    </View>
  );
}
