import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ExportPage } from '../../components/export/ExportPage';
import { ProGate } from '../../components/pro/ProGate';

export default function ExportScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <ProGate title={t('dataExport.title')}>
      <ExportPage />
    </ProGate>
  );
}
