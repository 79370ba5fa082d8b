import { countFinds, getDominantCategory, type Find } from '@furrow/core';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { joinCaption } from '../../utils/measureFormatters';
import { ThumbnailCard } from '../layout/ThumbnailCard';
import { Text } from '../ui/Text';
import { CategoryPills } from './CategoryPills';

const NO_BREAK_SPACE = '\u00a0';

interface HistoryCardProps {
  overline: string;
  title: string;
  figures: readonly string[];
  finds: readonly Find[];
  thumbnail: ReactNode;
  onPress: () => void;
}

/** The card of a hunt or a site. */
export function HistoryCard({
  overline,
  title,
  figures,
  finds,
  ...cardProps
}: HistoryCardProps): ReactElement {
  const { t } = useTranslation();
  const findCount = t('hunts.findCount', { count: countFinds(finds) });

  return (
    <ThumbnailCard
      {...cardProps}
      tone={getDominantCategory(finds.filter((find) => !find.needsCompletion)) ?? 'neutral'}
      accessibilityLabel={[title, overline, ...figures, findCount].join(', ')}
    >
      <View className="gap-0.5">
        <Text variant="overline">{overline}</Text>
        <Text variant="heading" numberOfLines={3}>
          {title}
        </Text>
        {figures.length > 0 && (
          <Text variant="footnote" color="foreground">
            {joinCaption(figures.map((figure) => figure.replaceAll(' ', NO_BREAK_SPACE)))}
          </Text>
        )}
      </View>
      {finds.length > 0 ? (
        <CategoryPills finds={finds} />
      ) : (
        <Text variant="footnote" color="foreground">
          {findCount}
        </Text>
      )}
    </ThumbnailCard>
  );
}
