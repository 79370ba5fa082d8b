import type { ReactElement } from 'react';

import { useRecord } from '../../../hooks/useRecords';
import { getHuntTitle } from '../../../utils/hunts/huntTitle';
import { HuntControls } from './HuntControls';
import { LiveFigures } from './LiveFigures';
import { MapCard } from './MapCard';

interface LiveCardProps {
  huntId: string;
  onEndPress: () => void;
}

export function LiveCard({ huntId, onEndPress }: LiveCardProps): ReactElement | null {
  const hunt = useRecord('hunt', huntId);
  if (!hunt) return null;

  return (
    <MapCard title={getHuntTitle(hunt)} trailing={<HuntControls onEndPress={onEndPress} />}>
      <LiveFigures />
    </MapCard>
  );
}
