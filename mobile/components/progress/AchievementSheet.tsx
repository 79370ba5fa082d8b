import type { Achievement } from '@furrow/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BADGES } from '../../constants/badges';
import { useFormatters } from '../../hooks/useFormatters';
import { useAdapters } from '../../hooks/useServices';
import { joinCaption } from '../../utils/measureFormatters';
import { describeAchievement } from '../../utils/progress/achievementTexts';
import { formatLocalTime } from '../../utils/timeFormatters';
import { ProgressBar } from '../ui/ProgressBar';
import { Sheet } from '../ui/Sheet';
import { StatusPill } from '../ui/StatusPill';
import { Text } from '../ui/Text';
import { Badge } from './Badge';

const BADGE_SIZE = 120;

interface AchievementSheetProps {
  achievement: Achievement;
  onClosed: () => void;
}

/** Opens when it mounts. */
export function AchievementSheet({ achievement, onClosed }: AchievementSheetProps): ReactElement {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(true);
  const { code, tier, progress, target, unlockedAt } = achievement;
  const texts = describeAchievement(achievement, useFormatters());

  return (
    <Sheet
      title={texts.name}
      subtitle={joinCaption([
        t(`progress.badges.tiers.${tier}`),
        t(`progress.badges.themes.${BADGES[code].theme}`),
      ])}
      isVisible={isVisible}
      onClose={() => setIsVisible(false)}
      onClosed={onClosed}
    >
      <View className="items-center gap-2 px-2 pt-4">
        <Badge achievement={achievement} size={BADGE_SIZE} />
        <Text variant="heading" className="pt-3 text-center">
          {texts.requirement}
        </Text>
        <Text variant="footnote" className="max-w-80 text-center">
          {t(`progress.achievements.${code}.reason`)}
        </Text>
      </View>
      {unlockedAt ? (
        <UnlockDate unlockedAt={unlockedAt} />
      ) : (
        <View className="mb-2 gap-2 rounded-row bg-surface p-4">
          <View className="flex-row flex-wrap items-center justify-between gap-x-3">
            <Text variant="overline">{t('progress.badges.progressLabel')}</Text>
            <Text variant="labelBold">{texts.progress}</Text>
          </View>
          <ProgressBar
            fraction={progress / target}
            accessibilityLabel={t('progress.badges.progressLabel')}
          />
        </View>
      )}
    </Sheet>
  );
}

function UnlockDate({ unlockedAt }: { unlockedAt: string }): ReactElement {
  const { t } = useTranslation();
  const utcOffsetMinutes = useAdapters().clock.getUtcOffsetMinutes(Date.parse(unlockedAt));
  const date = formatLocalTime(unlockedAt, utcOffsetMinutes, 'date');
  return (
    <StatusPill
      tone="success"
      icon="checkmark"
      label={t('progress.badges.unlockedOn', { date })}
      className="mb-4 justify-center"
    />
  );
}
