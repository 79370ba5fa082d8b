import { hasPosition, type Find } from '@furrow/core';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import { formatFindLabel, formatQuantity, getFindTitle } from '../../utils/finds/findTitle';
import { joinCaption } from '../../utils/measureFormatters';
import { formatLocalTime } from '../../utils/timeFormatters';
import { Icon } from '../ui/Icon';
import { Pressable } from '../ui/Pressable';
import { Text } from '../ui/Text';
import { FindThumbnail } from './FindThumbnail';

interface FindRowProps {
  find: Find;
  onPress: (findId: string) => void;
}

export const FindRow = memo(function FindRow({ find, onPress }: FindRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatDepth } = useFormatters();
  const caption = joinCaption([
    // Without a `title`, `getFindTitle` already has the number.
    find.title && find.findNumber !== null && formatFindLabel(find),
    formatLocalTime(find.createdAt, find.utcOffsetMinutes, 'time'),
    formatQuantity(find),
    find.depthCm !== null && t('finds.deep', { depth: formatDepth(find.depthCm).text }),
    find.source === 'watch' && t('finds.fromWatch'),
    !hasPosition(find) && t('finds.noPosition'),
  ]);

  return (
    <Pressable
      role="button"
      onPress={() => onPress(find.id)}
      className="flex-row items-center gap-3 rounded-row bg-surface p-2 pr-3 active:opacity-70"
    >
      <FindThumbnail find={find} />
      <View className="flex-1">
        <Text variant="bodyBold" numberOfLines={2}>
          {getFindTitle(find)}
        </Text>
        <Text variant="caption">{caption}</Text>
      </View>
      <Icon name="chevron-forward" size={18} color="secondary" />
    </Pressable>
  );
});
