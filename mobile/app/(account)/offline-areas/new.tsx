import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AreaPicker } from '../../../components/offline/AreaPicker';
import { ProGate } from '../../../components/pro/ProGate';

export default function NewOfflineAreaScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <ProGate title={t('offlineAreas.picker.title')}>
      <AreaPicker />
    </ProGate>
  );
}
