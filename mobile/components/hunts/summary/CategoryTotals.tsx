import { countFindsByCategory, type Find } from '@furrow/core';
import { COLORS } from '@furrow/theme';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '../../ui/Text';

export function CategoryTotals({ finds }: { finds: readonly Find[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row flex-wrap gap-2">
      {countFindsByCategory(finds).map(
        ({ category, findCount }) =>
          category !== 'trash' && (
            <View
              key={category}
              className="min-h-10 flex-row items-center gap-2 rounded-full bg-surface px-4 py-1"
            >
              <Text variant="labelBold">
                {t(`hunts.summary.categories.${category}`, { count: findCount })}
              </Text>
              <View
                className="h-2 w-2 rounded-full"
                style={{ backgroundColor: COLORS[category] }}
              />
            </View>
          ),
      )}
    </View>
  );
}
