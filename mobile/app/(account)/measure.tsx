import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MeasureTool } from '../../components/mapTools/MeasureTool';
import { ProGate } from '../../components/pro/ProGate';

export default function MeasureScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <ProGate title={t('mapTools.measure.title')}>
      <MeasureTool />
    </ProGate>
  );
}
