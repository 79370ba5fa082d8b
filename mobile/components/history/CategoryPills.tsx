import {
  countFinds,
  countFindsByCategory,
  isTrash,
  type CategoryCount,
  type Find,
} from '@furrow/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Glyph } from '../ui/Glyph';
import { Text } from '../ui/Text';

const MAX_PILL_COUNT = 3;

function getPriority({ category, findCount }: CategoryCount): number {
  return category === 'trash' ? 0 : findCount;
}

/** The most frequent categories, with trash last, then the number of all other finds. */
export function CategoryPills({ finds }: { finds: readonly Find[] }): ReactElement {
  const { t } = useTranslation();
  const shownCounts = countFindsByCategory(finds)
    .sort((first, second) => getPriority(second) - getPriority(first))
    .slice(0, MAX_PILL_COUNT);
  const otherCount = shownCounts
    .filter((count) => !isTrash(count))
    .reduce((count, { findCount }) => count - findCount, countFinds(finds));

  return (
    <View className="flex-row flex-wrap items-center gap-1">
      {shownCounts.map(({ category, findCount }) => (
        <View
          key={category}
          className="min-h-7 flex-row items-center gap-1 rounded-full bg-background/60 px-2"
        >
          <Glyph name={category} size={15} />
          <Text className="font-bold text-xs">{findCount}</Text>
        </View>
      ))}
      {otherCount > 0 && (
        <Text className="pl-0.5 font-bold text-xs">{t('history.otherFinds', { otherCount })}</Text>
      )}
    </View>
  );
}
