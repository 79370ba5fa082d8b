import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ProGate } from '../../../components/billing/ProGate';
import { AreaDetail } from '../../../components/offline/AreaDetail';
import { useOfflineAreas } from '../../../hooks/offline/useOfflineAreas';

export default function OfflineAreaScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const area = useOfflineAreas().find((item) => item.id === id);
  if (!area) return <Redirect href="/offline-areas" />;

  return (
    <ProGate title={area.name}>
      <AreaDetail area={area} />
    </ProGate>
  );
}
