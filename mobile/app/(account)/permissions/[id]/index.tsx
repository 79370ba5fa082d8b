import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { PermissionDetail } from '../../../../components/permissions/PermissionDetail';
import { PermissionNotFound } from '../../../../components/permissions/PermissionNotFound';
import { usePermissionEntries } from '../../../../hooks/permissions/usePermissionEntries';

export default function PermissionDetailScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const entry = usePermissionEntries().find(({ permission }) => permission.id === id);
  if (!entry) return <PermissionNotFound />;
  return <PermissionDetail key={id} entry={entry} />;
}
