import type { ReactElement } from 'react';

import { PermissionForm } from '../../../components/permissions/PermissionForm';

export default function NewRequestScreen(): ReactElement {
  return <PermissionForm />;
}
