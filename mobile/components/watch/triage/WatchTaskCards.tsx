import type { Tone } from '@furrow/theme';
import { useRouter } from 'expo-router';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useRecords } from '../../../hooks/useRecords';
import { useUnplacedItems } from '../../../hooks/watch/useWatchItems';
import { selectQuickFinds } from '../../../services/watch/watchItems';
import { GlowCard } from '../../ui/GlowCard';
import { Icon, type IconName } from '../../ui/Icon';
import { mergeClasses } from '../../ui/mergeClasses';
import { Text } from '../../ui/Text';

interface TaskCardProps {
  task: 'completion' | 'unplaced';
  itemCount: number;
  icon: IconName;
  tone: Tone;
  onPress: () => void;
}

function TaskCard({ task, itemCount, icon, tone, onPress }: TaskCardProps): ReactElement | null {
  const { t } = useTranslation();
  if (itemCount === 0) return null;

  return (
    <GlowCard
      tone={tone}
      onPress={onPress}
      className="flex-row items-center gap-2.5 py-4 pl-4 pr-3"
    >
      <Icon name={icon} size={28} color={tone} />
      <View className="flex-1">
        <Text variant="bodyBold">{t(`watch.triage.${task}.cardTitle`, { count: itemCount })}</Text>
        <Text variant="footnote" color="foreground">
          {t(`watch.triage.${task}.cardHint`)}
        </Text>
      </View>
      <Icon name="chevron-forward" />
    </GlowCard>
  );
}

interface WatchTaskCardsProps {
  /** Counts only the items of this hunt. */
  huntId?: string;
  className?: string;
}

/** Offers the completion flow and the unplaced items, each unless it is empty. */
export function WatchTaskCards({ huntId, className }: WatchTaskCardsProps): ReactElement | null {
  const router = useRouter();
  const finds = useRecords('find');
  const quickFindCount = useMemo(() => selectQuickFinds(finds, huntId).length, [finds, huntId]);
  const unplacedCount = useUnplacedItems().filter(
    (item) => !huntId || item.huntId === huntId,
  ).length;
  if (quickFindCount + unplacedCount === 0) return null;

  return (
    <View className={mergeClasses('gap-3', className)}>
      <TaskCard
        task="completion"
        itemCount={quickFindCount}
        icon="watch-outline"
        tone="flag"
        onPress={() =>
          router.navigate(huntId ? `/watch/complete?huntId=${huntId}` : '/watch/complete')
        }
      />
      <TaskCard
        task="unplaced"
        itemCount={unplacedCount}
        icon="location-outline"
        tone="warning"
        onPress={() => router.navigate('/watch/unplaced')}
      />
    </View>
  );
}
