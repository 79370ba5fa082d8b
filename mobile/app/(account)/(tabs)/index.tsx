import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../../components/layout/Screen';
import { TabHeader } from '../../../components/layout/TabHeader';

export default function MapScreen(): ReactElement {
  const { t } = useTranslation();
  return <Screen header={<TabHeader title={t('navigation.tabs.map')} />} />;
}
