import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';

import { useSyncRefresh } from '../../hooks/sync/useSyncRefresh';
import { RefreshControl } from '../layout/RefreshControl';

/** For a list's `refreshControl`. Android passes the list and its style through `viewProps`. */
export function SyncRefreshControl(viewProps: ViewProps): ReactElement {
  const { isRefreshing, onRefresh } = useSyncRefresh();
  return <RefreshControl {...viewProps} refreshing={isRefreshing} onRefresh={onRefresh} />;
}
