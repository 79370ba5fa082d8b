import { COLORS } from '@furrow/theme';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { Icon, type IconName } from '../../ui/Icon';
import { mergeClasses } from '../../ui/mergeClasses';
import { Pressable } from '../../ui/Pressable';
import { Text } from '../../ui/Text';
import { FindPhoto } from '../FindPhoto';

const CELL_CLASSES = 'aspect-square w-1/4 p-1';
const TILE_CLASSES = 'flex-1 items-center justify-center overflow-hidden rounded-row';

interface PhotoTileProps {
  photoKey: string;
  label: string;
  onPress: () => void;
}

export function PhotoTile({ photoKey, label, onPress }: PhotoTileProps): ReactElement {
  return (
    <View className={CELL_CLASSES}>
      <Pressable
        role="button"
        aria-label={label}
        onPress={() => onPress()}
        className={`${TILE_CLASSES} bg-surface active:opacity-70`}
      >
        <FindPhoto
          photoKey={photoKey}
          placeholder={<Icon name="cloud-download-outline" size={24} color="secondary" />}
        />
      </Pressable>
    </View>
  );
}

export function PendingPhotoTile(): ReactElement {
  const { t } = useTranslation();
  return (
    <View className={CELL_CLASSES}>
      <View className={`${TILE_CLASSES} bg-surface`}>
        <ActivityIndicator aria-label={t('finds.form.photos.adding')} color={COLORS.secondary} />
      </View>
    </View>
  );
}

interface AddPhotoTileProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** Overrides the default `w-1/4`. */
  className?: string;
}

export function AddPhotoTile({ icon, label, onPress, className }: AddPhotoTileProps): ReactElement {
  return (
    <View className={mergeClasses(CELL_CLASSES, className)}>
      <Pressable
        role="button"
        aria-label={label}
        onPress={() => onPress()}
        className={`${TILE_CLASSES} gap-1 border border-dashed border-white/30 active:bg-selection`}
      >
        <Icon name={icon} size={24} />
        <Text variant="caption" numberOfLines={1} maxFontSizeMultiplier={1.4}>
          {label}
        </Text>
      </Pressable>
    </View>
  );
}
