import { formatElapsedTime, getElapsedSeconds } from '@furrow/core';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useLiveValue, useRecordingState } from '../../../hooks/hunts/live/useLiveState';
import { useMapLayout } from '../../../hooks/map/live/useMapLayout';
import { useFormatters } from '../../../hooks/useFormatters';
import { useAccount, useAdapters } from '../../../hooks/useServices';
import { Stat } from '../../ui/Stat';

function LiveStat(
  statProps: Pick<ComponentProps<typeof Stat>, 'label' | 'value' | 'unit'>,
): ReactElement {
  const { isNarrow } = useMapLayout();
  return (
    <Stat {...statProps} isLive size={isNarrow ? 'small' : 'medium'} className="min-w-[26%]" />
  );
}

function TimeStat(): ReactElement {
  const { t } = useTranslation();
  const { clock } = useAdapters();
  const { recordingService } = useAccount();
  const elapsedSeconds = useLiveValue(() => {
    const { status, periods, lastFixAtMs } = recordingService.store.getState();
    // While `status` is `interrupted`, the last period is open, so it is ended at `lastFixAtMs`.
    const endMs = status === 'interrupted' ? (lastFixAtMs ?? 0) : clock.getNowMs();
    return getElapsedSeconds(periods, endMs);
  });
  return <LiveStat label={t('hunts.live.card.time')} value={formatElapsedTime(elapsedSeconds)} />;
}

function DistanceStat(): ReactElement {
  const { t } = useTranslation();
  const distanceM = useRecordingState(({ figures }) => figures.distanceM);
  const { value, unit } = useFormatters().formatDistance(distanceM);
  return <LiveStat label={t('hunts.live.card.distance')} value={value} unit={unit} />;
}

function AreaStat(): ReactElement {
  const { t } = useTranslation();
  const areaM2 = useRecordingState(({ figures }) => figures.areaM2);
  const { value, unit } = useFormatters().formatArea(areaM2);
  return <LiveStat label={t('hunts.live.card.covered')} value={value} unit={unit} />;
}

/** Each figure has its own subscription, so that a tick or a fix renders only what it changes. */
export function LiveFigures(): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-x-4">
      <TimeStat />
      <DistanceStat />
      <AreaStat />
    </View>
  );
}
