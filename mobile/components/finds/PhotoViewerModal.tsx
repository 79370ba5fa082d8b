import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type FlatList } from 'react-native';

import { useSafeBottomInset } from '../../hooks/useBottomInset';
import { FullScreenModal } from '../layout/FullScreenModal';
import { Screen } from '../layout/Screen';
import { ScreenHeader } from '../layout/ScreenHeader';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { mergeClasses } from '../ui/mergeClasses';
import { Pressable } from '../ui/Pressable';
import { ZoomableView } from '../ui/ZoomableView';
import { FindPhoto } from './FindPhoto';
import { PhotoPages } from './PhotoPages';

interface PhotoViewerProps {
  photoKeys: readonly string[];
  initialIndex: number;
  /** Adds a button that removes the displayed photo. */
  onRemove?: (photoKey: string) => void;
  onClose: () => void;
}

export function PhotoViewerModal({
  isVisible,
  ...props
}: PhotoViewerProps & { isVisible: boolean }): ReactElement {
  const { t } = useTranslation();
  return (
    <FullScreenModal isVisible={isVisible} title={t('finds.photo.viewer')} onClose={props.onClose}>
      <PhotoViewer {...props} />
    </FullScreenModal>
  );
}

function PhotoViewer({
  photoKeys,
  initialIndex,
  onRemove,
  onClose,
}: PhotoViewerProps): ReactElement {
  const { t } = useTranslation();
  const paddingBottom = useSafeBottomInset();
  const pagesRef = useRef<FlatList<string>>(null);
  const [pageIndex, setPageIndex] = useState(initialIndex);
  const [isZoomedByIndex, setIsZoomedByIndex] = useState<Record<number, boolean>>({});
  const getLabel = (index: number): string =>
    t('finds.photo.label', { position: index + 1, photoCount: photoKeys.length });
  const displayedKey = photoKeys[pageIndex];
  const removeButton = onRemove && displayedKey && (
    <IconButton
      icon="trash-outline"
      label={t('finds.form.photos.remove', { position: pageIndex + 1 })}
      onPress={() => onRemove(displayedKey)}
    />
  );

  return (
    <Screen
      toastPlacement="top"
      header={
        <ScreenHeader
          leading="close"
          onLeadingPress={onClose}
          title={getLabel(pageIndex)}
          trailing={removeButton}
        />
      }
    >
      <PhotoPages
        ref={pagesRef}
        photoKeys={photoKeys}
        initialIndex={initialIndex}
        isScrollEnabled={!isZoomedByIndex[pageIndex]}
        onIndexChange={setPageIndex}
        renderPage={(photoKey, index) => (
          <ZoomableView
            isZoomed={isZoomedByIndex[index] ?? false}
            onZoomChange={(isZoomed) =>
              setIsZoomedByIndex({ ...isZoomedByIndex, [index]: isZoomed })
            }
          >
            <FindPhoto photoKey={photoKey} contentFit="contain" />
          </ZoomableView>
        )}
      />
      <View className="flex-row justify-center gap-1 pt-3" style={{ paddingBottom }}>
        {photoKeys.length > 1 &&
          photoKeys.map((photoKey, index) => (
            <Pressable
              key={photoKey}
              role="radio"
              aria-label={getLabel(index)}
              aria-checked={index === pageIndex}
              onPress={() => pagesRef.current?.scrollToIndex({ index, animated: false })}
              className={mergeClasses(
                'h-12 w-12 items-center justify-center overflow-hidden rounded-xl border-2 bg-surface active:opacity-70',
                index === pageIndex ? 'border-primary' : 'border-background',
              )}
            >
              <FindPhoto
                photoKey={photoKey}
                placeholder={<Icon name="cloud-download-outline" color="secondary" />}
              />
            </Pressable>
          ))}
      </View>
    </Screen>
  );
}
