import type { Find } from '@furrow/core';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatFindLabel, formatQuantity, getFindTitle } from '../../utils/finds/findTitle';
import { joinCaption } from '../../utils/measureFormatters';
import { mergeClasses } from '../ui/mergeClasses';
import { Pressable } from '../ui/Pressable';
import { Text } from '../ui/Text';
import { FindThumbnail } from './FindThumbnail';

interface FindTileProps {
  find: Find;
  onPress: (findId: string) => void;
  /** Sets the width, such as `flex-1`. */
  className?: string;
}

export const FindTile = memo(function FindTile({
  find,
  onPress,
  className,
}: FindTileProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Pressable
      role="button"
      onPress={() => onPress(find.id)}
      className={mergeClasses('active:opacity-70', className)}
    >
      <View className="aspect-[4/3] overflow-hidden rounded-tile">
        <FindThumbnail find={find} glyphSize={52} className="h-full w-full" />
      </View>
      <Text variant="labelBold" numberOfLines={1} className="mt-2">
        {find.needsCompletion ? t('history.watchFind') : getFindTitle(find)}
      </Text>
      <Text variant="caption" numberOfLines={1}>
        {joinCaption([formatFindLabel(find), formatQuantity(find), find.estAge])}
      </Text>
      {find.needsCompletion && (
        <Text variant="caption" color="flag" className="font-bold">
          {t('finds.toComplete')}
        </Text>
      )}
    </Pressable>
  );
});
