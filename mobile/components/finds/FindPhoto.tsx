import { COLORS } from '@furrow/theme';
import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useMediaDownload } from '../../hooks/sync/useMediaDownload';
import { useMediaFetch } from '../../hooks/sync/useMediaFetch';
import { useAccount } from '../../hooks/useServices';
import { Glow } from '../ui/Glow';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

const NOTICE_BY_RESULT = {
  available: { icon: 'alert-circle-outline', titleKey: 'sync.photo.unreadable' },
  offline: { icon: 'cloud-offline-outline', titleKey: 'sync.photo.missing' },
  notUploaded: { icon: 'image-outline', titleKey: 'sync.photo.notUploaded' },
  lowSpace: { icon: 'phone-portrait-outline', titleKey: 'sync.photo.missing' },
  failed: { icon: 'alert-circle-outline', titleKey: 'sync.photo.missing' },
} as const;

interface FindPhotoProps {
  photoKey: string;
  contentFit?: 'cover' | 'contain';
  /** Replaces the default message for a file that is not on this phone. */
  placeholder?: ReactElement;
}

/** Fills its parent, which carries the accessibility label. */
export function FindPhoto({
  photoKey,
  contentFit = 'cover',
  placeholder,
}: FindPhotoProps): ReactElement {
  const { photoService } = useAccount();
  const [downloadCount, setDownloadCount] = useState(0);
  useMediaDownload(photoKey, () => setDownloadCount(downloadCount + 1));
  // A download changes `loadKey`, which retries a load that has failed.
  const loadKey = `${photoKey}:${downloadCount}`;
  const [failedLoadKey, setFailedLoadKey] = useState<string | null>(null);

  if (failedLoadKey === loadKey)
    return <MissingPhoto photoKey={photoKey} placeholder={placeholder} />;
  return (
    <Image
      key={loadKey}
      alt=""
      source={{ uri: photoService.getPhotoUri(photoKey) }}
      contentFit={contentFit}
      // A disk cache would keep a copy of a deleted photo.
      cachePolicy="memory"
      onError={() => setFailedLoadKey(loadKey)}
      style={StyleSheet.absoluteFill}
    />
  );
}

/** Requests the file for as long as it is displayed. */
function MissingPhoto({ photoKey, placeholder }: Omit<FindPhotoProps, 'contentFit'>): ReactElement {
  const { t } = useTranslation();
  const status = useMediaFetch(photoKey);
  if (placeholder) return placeholder;

  return (
    <View className="absolute inset-0 items-center justify-center gap-1 bg-surface px-6">
      <Glow tone="neutral" peakOpacity={0.22} />
      {status === 'downloading' ? (
        <>
          <ActivityIndicator color={COLORS.accent} />
          <Text variant="labelBold" className="mt-2 text-center">
            {t('sync.photo.downloading')}
          </Text>
        </>
      ) : (
        <>
          <Icon name={NOTICE_BY_RESULT[status].icon} size={32} color="secondary" />
          <Text variant="labelBold" className="mt-1 text-center">
            {t(NOTICE_BY_RESULT[status].titleKey)}
          </Text>
          <Text variant="caption" className="text-center">
            {t(`sync.fetchHints.${status}`)}
          </Text>
        </>
      )}
    </View>
  );
}
