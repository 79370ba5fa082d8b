import type { Find } from '@furrow/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsLargeText } from '../../hooks/useIsLargeText';
import { formatQuantity, getFindTitle } from '../../utils/finds/findTitle';
import { Button } from '../ui/Button';
import { StatusPill } from '../ui/StatusPill';
import { Text } from '../ui/Text';
import { AddPhotoTile } from './form/PhotoTiles';

interface FindHeadingProps {
  find: Find;
  onAddPhoto: () => void;
}

export function FindHeading({ find, onAddPhoto }: FindHeadingProps): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const hasPhoto = find.photoKeys.length > 0;
  const categoryName = t(`finds.categories.singular.${find.category}`);

  return (
    <View className="gap-1.5">
      <View className="flex-row items-start gap-2">
        <View className="flex-1 gap-1.5 pt-1">
          <StatusPill
            label={[categoryName, formatQuantity(find)].filter(Boolean).join(' ')}
            tone={find.category}
          />
          <Text role="heading" variant="largeTitle">
            {getFindTitle(find)}
          </Text>
        </View>
        {!hasPhoto && !isLargeText && (
          <AddPhotoTile
            icon="camera-outline"
            label={t('finds.detail.addPhoto')}
            onPress={onAddPhoto}
            className="-m-1 w-[88px]"
          />
        )}
      </View>
      {find.notes ? (
        <Text selectable className="text-secondary">
          {find.notes}
        </Text>
      ) : null}
      {!hasPhoto && isLargeText && (
        <Button
          icon="camera-outline"
          variant="secondary"
          label={t('finds.detail.addPhoto')}
          onPress={onAddPhoto}
        />
      )}
    </View>
  );
}
