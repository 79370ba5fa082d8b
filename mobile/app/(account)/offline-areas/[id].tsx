import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { AreaDetail } from '../../../components/offline/AreaDetail';
import { ProGate } from '../../../components/pro/ProGate';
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
