import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ProGate } from '../../../components/billing/ProGate';
import { AreaList } from '../../../components/offline/AreaList';
import { useOfflineAreas } from '../../../hooks/offline/useOfflineAreas';

export default function OfflineAreasScreen(): ReactElement {
  const { t } = useTranslation();
  // Read once, so that deleting the last area does not unmount its dialog.
  const [hasAreas] = useState(useOfflineAreas().length > 0);
  if (hasAreas) return <AreaList />;

  return (
    <ProGate title={t('offline.title')}>
      <AreaList />
    </ProGate>
  );
}
