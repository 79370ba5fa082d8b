import { getDurationParts, type Hunt, type TrackActivity } from '@furrow/core';
import { COLORS } from '@furrow/theme';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { HuntTrack } from '../../../hooks/hunts/useHuntTrack';
import { buildActivityTicks } from '../../../utils/hunts/huntFigures';
import { formatDuration } from '../../../utils/timeFormatters';
import { Text } from '../../ui/Text';
import { TickRing } from './TickRing';

const TICK_COUNT = 60;
/** `length` differs as well as `color`, for users with color blindness. */
const TICK_STYLES = {
  active: { color: 'accent', length: 11 },
  idle: { color: 'placeholder', length: 7 },
  unrecorded: { color: 'info', length: 0.5 },
} as const;
const LOADING_TICK_STYLE = { color: 'hairline', length: 11 } as const;

/** The hunt's duration inside a ring of its timeline, with the time spent on each activity. */
export function ActivitySummary({ hunt, track }: { hunt: Hunt; track: HuntTrack }): ReactElement {
  const { t } = useTranslation();
  const activities = buildActivityTicks(hunt, track.analysis?.timeline ?? null, TICK_COUNT);
  const ticks = activities.map((activity) =>
    track.status === 'loading' ? LOADING_TICK_STYLE : TICK_STYLES[activity],
  );
  const { totalSeconds, activeSeconds, idleSeconds, unrecordedSeconds } = getDurationParts(hunt);

  return (
    <View className="items-center gap-2">
      <TickRing ticks={ticks}>
        <Text
          variant="largeTitle"
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={1.1}
        >
          {formatDuration(totalSeconds)}
        </Text>
        <Text variant="overline" maxFontSizeMultiplier={1.1} className="text-center">
          {t('hunts.summary.inTheField')}
        </Text>
      </TickRing>
      <View className="flex-row flex-wrap justify-center gap-x-3 gap-y-1">
        <LegendItem activity="active" seconds={activeSeconds} />
        <LegendItem activity="idle" seconds={idleSeconds} />
        {unrecordedSeconds > 0 && <LegendItem activity="unrecorded" seconds={unrecordedSeconds} />}
      </View>
    </View>
  );
}

function LegendItem({
  activity,
  seconds,
}: {
  activity: TrackActivity;
  seconds: number;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-1.5">
      <View
        className="h-2 w-2 rounded-full"
        style={{ backgroundColor: COLORS[TICK_STYLES[activity].color] }}
      />
      <Text variant="caption">
        {t(`hunts.summary.activities.${activity}`, { duration: formatDuration(seconds) })}
      </Text>
    </View>
  );
}
