import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useWatchLink } from '../../hooks/watch/useWatchLink';
import { StatusLabel } from '../ui/StatusLabel';

/** Shows nothing to a user who has not set up a watch. */
export function WatchStatusLabel(): ReactElement | null {
  const { t } = useTranslation();
  const { status } = useWatchLink();
  if (status !== 'linked' && status !== 'outOfRange' && status !== 'unreachable') return null;

  return (
    <StatusLabel
      icon="watch-outline"
      label={t(`watch.link.${status}.onMap`)}
      color={status === 'outOfRange' ? 'warning' : 'secondary'}
    />
  );
}
