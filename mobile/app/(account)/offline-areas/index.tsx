import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ProGate } from '../../../components/billing/ProGate';
import { AreaList } from '../../../components/offline/AreaList';

export default function OfflineAreasScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <ProGate title={t('offline.title')}>
      <AreaList />
    </ProGate>
  );
}
