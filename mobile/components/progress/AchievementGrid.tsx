import type { Achievement, AchievementCode } from '@furrow/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { describeAchievement } from '../../utils/progress/achievementTexts';
import { Pressable } from '../ui/Pressable';
import { SectionHeading } from '../ui/SectionHeading';
import { Text } from '../ui/Text';
import { AchievementSheet } from './AchievementSheet';
import { Badge } from './Badge';

const BADGE_SIZE = 80;

/** Lists the unlocked achievements first, then those that are closest to their target. */
export function AchievementGrid({ achievements }: { achievements: Achievement[] }): ReactElement {
  const { t } = useTranslation();
  const [selectedCode, setSelectedCode] = useState<AchievementCode | null>(null);
  const selectedAchievement = achievements.find(({ code }) => code === selectedCode);
  const unlockedCount = achievements.filter(({ unlockedAt }) => unlockedAt).length;
  const sortedAchievements = [...achievements].sort(
    (first, second) => second.progress / second.target - first.progress / first.target,
  );

  return (
    <View className="gap-3 pb-3 pt-1">
      <SectionHeading
        variant="heading"
        title={t('progress.badges.title')}
        detail={t('progress.fraction', { progress: unlockedCount, target: achievements.length })}
      />
      <View className="-mx-2 flex-row flex-wrap gap-y-4">
        {sortedAchievements.map((achievement) => (
          <AchievementTile
            key={achievement.code}
            achievement={achievement}
            onPress={() => setSelectedCode(achievement.code)}
          />
        ))}
      </View>
      {selectedAchievement && (
        <AchievementSheet
          achievement={selectedAchievement}
          onClosed={() => setSelectedCode(null)}
        />
      )}
    </View>
  );
}

function AchievementTile({
  achievement,
  onPress,
}: {
  achievement: Achievement;
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { name, progress } = describeAchievement(achievement, useFormatters());
  const widthClass = useIsLargeText() ? 'w-1/2 px-2' : 'w-1/3';
  const label = achievement.unlockedAt
    ? t('progress.badges.unlockedLabel', { name })
    : t('progress.badges.lockedLabel', { name, progress });

  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      className={`items-center gap-1.5 active:opacity-70 ${widthClass}`}
    >
      <Badge achievement={achievement} size={BADGE_SIZE} />
      <Text
        variant="label"
        color={achievement.unlockedAt ? 'foreground' : 'secondary'}
        className="max-w-full text-center"
      >
        {name}
      </Text>
    </Pressable>
  );
}
