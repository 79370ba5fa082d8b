import { useLocalSearchParams } from 'expo-router';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NotFoundScreen } from '../../../components/layout/NotFoundScreen';
import { PdfPreview } from '../../../components/pdf/PdfPreview';
import { usePermissionEntries } from '../../../hooks/permissions/usePermissionEntries';
import { useFormatters } from '../../../hooks/useFormatters';
import { buildPermissionCopy } from '../../../utils/pdf/permissionCopy';

export default function PermissionCopyScreen(): ReactElement {
  const { t } = useTranslation();
  const { permissionId } = useLocalSearchParams<{ permissionId: string }>();
  const formatters = useFormatters();
  const entry = usePermissionEntries().find(
    ({ permission }) => permission.id === permissionId && permission.agreementType,
  );
  const document = useMemo(
    () => entry && buildPermissionCopy(entry, formatters),
    [entry, formatters],
  );
  if (!document) return <NotFoundScreen feature="permissions" listHref="/permissions" />;
  return <PdfPreview title={t('pdf.permission.title')} document={document} />;
}
