import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePermissionEntries } from '../../hooks/permissions/usePermissionEntries';
import { summarizePermissions } from '../../utils/permissions/permissionTexts';
import { FeatureTile } from '../more/FeatureTile';

export function PermissionsTile(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const entries = usePermissionEntries();
  return (
    <FeatureTile
      icon="document-text-outline"
      tone="success"
      title={t('permissions.title')}
      status={summarizePermissions(entries)}
      onPress={() => router.navigate('/permissions')}
    />
  );
}
