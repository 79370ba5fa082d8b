import type { Find } from '@furrow/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useMediaFetch } from '../../hooks/sync/useMediaFetch';
import { Button } from '../ui/Button';
import { GlassSurface } from '../ui/GlassSurface';
import { Pressable } from '../ui/Pressable';
import { FindPhoto } from './FindPhoto';
import { PhotoPages } from './PhotoPages';
import { PhotoViewerModal } from './PhotoViewerModal';
import { RemovePhotoDialog } from './RemovePhotoDialog';

export function FindPhotoPager({ find }: { find: Find }): ReactElement {
  const [keyToRemove, setKeyToRemove] = useState<string | null>(null);
  const { photoKeys } = find;
  return (
    <>
      {photoKeys.length > 0 && (
        // The key returns to the first page when an edit changes the photos.
        <PhotoPager key={photoKeys.join()} photoKeys={photoKeys} onRemove={setKeyToRemove} />
      )}
      <RemovePhotoDialog find={find} photoKey={keyToRemove} onClose={() => setKeyToRemove(null)} />
    </>
  );
}

interface RemoveButtonProps {
  photoKey: string;
  onRemove: (photoKey: string) => void;
}

/** Displayed only for a photo that neither this phone nor the server has. */
function RemoveButton({ photoKey, onRemove }: RemoveButtonProps): ReactElement | null {
  const { t } = useTranslation();
  if (useMediaFetch(photoKey) !== 'notUploaded') return null;
  return (
    <Button
      variant="secondary"
      size="compact"
      icon="trash-outline"
      label={t('sync.photo.remove.action')}
      onPress={() => onRemove(photoKey)}
    />
  );
}

interface PhotoPagerProps extends Pick<RemoveButtonProps, 'onRemove'> {
  photoKeys: readonly string[];
}

function PhotoPager({ photoKeys, onRemove }: PhotoPagerProps): ReactElement {
  const { t } = useTranslation();
  const [pageIndex, setPageIndex] = useState(0);
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const photoCount = photoKeys.length;
  const displayedKey = photoKeys[pageIndex];

  return (
    <>
      <View className="aspect-[4/3] overflow-hidden rounded-card bg-surface">
        <PhotoPages
          photoKeys={photoKeys}
          onIndexChange={setPageIndex}
          renderPage={(photoKey, index) => (
            <Pressable
              role="button"
              aria-label={t('finds.photo.label', { position: index + 1, photoCount })}
              onPress={() => setIsViewerOpen(true)}
              className="flex-1 active:opacity-80"
            >
              <FindPhoto photoKey={photoKey} />
            </Pressable>
          )}
        />
        {photoCount > 1 && (
          <View
            aria-hidden
            className="pointer-events-none absolute bottom-3 left-0 right-0 items-center"
          >
            <GlassSurface className="flex-row gap-1.5 px-2 py-1.5">
              {photoKeys.map((photoKey, index) => (
                <View
                  key={photoKey}
                  className={`h-1.5 rounded-full ${index === pageIndex ? 'w-[18px] bg-primary' : 'w-1.5 bg-placeholder'}`}
                />
              ))}
            </GlassSurface>
          </View>
        )}
        <PhotoViewerModal
          isVisible={isViewerOpen}
          photoKeys={photoKeys}
          initialIndex={pageIndex}
          onClose={() => setIsViewerOpen(false)}
        />
      </View>
      {displayedKey && <RemoveButton photoKey={displayedKey} onRemove={onRemove} />}
    </>
  );
}
