import { FIND_CATEGORIES, type FindCategory } from '@furrow/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FilterChips } from '../ui/FilterChips';

interface CategoryFilterProps {
  /** Null selects every category. */
  category: FindCategory | null;
  onChange: (category: FindCategory | null) => void;
}

export function CategoryFilter({ category, onChange }: CategoryFilterProps): ReactElement {
  const { t } = useTranslation();
  const categoryOptions = FIND_CATEGORIES.map((value) => ({
    value,
    label: t(`finds.categories.singular.${value}`),
    tone: value,
  }));

  return (
    <View className="px-4 pb-2">
      <FilterChips
        options={[{ value: null, label: t('history.allCategories') }, ...categoryOptions]}
        value={category}
        onChange={onChange}
        accessibilityLabel={t('history.categoryFilter')}
      />
    </View>
  );
}
