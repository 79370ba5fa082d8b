import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { PermissionForm } from '../../../../components/permissions/PermissionForm';
import { PermissionNotFound } from '../../../../components/permissions/PermissionNotFound';
import { useRecord } from '../../../../hooks/useRecords';

export default function EditRequestScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  // Read once: sending changes the status while the form still presents its dialog.
  const [permission] = useState(useRecord('permission', id));
  if (!permission) return <PermissionNotFound />;
  if (permission.status !== 'draft') return <Redirect href={`/permissions/${id}`} />;
  return <PermissionForm initialDraft={permission} />;
}
