import { hasPosition, type Find } from '@furrow/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useRecord } from '../../../hooks/useRecords';
import { formatFindLabel } from '../../../utils/finds/findTitle';
import { getHuntTitle } from '../../../utils/hunts/huntTitle';
import { formatLocalTime } from '../../../utils/timeFormatters';
import { GlowCard } from '../../ui/GlowCard';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { TrailPosition } from './TrailPosition';

/** Displays the label, time and position of `find`, so that the user can match it to a bag. */
export function QuickFindCard({ find }: { find: Find }): ReactElement {
  const { t } = useTranslation();
  const hunt = useRecord('hunt', find.huntId);
  const { createdAt, utcOffsetMinutes } = find;

  return (
    <GlowCard tone="flag" className="flex-row items-center gap-3 p-3 pl-5">
      <View accessible aria-live="polite" className="flex-1 gap-0.5">
        <Text variant="overline" numberOfLines={2}>
          {hunt ? getHuntTitle(hunt) : t('watch.triage.completion.noHunt')}
        </Text>
        <Text variant="largeTitle">{formatFindLabel(find)}</Text>
        <Text variant="footnote" color="foreground">
          {formatLocalTime(createdAt, utcOffsetMinutes, 'dateTime')}
        </Text>
      </View>
      {hasPosition(find) ? (
        <TrailPosition position={find} simplifiedTrack={hunt?.simplifiedTrack} />
      ) : (
        <View className="min-h-24 w-24 items-center justify-center gap-1 rounded-tile bg-glass p-2">
          <Icon name="location-outline" size={28} color="warning" />
          <Text
            variant="caption"
            color="warning"
            maxFontSizeMultiplier={1.4}
            className="text-center"
          >
            {t('watch.triage.unplaced.noPosition')}
          </Text>
        </View>
      )}
    </GlowCard>
  );
}
