import { hasPosition } from '@furrow/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatters } from '../../../hooks/useFormatters';
import { useRecord } from '../../../hooks/useRecords';
import type { WatchRecord } from '../../../services/watch/watchItems';
import { getHuntTitle } from '../../../utils/hunts/huntTitle';
import { formatLocalTime } from '../../../utils/timeFormatters';
import { formatWatchItemText } from '../../../utils/watch/watchItemText';
import { Button } from '../../ui/Button';
import { Icon, type IconName } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';
import { ItemDisc } from '../ItemDisc';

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

interface UnplacedItemCardProps {
  item: WatchRecord;
  onPlace: (item: WatchRecord) => void;
  onDiscard: (item: WatchRecord) => void;
}

export function UnplacedItemCard({
  item,
  onPlace,
  onDiscard,
}: UnplacedItemCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatFindspot } = useFormatters();
  const hunt = useRecord('hunt', item.huntId);
  const { type, createdAt, utcOffsetMinutes } = item;
  const name = formatWatchItemText('watch.triage.itemName', item);

  return (
    <View role="group" aria-label={name} className="gap-3 rounded-card bg-surface p-4">
      <View className="flex-row items-center gap-3">
        <ItemDisc type={type} size={44} />
        <View className="flex-1">
          <Text variant="heading">{name}</Text>
          <Text variant="footnote">{formatLocalTime(createdAt, utcOffsetMinutes, 'dateTime')}</Text>
        </View>
        <IconButton
          icon="trash-outline"
          color="secondary"
          label={formatWatchItemText('watch.triage.discard.label', item)}
          onPress={() => onDiscard(item)}
          className="-mr-2"
        />
      </View>
      <View className="gap-1.5 px-1">
        <ItemField
          icon="footsteps-outline"
          value={hunt && getHuntTitle(hunt)}
          missingLabel={t('watch.triage.unplaced.noHunt')}
        />
        <ItemField
          icon="location-outline"
          value={hasPosition(item) ? formatFindspot(item) : null}
          missingLabel={t('watch.triage.unplaced.noPosition')}
        />
      </View>
      <Button
        label={t(`watch.triage.unplaced.${hunt ? 'placePin' : 'chooseHunt'}`)}
        size="compact"
        onPress={() => onPlace(item)}
      />
    </View>
  );
}
