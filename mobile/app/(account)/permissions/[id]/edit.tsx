import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { NotFoundScreen } from '../../../../components/layout/NotFoundScreen';
import { PermissionForm } from '../../../../components/permissions/PermissionForm';
import { useRecord } from '../../../../hooks/useRecords';

export default function EditRequestScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  // Read once, because `status` becomes `requested` while `SendLinkDialog` is still open.
  const [permission] = useState(useRecord('permission', id));
  if (!permission) return <NotFoundScreen feature="permissions" listHref="/permissions" />;
  if (permission.status !== 'draft') return <Redirect href={`/permissions/${id}`} />;
  return <PermissionForm initialDraft={permission} />;
}
