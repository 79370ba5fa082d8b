import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { NotFoundScreen } from '../../../../components/layout/NotFoundScreen';
import { PermissionForm } from '../../../../components/permissions/PermissionForm';
import { useRecord } from '../../../../hooks/useRecords';

export default function EditRequestScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  // Read once: sending changes the status while the form still presents its dialog.
  const [permission] = useState(useRecord('permission', id));
  if (!permission) return <NotFoundScreen feature="permissions" listHref="/permissions" />;
  if (permission.status !== 'draft') return <Redirect href={`/permissions/${id}`} />;
  return <PermissionForm initialDraft={permission} />;
}
