import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { PermissionForm } from '../../../components/permissions/PermissionForm';

export default function NewPermissionScreen(): ReactElement {
  const { type } = useLocalSearchParams<{ type?: string }>();
  return <PermissionForm initialAgreementType={type === 'agreement' ? 'verbal' : null} />;
}
