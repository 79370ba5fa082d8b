import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { MAP_CARD_MAX_FONT_SCALE } from '../../../constants/mapCard';
import { useIsHuntInProgress } from '../../../hooks/hunts/live/useIsHuntInProgress';
import { PullToSync } from '../../sync/PullToSync';
import { SyncStatusButton } from '../../sync/SyncStatusButton';
import { GlassSurface } from '../../ui/GlassSurface';
import { MaxFontScaleContext, Text } from '../../ui/Text';
import { WatchStatusLabel } from '../../watch/WatchStatusLabel';
import { GpsStatus } from './GpsStatus';

interface MapCardProps {
  title: string;
  /** Displayed after the title and the statuses. */
  trailing: ReactNode;
  children: ReactNode;
}

/** The card at the top of the map, with and without a hunt. */
export function MapCard({ title, trailing, children }: MapCardProps): ReactElement {
  const isHuntInProgress = useIsHuntInProgress();

  return (
    <MaxFontScaleContext value={MAP_CARD_MAX_FONT_SCALE}>
      <GlassSurface className="overflow-hidden">
        <PullToSync>
          <View className="flex-row items-start gap-2 pb-1.5 pl-[18px] pr-2.5 pt-2.5">
            <View className="min-h-12 flex-1 justify-end gap-0.5">
              <View className="flex-row items-center gap-1.5">
                <Text role="heading" variant="heading" numberOfLines={1} className="shrink">
                  {title}
                </Text>
                {isHuntInProgress && <SyncStatusButton variant="icon" />}
              </View>
              <View className="flex-row flex-wrap items-center gap-x-2 gap-y-0.5">
                <GpsStatus />
                <WatchStatusLabel />
                {!isHuntInProgress && <SyncStatusButton variant="card" />}
              </View>
            </View>
            {trailing}
          </View>
          {children}
        </PullToSync>
      </GlassSurface>
    </MaxFontScaleContext>
  );
}
