import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AreaList } from '../../../components/offline/AreaList';
import { ProGate } from '../../../components/pro/ProGate';

export default function OfflineAreasScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <ProGate title={t('offlineAreas.title')}>
      <AreaList />
    </ProGate>
  );
}
