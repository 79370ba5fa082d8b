import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ProGate } from '../../components/billing/ProGate';
import { ExportPage } from '../../components/export/ExportPage';

export default function ExportScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <ProGate title={t('export.title')}>
      <ExportPage />
    </ProGate>
  );
}
