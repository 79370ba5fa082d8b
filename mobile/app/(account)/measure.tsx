import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ProGate } from '../../components/billing/ProGate';
import { MeasureTool } from '../../components/map/tools/MeasureTool';

export default function MeasureScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <ProGate title={t('map.tools.measure.title')}>
      <MeasureTool />
    </ProGate>
  );
}
