import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { BaseStyle } from '../../../adapters/map/mapView';
import { Icon } from '../../ui/Icon';
import { mergeClasses } from '../../ui/mergeClasses';
import { Pressable } from '../../ui/Pressable';
import { Text } from '../../ui/Text';
import { BaseStyleThumbnail } from './BaseStyleThumbnail';

interface BaseStyleTileProps {
  baseStyle: BaseStyle;
  isSelected: boolean;
  onPress: () => void;
}

export function BaseStyleTile({
  baseStyle,
  isSelected,
  onPress,
}: BaseStyleTileProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      className={mergeClasses(
        'flex-1 rounded-tile border-2 border-surface bg-surface p-0.5 active:opacity-70',
        isSelected && 'border-accent',
      )}
    >
      <BaseStyleThumbnail baseStyle={baseStyle} />
      <View className="min-h-11 flex-row items-center justify-between px-2.5">
        <Text variant="labelBold" maxFontSizeMultiplier={1.4}>
          {t(`hunts.live.layers.baseStyles.${baseStyle}`)}
        </Text>
        {isSelected && <Icon name="checkmark-circle" color="accent" />}
      </View>
    </Pressable>
  );
}
