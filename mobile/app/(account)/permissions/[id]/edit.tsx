import { getUnsignedAgreementType } from '@furrow/core';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { NotFoundScreen } from '../../../../components/layout/NotFoundScreen';
import { PermissionForm } from '../../../../components/permissions/PermissionForm';
import { useRecord } from '../../../../hooks/useRecords';

export default function EditPermissionScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  // Read once, because `status` becomes `requested` while `SendLinkDialog` is still open.
  const [permission] = useState(useRecord('permission', id));
  if (!permission) return <NotFoundScreen feature="permissions" listHref="/permissions" />;

  const agreementType = getUnsignedAgreementType(permission);
  const editableStatus = agreementType ? 'granted' : 'draft';
  if (permission.status !== editableStatus) return <Redirect href={`/permissions/${id}`} />;
  return <PermissionForm initialPermission={permission} initialAgreementType={agreementType} />;
}
