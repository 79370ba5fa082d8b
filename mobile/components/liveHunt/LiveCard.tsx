import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRecord } from '../../hooks/useRecords';
import { HuntControls } from './HuntControls';
import { LiveFigures } from './LiveFigures';
import { MapCard } from './MapCard';

interface LiveCardProps {
  huntId: string;
  onEndPress: () => void;
}

export function LiveCard({ huntId, onEndPress }: LiveCardProps): ReactElement {
  const { t } = useTranslation();
  const hunt = useRecord('hunt', huntId);

  return (
    <MapCard
      title={hunt?.siteName ?? t('liveHunt.card.untitled')}
      trailing={<HuntControls onEndPress={onEndPress} />}
    >
      <LiveFigures />
    </MapCard>
  );
}
