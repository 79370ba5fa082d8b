import { FIND_CATEGORIES } from '@furrow/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useProAccess } from '../../hooks/billing/useProAccess';
import type { FindFilter } from '../../utils/history/findRows';
import { FilterChips } from '../ui/FilterChips';

interface FindFilterChipsProps {
  filter: FindFilter;
  onChange: (filter: FindFilter) => void;
}

export function FindFilterChips({ filter, onChange }: FindFilterChipsProps): ReactElement {
  const { t } = useTranslation();
  const { runProAction } = useProAccess();

  return (
    <View className="px-4">
      <FilterChips<FindFilter>
        options={[
          { value: null, label: t('history.allCategories') },
          { value: 'toReport', label: t('compliance.report.statuses.to_report'), tone: 'warning' },
          ...FIND_CATEGORIES.map((value) => ({
            value,
            label: t(`finds.categories.singular.${value}`),
            tone: value,
          })),
        ]}
        value={filter}
        onChange={(value) =>
          value === 'toReport' ? runProAction(() => onChange(value)) : onChange(value)
        }
        accessibilityLabel={t('history.findFilter')}
      />
    </View>
  );
}
