import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useWatchLink } from '../../hooks/watch/useWatchLink';
import { FeatureTile } from '../more/FeatureTile';

export function WatchTile(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { status } = useWatchLink();

  return (
    <FeatureTile
      icon="watch-outline"
      tone="flag"
      title={t('watch.title')}
      status={t(`watch.link.${status}.short`)}
      onPress={() => router.navigate('/watch')}
    />
  );
}
