import type { ReactElement } from 'react';

import { useIsHuntInProgress } from '../../hooks/useIsHuntInProgress';
import { SyncStatusButton } from './SyncStatusButton';

/** The controls of a hunt leave room only for the icon. */
export function MapSyncStatus(): ReactElement {
  return <SyncStatusButton variant={useIsHuntInProgress() ? 'icon' : 'card'} />;
}
