import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { NotFoundScreen } from '../../../../components/layout/NotFoundScreen';
import { PermissionDetail } from '../../../../components/permissions/PermissionDetail';
import { usePermissionEntries } from '../../../../hooks/permissions/usePermissionEntries';

export default function PermissionDetailScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const entry = usePermissionEntries().find(({ permission }) => permission.id === id);
  if (!entry) return <NotFoundScreen feature="permissions" listHref="/permissions" />;
  return <PermissionDetail key={id} entry={entry} />;
}
