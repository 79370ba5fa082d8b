import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useMediaDownload } from '../../hooks/sync/useMediaDownload';
import { useAccount } from '../../hooks/useServices';
import { Glow } from '../ui/Glow';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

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
  placeholder = <MissingPhotoMessage />,
}: FindPhotoProps): ReactElement {
  const { photoService } = useAccount();
  const [downloadCount, setDownloadCount] = useState(0);
  useMediaDownload(photoKey, () => setDownloadCount(downloadCount + 1));
  // A download changes `loadKey`, which retries a load that has failed.
  const loadKey = `${photoKey}:${downloadCount}`;
  const [failedLoadKey, setFailedLoadKey] = useState<string | null>(null);

  if (failedLoadKey === loadKey) return placeholder;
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

function MissingPhotoMessage(): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="absolute inset-0 items-center justify-center gap-1 bg-surface px-6">
      <Glow tone="neutral" peakOpacity={0.22} />
      <Icon name="cloud-download-outline" size={32} color="secondary" />
      <Text variant="labelBold" className="mt-1 text-center">
        {t('finds.photo.missing')}
      </Text>
      <Text variant="caption" className="text-center">
        {t('finds.photo.missingHint')}
      </Text>
    </View>
  );
}
