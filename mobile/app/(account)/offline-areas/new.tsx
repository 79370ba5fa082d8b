import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ProGate } from '../../../components/billing/ProGate';
import { AreaPicker } from '../../../components/offline/AreaPicker';

export default function NewOfflineAreaScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <ProGate title={t('offline.picker.title')}>
      <AreaPicker />
    </ProGate>
  );
}
