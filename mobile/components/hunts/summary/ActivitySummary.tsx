import { getDurationParts, type Hunt } from '@furrow/core';
import { COLORS } from '@furrow/theme';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatters } from '../../../hooks/useFormatters';
import { computeEfficiencyM2PerHour } from '../../../utils/hunts/huntFigures';
import { formatDuration } from '../../../utils/timeFormatters';
import { Text } from '../../ui/Text';

/** `unrecorded` is hollow, so that the parts differ by more than color. */
const PART_STYLES = {
  active: { backgroundColor: COLORS.accent },
  idle: { backgroundColor: COLORS.outline },
  unrecorded: { borderColor: COLORS.info, borderWidth: 1.5 },
};

/** The parts of the hunt's duration, which add up to it, and the area per active hour. */
export function ActivitySummary({ hunt }: { hunt: Hunt }): ReactElement {
  const { t } = useTranslation();
  const { formatArea } = useFormatters();
  const efficiencyM2PerHour = computeEfficiencyM2PerHour(hunt);
  const durations = getDurationParts(hunt);
  const parts = (['active', 'idle', 'unrecorded'] as const)
    .map((activity) => ({ activity, seconds: durations[`${activity}Seconds`] }))
    .filter(({ activity, seconds }) => activity !== 'unrecorded' || seconds > 0);

  return (
    <View className="gap-2">
      <View aria-hidden className="h-2 flex-row gap-0.5">
        {parts
          .filter(({ seconds }) => seconds > 0)
          .map(({ activity, seconds }) => (
            <View
              key={activity}
              className="min-w-2 rounded-full"
              style={[PART_STYLES[activity], { flex: seconds }]}
            />
          ))}
      </View>
      <View className="flex-row flex-wrap justify-between gap-x-3 gap-y-1">
        {parts.map(({ activity, seconds }) => (
          <View key={activity} className="flex-row items-center gap-1.5">
            <View className="h-2 w-2 rounded-full" style={PART_STYLES[activity]} />
            <Text variant="caption">
              {t(`hunts.summary.activities.${activity}`, {
                duration:
                  seconds > 0 ? formatDuration(seconds) : t('units.minutes', { minutes: 0 }),
              })}
            </Text>
          </View>
        ))}
        {efficiencyM2PerHour !== null && (
          <Text variant="caption">
            {t('hunts.summary.efficiency', { area: formatArea(efficiencyM2PerHour).text })}
          </Text>
        )}
      </View>
    </View>
  );
}
