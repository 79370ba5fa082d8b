import type { Hunt } from '@furrow/core';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import type { ReplayStore } from '../../../store/replayStore';
import { getEventGlyph, type HuntEvent } from '../../../utils/hunts/huntEvents';
import { getHuntTimeRange } from '../../../utils/hunts/huntFigures';
import { getProgressAtTime, getTimeAtProgress } from '../../../utils/hunts/huntReplay';
import { formatLocalTime } from '../../../utils/timeFormatters';
import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';
import { Scrubber } from './Scrubber';

interface ReplayBarProps {
  hunt: Hunt;
  events: readonly HuntEvent[];
  replayStore: ReplayStore;
  isLoading: boolean;
}

export function ReplayBar({ hunt, events, replayStore, isLoading }: ReplayBarProps): ReactElement {
  const { t } = useTranslation();
  const { progress, isPlaying } = useStore(replayStore);
  const atMs = getTimeAtProgress(getHuntTimeRange(hunt), progress);
  const time = formatLocalTime(atMs, hunt.utcOffsetMinutes, 'time');
  const dots = useMemo(
    () =>
      events.map((event) => ({
        id: event.id,
        color: getEventGlyph(event),
        progress: getProgressAtTime(getHuntTimeRange(hunt), Date.parse(event.createdAt)),
      })),
    [events, hunt],
  );

  return (
    <View className="flex-row items-center gap-2 px-4 pb-2">
      <IconButton
        icon={isPlaying ? 'pause' : 'play'}
        variant="primary"
        label={isPlaying ? t('hunts.replay.pause') : t('hunts.replay.play')}
        isDisabled={isLoading}
        onPress={replayStore.togglePlayback}
      />
      <Scrubber
        label={t('hunts.replay.position')}
        progress={progress}
        valueText={time}
        dots={dots}
        onSeek={replayStore.seekTo}
      />
      <Text
        aria-hidden
        isTabular
        variant="labelBold"
        maxFontSizeMultiplier={1.4}
        className="min-w-11 text-right"
      >
        {time}
      </Text>
    </View>
  );
}
