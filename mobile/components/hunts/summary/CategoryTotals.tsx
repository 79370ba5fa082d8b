import { countFindsByCategory, type CategoryCount, type Find } from '@furrow/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Glyph } from '../../ui/Glyph';
import { Text } from '../../ui/Text';

const MAX_COLUMN_COUNT = 4;

export function CategoryTotals({ finds }: { finds: readonly Find[] }): ReactElement {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const counts = countFindsByCategory(finds);

  if (counts.length === 0) {
    return (
      <View className="rounded-tile bg-surface p-4">
        <Text variant="footnote" className="text-center">
          {t('hunts.summary.noFinds')}
        </Text>
      </View>
    );
  }

  // Rows of equal length: five categories are three and two, not four and one.
  const rowCount = Math.ceil((counts.length * Math.max(fontScale, 1)) / MAX_COLUMN_COUNT);
  const columnCount = Math.ceil(counts.length / rowCount);
  return (
    <View className="-m-1 flex-row flex-wrap">
      {counts.map((count) => (
        <View
          key={count.category}
          className="grow p-1"
          style={{ width: `${Math.floor(100 / columnCount)}%` }}
        >
          <CategoryTile {...count} />
        </View>
      ))}
    </View>
  );
}

function CategoryTile({ category, findCount }: CategoryCount): ReactElement {
  const { t } = useTranslation();
  const name = t(`finds.categories.${findCount === 1 ? 'singular' : 'plural'}.${category}`);
  return (
    <View
      accessible
      role="group"
      aria-label={`${name}: ${findCount}`}
      className="items-center rounded-tile bg-surface px-1 py-3"
    >
      <View className="flex-row items-center gap-1.5">
        <Glyph name={category} size={20} />
        <Text variant="heading">{findCount}</Text>
      </View>
      <Text variant="caption">{name}</Text>
    </View>
  );
}
