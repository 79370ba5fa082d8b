import type { ReactElement } from 'react';

import { View } from 'react-native';
import { useRecord } from '../../../hooks/useRecords';
import { getHuntTitle } from '../../../utils/hunts/huntTitle';
import { Icon } from '../../ui/Icon';
import { HuntControls } from './HuntControls';
import { HuntLink } from './HuntLink';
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
      <HuntLink huntId={huntId} className="pb-3 pl-[18px] pr-1">
        <LiveFigures />
        <View className="absolute bottom-2.5 right-4">
          <Icon name="chevron-forward" size={18} color="secondary" />
        </View>
      </HuntLink>
    </MapCard>
  );
}
